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

/**
 * Bounds on a squared distance in degrees, on a flat map with that cosine. Such a map never makes a
 * distance longer, and up to 80° of latitude makes it less than 0.3% shorter.
 */
export const SURELY_FAR = (MATCH_DEGREES * 1.001) ** 2;
const SURELY_NEAR = (MATCH_DEGREES * 0.996) ** 2;
export const surelyNearAt = (lat: number) => (Math.abs(lat) < 80 ? SURELY_NEAR : 0);

export function flatSquare(north: number, east: number, cosine: number) {
  const across = east * cosine;
  return north * north + across * across;
}

const isExactlyNear = (pings: PackedPings, one: number, other: number) =>
  distance(pings.get(one), pings.get(other)) <= MATCH.metres;

/** The exact rule. The haversine is worked out only where a flat map leaves a doubt. */
export function isMatch(pings: PackedPings, one: number, other: number): boolean {
  if (Math.abs(pings.recordedAt(one) - pings.recordedAt(other)) > MATCH.ms) return false;
  const lat = pings.lat(one);
  const east = Math.abs(pings.lng(one) - pings.lng(other));
  if (east < 180) {
    const square = flatSquare(lat - pings.lat(other), east, cosineAt(lat));
    if (square > SURELY_FAR) return false;
    if (square < surelyNearAt(lat)) return true;
  }
  return isExactlyNear(pings, one, other);
}
