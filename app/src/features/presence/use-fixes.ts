import { useEffect } from 'react';
import { PING_RULES } from '#core/presence/pings.ts';
import { hasMoved, type Fix } from '#core/presence/recording/thinning.ts';
import { MINUTE } from '#core/time.ts';
import { useMe } from '@/data/me';
import { useActive } from '@/platform/active';
import { watchFixes, type LocationAccess } from '@/platform/location';
import { refreshAccess } from './access';
import { recorder, useDevice } from './device';
import { useVisibility } from './use-visibility';

export const canLocate = (access?: LocationAccess) =>
  access?.whileOpen === 'precise' || access?.whileOpen === 'approximate';

/** Stores the member's mode for the background task, and reads permissions on each return. */
export function useDeviceState() {
  const { id } = useMe();
  const { lasting, openUntil } = useVisibility();
  const active = useActive();
  useEffect(() => {
    if (!active) return;
    void recorder.follow(id, { visibility: lasting, openUntil }).then(refreshAccess);
  }, [active, id, lasting, openUntil]);
}

function watchUntilStopped(onGoodFix?: (fix: Fix) => unknown) {
  let found = false;
  return watchFixes(
    (fix) => {
      const { fix: shown, lost } = useDevice.getState();
      if (!found || lost || !shown || hasMoved(shown, fix))
        useDevice.setState({ fix, lost: false });
      if (found || fix.accuracy > PING_RULES.worstAccuracyM) return;
      found = true;
      onGoodFix?.(fix);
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
    let stop = watchUntilStopped(eachMinute);
    const timer = setInterval(() => {
      stop();
      stop = watchUntilStopped(eachMinute);
    }, MINUTE);
    return () => {
      clearInterval(timer);
      stop();
    };
  }, [active, allowed, eachMinute]);
}
