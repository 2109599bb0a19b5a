import { TIMING } from '#core/moments/timing.ts';
import { addDays, DAY } from '#core/time.ts';
import { capitalize, clockTime, dayName, dayOf } from '@/i18n/times';

export const deviceZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

/** The days on which a Moment can start. */
export const dayOptions = (now: number, timeZone?: string) =>
  Array.from({ length: TIMING.aheadMs / DAY + 1 }, (_, ahead) => {
    const value = addDays(dayOf(now, timeZone), ahead);
    return { value, label: capitalize(dayName(value, now, timeZone)) };
  });

/** The city that names a time zone, when the device's clock shows another time than it does. */
export const foreignZone = (at: number, timeZone: string) =>
  clockTime(at, timeZone) === clockTime(at)
    ? undefined
    : timeZone.split('/').pop()?.replaceAll('_', ' ');
