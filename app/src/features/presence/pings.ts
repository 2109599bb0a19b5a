import { ApiError } from '#core/api-error.ts';
import { createRecorder } from '#core/presence/recording/recorder.ts';
import type { QueuedPing } from '#core/presence/recording/state.ts';
import type { Fix } from '#core/presence/recording/thinning.ts';
import { toServerTime } from '@/data/now';
import { services } from '@/data/services';
import { onBackgroundFixes, stopBackground } from '@/platform/location';
import { cipher } from './cipher';
import { useDevice } from './device';

async function upload(pings: QueuedPing[]) {
  try {
    const { refusals } = await services.data.call('POST /pings', { body: { pings } });
    return refusals.some(({ reason }) => reason === 'invisible') ? 'invisible' : 'done';
  } catch (error) {
    // A batch that the server cannot read would otherwise hold up every later ping.
    if (error instanceof ApiError && error.status === 400) return 'done';
    throw error;
  }
}

export const recorder = createRecorder({
  storage: services.storage,
  cipher,
  now: () => services.data.now(),
  upload,
  onChange: (recording) => useDevice.setState({ recording }),
});

export const byServerClock = (fix: Fix): Fix => ({ ...fix, at: toServerTime(fix.at) });

/** Call while the bundle loads: the system drops a task that is not defined when its fixes come. */
export function recordWithNoScreen() {
  onBackgroundFixes((fixes) => recorder.recordBackground(fixes.map(byServerClock)));
}

export async function forgetWhereabouts() {
  // With no access, no fix is taken before the next member's zones are known.
  useDevice.setState({ access: undefined, fix: undefined, lost: false });
  await Promise.all([recorder.forget(), stopBackground()]);
}
