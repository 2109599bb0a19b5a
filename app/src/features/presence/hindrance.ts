import { whyWithheld, type Withheld } from '#core/presence/recording/filter.ts';
import type { LocationAccess } from '@/platform/location';
import type { Device } from './device';

export type Hindrance =
  Exclude<LocationAccess['whileOpen'], 'precise'> | Withheld | 'lost' | 'onlyWhileOpen';

export const recordsInBackground = ({ access, recording, taskFailed }: Device) =>
  access?.background === 'granted' && recording?.background === true && !taskFailed;

/** What most stands in the way of recording crossings, if anything does. */
export function hindrance(device: Device, invisible: boolean, now: number): Hindrance | null {
  const { access, recording, fix, lost } = device;
  // These also leave the map on the saved city, so they matter to an Invisible member too.
  if (access && access.whileOpen !== 'precise') return access.whileOpen;
  if (invisible) return 'invisible';
  if (!access || !recording) return null;
  if (!recording.homeAsked) return 'homeNotAsked';
  if (lost) return 'lost';
  const withheld = fix && whyWithheld(recording, { ...fix, at: now });
  return withheld ?? (recordsInBackground(device) ? null : 'onlyWhileOpen');
}
