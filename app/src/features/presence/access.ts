import { Linking } from 'react-native';
import { keep, readKept } from '@/data/kept';
import { askBackground, askWhileOpen, readAccess } from '@/platform/location';
import { recorder, useDevice } from './device';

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
