import { useEffect } from 'react';
import { whyWithheld } from '#core/presence/recording/filter.ts';
import { hasMoved, type Fix } from '#core/presence/recording/thinning.ts';
import { MINUTE } from '#core/time.ts';
import { useActive } from '@/platform/active';
import { watchFixes } from '@/platform/location';
import { canLocate, refreshAccess } from './access';
import { useDevice } from './device';
import { byServerClock } from './pings';

/** The map is drawn again for a real change, and not for each second's jitter. */
function show(fix: Fix) {
  const { fix: shown, lost } = useDevice.getState();
  if (lost || !shown || hasMoved(shown, fix) || Math.abs(shown.accuracy - fix.accuracy) > 10)
    useDevice.setState({ fix, lost: false });
}

/** Watches until stopped, and hands over the first fix that may leave the device. */
function watchOnce(take?: (fix: Fix) => unknown) {
  let taken = false;
  return watchFixes(
    (fix) => {
      show(fix);
      const { recording } = useDevice.getState();
      if (taken || !recording || whyWithheld(recording, byServerClock(fix))) return;
      taken = true;
      take?.(fix);
    },
    () => {
      useDevice.setState({ lost: true });
      void refreshAccess();
    },
  );
}

/** Follows the device while the app is on screen, and hands over one good fix a minute. */
export function useFixes(eachMinute?: (fix: Fix) => unknown) {
  const active = useActive();
  const allowed = useDevice(({ access }) => canLocate(access));
  useEffect(() => {
    if (!active || !allowed) return;
    // A still device reports nothing, but a new watch always begins with a fix.
    let stop = watchOnce(eachMinute);
    const timer = setInterval(() => {
      stop();
      stop = watchOnce(eachMinute);
    }, MINUTE);
    return () => {
      clearInterval(timer);
      stop();
    };
  }, [active, allowed, eachMinute]);
}
