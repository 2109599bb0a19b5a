import { tzOffset } from '@date-fns/tz';
import { dayNumber, MINUTE } from '#core/time.ts';
import { timeZoneAt } from '#server/features/places/time-zone.ts';

/** Midnight falls on a quarter hour in every time zone. */
const QUARTER_MS = 15 * MINUTE;

/** The day at a place, counted from 1970. */
function localDay(lat: number, lng: number, at: number) {
  const offsetMs = tzOffset(timeZoneAt({ lat, lng }), new Date(at)) * MINUTE;
  return dayNumber(at + offsetMs);
}

/** The same, worked out once per quarter hour and tenth of a degree. For times within one day. */
export function localDays(): typeof localDay {
  const days = new Map<number, number>();
  return (lat, lng, at) => {
    const area = Math.floor(lat * 10) * 3601 + Math.floor(lng * 10);
    const key = (area << 7) | (Math.floor(at / QUARTER_MS) & 127);
    let day = days.get(key);
    if (day === undefined) days.set(key, (day = localDay(lat, lng, at)));
    return day;
  };
}
