import { distance, type Point } from '../../geo.ts';
import { DAY, HOUR } from '../../time.ts';
import type { Fix } from './thinning.ts';

/** Hours of the device's own day. `from` is later than `to` when the span crosses midnight. */
export interface Hours {
  from: number;
  to: number;
}

export const NIGHT: Hours = { from: 23, to: 6 };

const SLEEP_MS = 3 * HOUR;
const SAME_PLACE_M = 100;
const REMEMBERED_MS = 30 * DAY;

export function isDuring({ from, to }: Hours, at: number): boolean {
  const hour = new Date(at).getHours();
  return from <= to ? hour >= from && hour < to : hour >= from || hour < to;
}

interface Stay extends Point {
  since: number;
}

export interface Nights {
  current: Stay | null;
  slept: Stay[];
}

const isHere = (stay: Stay, fix: Fix) => distance(stay, fix) <= SAME_PLACE_M;
const isTonight = (stay: Stay, fix: Fix) => fix.at - stay.since < DAY / 2;

/** Notes where the phone spends the night, and says whether it has spent another one there. */
export function noteNight(nights: Nights, fix: Fix): boolean {
  nights.slept = nights.slept.filter(({ since }) => fix.at - since < REMEMBERED_MS);
  const { current } = nights;
  if (!isDuring(NIGHT, fix.at)) nights.current = null;
  else if (!current || !isHere(current, fix) || !isTonight(current, fix))
    nights.current = { lat: fix.lat, lng: fix.lng, since: fix.at };
  else if (fix.at - current.since >= SLEEP_MS) {
    const before = nights.slept.find((stay) => isHere(stay, fix));
    if (!before) nights.slept.push(current);
    else if (!isTonight(before, fix)) {
      nights.slept = nights.slept.filter((stay) => stay !== before);
      nights.current = null;
      return true;
    }
  }
  return false;
}
