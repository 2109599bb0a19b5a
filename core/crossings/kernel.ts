import type { PackedPings } from '../presence/packed-pings.ts';
import { countingSort } from './counting-sort.ts';
import { cosineAt, flatSquare, isMatch, surelyNearAt } from './match.ts';
import { Pairs } from './pairs.ts';
import { MATCH } from './rules.ts';
import { BANDS, latitudeOf, Stays, UNITS_PER_DEGREE } from './stays.ts';

/**
 * A band is rolled up into a ring of columns, each at most 19 m wide. Their number is a power of two,
 * like that of the columns round the Earth. So the date line is no edge, and far towns that share a
 * column just fail the test.
 */
const COLUMN_BITS = 11;
const columnsFor = (stays: number) => Math.min(4096, 16 << (32 - Math.clz32(stays)));
const columnOf = (lng: number, columns: number) => (lng >> COLUMN_BITS) & (columns - 1);

/** Close stays are judged in batches of about this size, while they are still in the cache. */
const BATCH = 4096;

interface Search {
  pings: PackedPings;
  stays: Stays;
  pairs: Pairs;
  /** Stays within reach of each other, two by two, that wait to be judged. */
  close: Int32Array;
}

function haveMatch({ pings, stays }: Search, one: number, other: number) {
  for (let mine = stays.firstPing(one); mine <= stays.lastPing(one); mine++) {
    for (let theirs = stays.firstPing(other); theirs <= stays.lastPing(other); theirs++) {
      if (isMatch(pings, mine, theirs)) return true;
    }
  }
  return false;
}

const isLone = (stays: Stays, stay: number) => stays.firstPing(stay) === stays.lastPing(stay);

/** The stays' last pings settle most cases. The rest go back to the pings, which is slow. */
function judge(search: Search, count: number, bandLat: number) {
  const { stays, pairs, close } = search;
  const { ms } = MATCH;
  const cosine = cosineAt(bandLat);
  const near = surelyNearAt(bandLat) * UNITS_PER_DEGREE ** 2;
  for (let index = 0; index < count; index += 2) {
    const one = close[index]!;
    const other = close[index + 1]!;
    const a = stays.member(one);
    const b = stays.member(other);
    if (a === b || !(stays.isNew(one) || stays.isNew(other))) continue;
    const square = flatSquare(
      stays.lat(one) - stays.lat(other),
      (stays.lng(one) - stays.lng(other)) | 0,
      cosine,
    );
    const inTime = Math.abs((stays.time(one) - stays.time(other)) | 0) <= ms;
    if (!inTime && isLone(stays, one) && isLone(stays, other)) continue;
    if ((inTime && square < near) || haveMatch(search, one, other)) pairs.add(a, b);
  }
}

function sortByWestEdge(stays: Stays, band: number, stretch: number, columns: number) {
  const filed = new Int32Array(stays.countIn(band));
  const westEdges = new Int32Array(filed.length);
  for (let index = 0; index < filed.length; index++) {
    const stay = (filed[index] = stays.nth(band, index));
    westEdges[index] = columnOf(stays.lng(stay) - stays.reach(stay) * stretch, columns);
  }
  return countingSort(westEdges, filed, columns);
}

/** Goes round a band, and compares each stay with those whose west edge lies within its own span. */
function sweep(search: Search, band: number) {
  const { stays, close } = search;
  const cosine = cosineAt(latitudeOf(band));
  const stretch = 1 / cosine;
  const columns = columnsFor(stays.countIn(band));
  const quarterRing = (columns / 4) << COLUMN_BITS;
  const { starts, sorted } = sortByWestEdge(stays, band, stretch, columns);
  let count = 0;
  for (let index = 0; index < sorted.length; index++) {
    const one = sorted[index]!;
    const lat = stays.lat(one);
    const lng = stays.lng(one);
    const reach = stays.reach(one);
    let ahead = starts[columnOf(lng + reach * stretch, columns) + 1]! - index - 1;
    if (ahead < 0) ahead += sorted.length;
    // Near a pole, everything in the band is within reach.
    if (reach * stretch > quarterRing) ahead = sorted.length - 1;

    for (let next = index + 1; ahead > 0; ahead--, next++) {
      if (next === sorted.length) next = 0;
      const other = sorted[next]!;
      const within = reach + stays.reach(other);
      const square = flatSquare(stays.lat(other) - lat, (stays.lng(other) - lng) | 0, cosine);
      // Written either way and kept only if close: a branch here would be a coin toss.
      close[count] = one;
      close[count + 1] = other;
      count += Number(square <= within * within) << 1;
    }
    if (count < BATCH) continue;
    judge(search, count, latitudeOf(band));
    count = 0;
  }
  judge(search, count, latitudeOf(band));
}

/**
 * Every pair of members with a match, once, among pings that span less than a month. A match between
 * two pings of rounds up to `examined` is known already, and is left out.
 */
export function findPairs(pings: PackedPings, examined = 0): Pairs {
  const stays = new Stays(pings, examined);
  const pairs = new Pairs(4 * pings.length, stays.lastKey);
  const search = { pings, stays, pairs, close: new Int32Array(BATCH + 2 * pings.length) };
  for (let band = 0; band < BANDS; band++) if (stays.countIn(band) > 1) sweep(search, band);
  pairs.dropRepeats();
  return pairs;
}
