import { tzOffset } from '@date-fns/tz/tzOffset';
import { DAY, MINUTE, toInstant } from '../time.ts';

/** What a clock on the wall at the place shows. */
export interface WallTime {
  /** Such as `2027-03-28`. */
  day: string;
  /** Such as `19:00`. */
  time: string;
}

const offsetMs = (at: number, timeZone: string) => tzOffset(timeZone, new Date(at)) * MINUTE;

export function toWallTime(at: number, timeZone: string): WallTime {
  const shifted = toInstant(at + offsetMs(at, timeZone));
  return { day: shifted.slice(0, 10), time: shifted.slice(11, 16) };
}

/** As calendars do: a time that happens twice is the first, and a skipped one moves forward. */
export function fromWallTime({ day, time }: WallTime, timeZone: string): number {
  const asUtc = Date.parse(`${day}T${time}:00Z`);
  const byOldOffset = asUtc - offsetMs(asUtc - DAY, timeZone);
  const byNewOffset = asUtc - offsetMs(asUtc + DAY, timeZone);
  const fits = (at: number) => at + offsetMs(at, timeZone) === asUtc;
  return [byOldOffset, byNewOffset].find(fits) ?? byOldOffset;
}
