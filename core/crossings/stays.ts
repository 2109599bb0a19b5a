import type { PackedPings } from '../presence/packed-pings.ts';
import { cosineAt, flatSquare, MATCH_DEGREES, surelyNearAt } from './match.ts';

/** A full turn is 2³² units of under a centimetre, so longitudes wrap round as integers do. */
export const UNITS_PER_DEGREE = 2 ** 32 / 360;
const toUnits = (degrees: number) => (degrees * UNITS_PER_DEGREE) | 0;

/** Two pings that match are each within this of the point between them. */
const LONE_REACH = toUnits((MATCH_DEGREES / 2) * 1.003);

/** A band of latitude is 2¹⁴ units tall: about 150 m. A spare one lies beyond each pole. */
const BAND_BITS = 14;
const EQUATOR = (toUnits(90) >> BAND_BITS) + 1;
export const BANDS = 2 * EQUATOR + 1;
const bandOf = (lat: number) => (lat >> BAND_BITS) + EQUATOR;
export const latitudeOf = (band: number) =>
  Math.max(-90, ((band - EQUATOR) << BAND_BITS) / UNITS_PER_DEGREE);

// The fields of a stay.
const LAT = 0;
const LNG = 1;
const REACH = 2;
const TIME = 3;
const MEMBER = 4;
const IS_NEW = 5;
const FIRST_PING = 6;
const LAST_PING = 7;
const FIELDS = 8;

/** Where each band starts, with room for every ping to be a stay of its own. */
function bandStarts(pings: PackedPings) {
  const starts = new Int32Array(BANDS + 1);
  for (let ping = 0; ping < pings.length; ping++) {
    const lat = toUnits(pings.lat(ping));
    const south = bandOf(lat - LONE_REACH);
    starts[south + 1]! += FIELDS;
    starts[south + 2]! += FIELDS * (bandOf(lat + LONE_REACH) - south);
  }
  for (let band = 1; band <= BANDS; band++) starts[band]! += starts[band - 1]!;
  return starts;
}

/**
 * Pings cut into stays: one member's pings in a row, all new or all old, and all near the last. A
 * stay is filed in each band where it could match. It is named by where it starts in one array.
 */
export class Stays {
  lastKey = 0;
  readonly #starts: Int32Array;
  readonly #ends: Int32Array;
  readonly #fields: Int32Array;

  constructor(pings: PackedPings, examined: number) {
    this.#starts = bandStarts(pings);
    this.#ends = this.#starts.slice();
    this.#fields = new Int32Array(this.#starts[BANDS]!);
    for (let last = pings.length - 1; last >= 0;) last = this.#file(pings, last, examined) - 1;
  }

  /** Files the stay that ends with a ping, and gives its first ping. */
  #file(pings: PackedPings, last: number, examined: number) {
    const member = pings.memberKey(last);
    const isNew = pings.round(last) > examined;
    const lat = pings.lat(last);
    const lng = pings.lng(last);
    let south = lat;
    let north = lat;
    let farthest = 0;
    let first = last;
    for (; first > 0 && pings.memberKey(first - 1) === member; first--) {
      const earlier = pings.lat(first - 1);
      const square = flatSquare(earlier - lat, pings.lng(first - 1) - lng, cosineAt(lat));
      const earlierIsNew = pings.round(first - 1) > examined;
      if (square >= surelyNearAt(lat) || earlierIsNew !== isNew) break;
      south = Math.min(south, earlier);
      north = Math.max(north, earlier);
      farthest = Math.max(farthest, square);
    }

    const fields = this.#fields;
    const lastBand = bandOf(toUnits(north) + LONE_REACH);
    for (let band = bandOf(toUnits(south) - LONE_REACH); band <= lastBand; band++) {
      const stay = this.#ends[band]!;
      this.#ends[band] = stay + FIELDS;
      fields[stay + LAT] = toUnits(lat);
      fields[stay + LNG] = toUnits(lng);
      fields[stay + REACH] = LONE_REACH + toUnits(Math.sqrt(farthest) * 1.003);
      fields[stay + TIME] = pings.recordedAt(last);
      fields[stay + MEMBER] = member;
      fields[stay + IS_NEW] = Number(isNew);
      fields[stay + FIRST_PING] = first;
      fields[stay + LAST_PING] = last;
    }
    this.lastKey = Math.max(this.lastKey, member);
    return first;
  }

  countIn(band: number) {
    return (this.#ends[band]! - this.#starts[band]!) / FIELDS;
  }
  nth(band: number, index: number) {
    return this.#starts[band]! + index * FIELDS;
  }

  /** Of the last ping, in units. */
  lat(stay: number) {
    return this.#fields[stay + LAT]!;
  }
  lng(stay: number) {
    return this.#fields[stay + LNG]!;
  }
  /** Two stays can hold a match only if they are within the sum of their reaches. */
  reach(stay: number) {
    return this.#fields[stay + REACH]!;
  }
  /** Of the last ping, in milliseconds that wrap round every 49 days. */
  time(stay: number) {
    return this.#fields[stay + TIME]!;
  }
  member(stay: number) {
    return this.#fields[stay + MEMBER]!;
  }
  isNew(stay: number) {
    return this.#fields[stay + IS_NEW]!;
  }
  firstPing(stay: number) {
    return this.#fields[stay + FIRST_PING]!;
  }
  lastPing(stay: number) {
    return this.#fields[stay + LAST_PING]!;
  }
}
