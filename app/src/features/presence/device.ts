import { create } from 'zustand';
import { ApiError } from '#core/api-error.ts';
import { createRecorder } from '#core/presence/recording/recorder.ts';
import type { QueuedPing, Recording } from '#core/presence/recording/state.ts';
import type { Fix } from '#core/presence/recording/thinning.ts';
import { services } from '@/data/services';
import { onBackgroundFixes, stopBackground, type LocationAccess } from '@/platform/location';

export interface Device {
  access?: LocationAccess;
  /** The latest fix, however poor. */
  fix?: Fix;
  /** The last attempt at a fix failed. */
  lost?: boolean;
  /** The system refused to start the background task. */
  taskFailed?: boolean;
  recording?: Recording | null;
}

export const useDevice = create<Device>(() => ({}));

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
  now: () => services.data.now(),
  upload,
  onChange: (recording) => useDevice.setState({ recording }),
});

export const byServerClock = (fix: Fix): Fix => ({
  ...fix,
  at: fix.at + services.data.now() - Date.now(),
});

/** Call while the bundle loads: the system drops a task that is not defined when its fixes come. */
export function recordWithNoScreen() {
  onBackgroundFixes((fixes) => recorder.recordBackground(fixes.map(byServerClock)));
}

export async function forgetWhereabouts() {
  useDevice.setState({ fix: undefined, lost: false });
  await Promise.all([recorder.forget(), stopBackground()]);
}
