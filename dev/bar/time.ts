import { askDemo, callDemo } from './dev-api.ts';
import { position } from './position.ts';
import { signal, tabValue } from './tab-value.ts';

/** A tab may be closed, or frozen by the browser, before it has caught up. */
const LONGEST_WAIT_MS = 10_000;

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
}

/** The other tabs that have yet to ping at the new time. */
let lagging = 0;

tabs.addEventListener('message', ({ data }: MessageEvent<'skipped' | 'lagging' | 'caught up'>) => {
  if (data === 'lagging') lagging++;
  if (data === 'caught up') lagging--;
  if (data !== 'skipped') return;
  tabs.postMessage('lagging');
  void catchUp().finally(() => tabs.postMessage('caught up'));
});

/** Resolves once every tab has pinged, so that a quick second skip loses no crossing. */
export async function skip(minutes: number) {
  await callDemo('clock', { advanceMinutes: minutes });
  lagging = 0;
  tabs.postMessage('skipped');
  await catchUp();
  const deadline = Date.now() + LONGEST_WAIT_MS;
  while (lagging > 0 && Date.now() < deadline) await new Promise((go) => setTimeout(go, 50));
}
