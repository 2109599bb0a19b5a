import type { PackedPings } from '../presence/packed-pings.ts';
import { cosineAt, MATCH_DEGREES } from './match.ts';

/** Boxes are in whole units of at most 1.7 m, from beyond the South Pole and the date line. */
const UNITS_PER_DEGREE = 2 ** 16;
const ORIGIN_DEGREES = 400;
export const toUnits = (degrees: number) => ((degrees + ORIGIN_DEGREES) * UNITS_PER_DEGREE) | 0;

/** Two pings that match are each within this of the point between them. */
const REACH = (MATCH_DEGREES / 2) * 1.001;

/** A stay ends before it spans more than this. It fits the scatter of a phone lying still. */
const WIDEST = MATCH_DEGREES * 1.2;

/** A stay is `STAY_FIELDS` numbers. Its pings run from `FIRST_PING` up to the next stay's. */
export const FIRST_PING = 0;
export const SOUTH = 1;
export const NORTH = 2;
export const WEST = 3;
export const EAST = 4;
export const STAY_FIELDS = 5;

/**
 * Cuts pings into stays: pings in a row, of one member, close together. A stay's box is grown by
 * half the match distance, so two stays can hold a match only if their boxes touch.
 */
export function findStays(pings: PackedPings) {
  const stays = new Int32Array((pings.length + 1) * STAY_FIELDS);
  let count = 0;
  for (let next = 0; next < pings.length; count++) {
    const member = pings.memberKey(next);
    let south = pings.lat(next);
    let north = south;
    let west = pings.lng(next);
    let east = west;
    const cosine = cosineAt(south);
    while (++next < pings.length && pings.memberKey(next) === member) {
      const lat = pings.lat(next);
      const lng = pings.lng(next);
      if (lat - south > WIDEST || north - lat > WIDEST) break;
      if ((lng - west) * cosine > WIDEST || (east - lng) * cosine > WIDEST) break;
      south = Math.min(south, lat);
      north = Math.max(north, lat);
      west = Math.min(west, lng);
      east = Math.max(east, lng);
    }
    const reachEast = Math.min(180, REACH / cosine);
    const stay = count * STAY_FIELDS;
    stays[stay + SOUTH] = toUnits(south - REACH);
    stays[stay + NORTH] = toUnits(north + REACH);
    stays[stay + WEST] = toUnits(west - reachEast);
    stays[stay + EAST] = toUnits(east + reachEast);
    stays[stay + STAY_FIELDS + FIRST_PING] = next;
  }
  return { stays, count };
}
