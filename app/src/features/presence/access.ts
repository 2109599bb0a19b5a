import { useEffect } from 'react';
import { Linking } from 'react-native';
import { keep, readKept } from '@/data/kept';
import { useMe } from '@/data/me';
import { useActive } from '@/platform/active';
import { askBackground, askWhileOpen, readAccess, type LocationAccess } from '@/platform/location';
import { useDevice } from './device';
import { recorder } from './pings';
import { useVisibility } from './use-visibility';

const ASKED = 'background-asked';

export async function refreshAccess() {
  const access = await readAccess();
  useDevice.setState({ access });
  return access;
}

export async function allowWhileOpen() {
  await askWhileOpen();
  return refreshAccess();
}

/** Only after the disclosure. iOS shows its dialog once and then forgets that it did. */
export async function allowBackground() {
  await recorder.choose({ background: true });
  if ((await refreshAccess()).background === 'granted') return;
  if (readKept(ASKED)) return Linking.openSettings();
  keep(ASKED, true);
  await askBackground();
  await refreshAccess();
}

export const canLocate = (access?: LocationAccess) =>
  access?.whileOpen === 'precise' || access?.whileOpen === 'approximate';

/** Stores the member's mode for the background task, and reads permissions on each return. */
export function useDeviceState() {
  const { id, zoneKey } = useMe();
  const { lasting, openUntil } = useVisibility();
  const active = useActive();
  useEffect(() => {
    if (!active) return;
    void recorder.follow(id, { visibility: lasting, openUntil }, zoneKey).then(refreshAccess);
  }, [active, id, zoneKey, lasting, openUntil]);
}
