import { distance, METRES_PER_DEGREE, RADIANS } from '../geo.ts';
import type { PackedPings } from '../presence/packed-pings.ts';
import { MATCH } from './rules.ts';

export const MATCH_DEGREES = MATCH.metres / METRES_PER_DEGREE;

const STEPS_PER_DEGREE = 100;
const COSINES = Float64Array.from({ length: 90 * STEPS_PER_DEGREE + 1 }, (_, step) =>
  Math.cos(Math.min(90, (step + 2) / STEPS_PER_DEGREE) * RADIANS),
);

/** The cosine of a latitude, a little low: no point within 1 km of it has a lower one. */
export const cosineAt = (lat: number) => COSINES[(Math.abs(lat) * STEPS_PER_DEGREE) | 0]!;

/** Up to this latitude, a flat map with that cosine is wrong by less than 0.2%. */
const FLAT_UNTIL_LAT = 80;
const SURELY_NEAR = (MATCH_DEGREES * 0.997) ** 2;
const SURELY_FAR = (MATCH_DEGREES * 1.003) ** 2;

const isExactlyNear = (pings: PackedPings, one: number, other: number) =>
  distance(pings.get(one), pings.get(other)) <= MATCH.metres;

/** The exact rule. The haversine is worked out only where a flat map leaves a doubt. */
export function isMatch(pings: PackedPings, one: number, other: number): boolean {
  if (Math.abs(pings.recordedAt(one) - pings.recordedAt(other)) > MATCH.ms) return false;
  const lat = pings.lat(one);
  const east = Math.abs(pings.lng(one) - pings.lng(other));
  if (Math.abs(lat) < FLAT_UNTIL_LAT && east < 180) {
    const squared = (lat - pings.lat(other)) ** 2 + (east * cosineAt(lat)) ** 2;
    if (squared < SURELY_NEAR) return true;
    if (squared > SURELY_FAR) return false;
  }
  return isExactlyNear(pings, one, other);
}
