import { distance, offset, wrapLongitude, type Point } from '#core/geo.ts';
import type { PlaceCategory } from '#core/places/categories.ts';
import { nth, spread } from './choices.ts';
import { venuesOf, type Venue } from './venues.ts';

type Stop = [leavesAtHour: number, heading: PlaceCategory | 'home'];

// prettier-ignore
const DAYS: Stop[][] = [
  [[6.5, 'park'], [8, 'cafe'], [9.5, 'home'], [12, 'restaurant'], [14, 'cafe'], [18, 'gym'], [20, 'home']],
  [[7, 'gym'], [8.5, 'home'], [10, 'cafe'], [13, 'park'], [15, 'museum'], [18.5, 'bar'], [22, 'home']],
  [[8, 'cafe'], [11, 'museum'], [13, 'restaurant'], [15, 'park'], [17, 'home'], [19.5, 'restaurant'], [22, 'home']],
  [[0.5, 'bar'], [2, 'park'], [3.5, 'home'], [11, 'cafe'], [16, 'gym'], [19, 'restaurant'], [21.5, 'bar']],
  [[4, 'cafe'], [5.5, 'park'], [9, 'cafe'], [12, 'home'], [16, 'park'], [18, 'bar'], [20, 'home']],
];

const WALK_M_PER_HOUR = 4500;

const beside = (point: Point, metres: number, n: number) =>
  offset(
    point,
    metres * Math.cos(spread(n) * 2 * Math.PI),
    metres * Math.sin(spread(n) * 2 * Math.PI),
  );

/** Where a resident is at an hour of the town's day: at a stop, or walking to it from the last. */
export function whereabouts(index: number, hour: number, venues: Venue[]): Point {
  const day = nth(DAYS, index);
  function placeOf(stop: number) {
    const [, heading] = nth(day, stop);
    return heading === 'home'
      ? beside(nth(venues, index), 160, index)
      : beside(
          nth(venuesOf(venues, heading), Math.floor(index / DAYS.length) + (stop % day.length)),
          8,
          index,
        );
  }

  const ownHour = (hour + 24 - spread(index)) % 24;
  const stop = day.findLastIndex(([leavesAt]) => leavesAt <= ownHour) + day.length;
  const [from, to] = [placeOf(stop - 1), placeOf(stop)];
  const walkedM = ((ownHour + 24 - nth(day, stop)[0]) % 24) * WALK_M_PER_HOUR;
  if (walkedM >= distance(from, to)) return to;
  const share = walkedM / distance(from, to);
  return {
    lat: from.lat + (to.lat - from.lat) * share,
    lng: wrapLongitude(from.lng + wrapLongitude(to.lng - from.lng) * share),
  };
}

/** A spot close enough to a visitor to cross them. */
export const nextTo = (visitor: Point, index: number) => beside(offset(visitor, -8, -8), 5, index);
