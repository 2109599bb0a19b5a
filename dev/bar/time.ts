import { askDemo, callDemo } from './dev-api.ts';
import { position } from './position.ts';
import { signal, tabValue } from './tab-value.ts';

const tabs = new BroadcastChannel('demo.time');

/** Fires when what the app holds is out of date, as after a jump of the server's clock. */
export const skipped = signal();

/** How far the demo's clock runs ahead of this device's, in milliseconds. */
export const lead = tabValue('lead', 0);

export async function readClock() {
  const { now } = await askDemo<{ now: string }>('clock');
  await lead.set(Date.parse(now) - Date.now());
}

/** The app learns the new time first, so that its next ping carries it. */
async function catchUp() {
  await Promise.all([readClock(), skipped.fire()]);
  await position.set(position.get());
  await skipped.fire();
}

tabs.addEventListener('message', () => void catchUp());

export async function skip(minutes: number) {
  await callDemo('clock', { advanceMinutes: minutes });
  tabs.postMessage(minutes);
  await catchUp();
}
