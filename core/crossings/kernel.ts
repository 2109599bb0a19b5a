import type { PackedPings } from '../presence/packed-pings.ts';
import { isMatch } from './match.ts';
import { PairList } from './pair-list.ts';
import { EAST, findStays, FIRST_PING, NORTH, SOUTH, STAY_FIELDS, toUnits, WEST } from './stays.ts';

/** A band of latitude is 2⁷ units tall: about 200 m. */
const BAND_SHIFT = 7;
const FULL_TURN = toUnits(180) - toUnits(-180);

/** Lists each stay in every band that its box touches: band by band, and from west to east. */
function fileByBand(stays: Int32Array, count: number): PairList {
  const westToEast = new PairList(count);
  for (let stay = 0; stay < count * STAY_FIELDS; stay += STAY_FIELDS) {
    westToEast.push(stays[stay + WEST]!, stay);
  }
  westToEast.sortBy(0);
  const filed = new PairList(2 * count);
  for (let index = 0; index < count; index++) {
    const stay = westToEast.second(index);
    const top = stays[stay + NORTH]! >> BAND_SHIFT;
    for (let band = stays[stay + SOUTH]! >> BAND_SHIFT; band <= top; band++) filed.push(band, stay);
  }
  filed.sortBy(0);
  return filed;
}

/**
 * Every pair of members with a match, once, as sorted keys. A match between two pings of rounds up
 * to `examined` is known already, and is left out. Fastest when each member's pings are together.
 */
export function findPairs(pings: PackedPings, examined = 0): PairList {
  const { stays, count } = findStays(pings);
  const filed = fileByBand(stays, count);
  const pairs = new PairList(2 * pings.length);

  function haveNewMatch(one: number, other: number) {
    const oneFirst = stays[one + FIRST_PING]!;
    const otherFirst = stays[other + FIRST_PING]!;
    const otherLast = stays[other + STAY_FIELDS + FIRST_PING]! - 1;
    for (let mine = stays[one + STAY_FIELDS + FIRST_PING]! - 1; mine >= oneFirst; mine--) {
      const isNew = pings.round(mine) > examined;
      for (let theirs = otherLast; theirs >= otherFirst; theirs--) {
        if ((isNew || pings.round(theirs) > examined) && isMatch(pings, mine, theirs)) return true;
      }
    }
    return false;
  }

  function compare(one: number, other: number) {
    const a = pings.memberKey(stays[one + FIRST_PING]!);
    const b = pings.memberKey(stays[other + FIRST_PING]!);
    if (a === b || !haveNewMatch(one, other)) return;
    // People who travel together match again and again. Memory follows the pairs, not the matches.
    if (pairs.length === pairs.room) {
      pairs.sortAndDropRepeats();
      if (pairs.length > pairs.room / 2) pairs.grow();
    }
    pairs.push(Math.min(a, b), Math.max(a, b));
  }

  function sweep(start: number, end: number) {
    for (let index = start; index < end; index++) {
      const one = filed.second(index);
      const south = stays[one + SOUTH]!;
      const north = stays[one + NORTH]!;
      const east = stays[one + EAST]!;
      for (let ahead = index + 1; ahead < end; ahead++) {
        const other = filed.second(ahead);
        if (stays[other + WEST]! > east) break;
        if (stays[other + SOUTH]! <= north && stays[other + NORTH]! >= south) compare(one, other);
      }
      // A band is a ring: past its end, the sweep goes on from its start.
      for (let ahead = start; ahead < index; ahead++) {
        const other = filed.second(ahead);
        if (stays[other + WEST]! + FULL_TURN > east) break;
        compare(one, other);
      }
    }
  }

  for (let start = 0, end = 0; start < filed.length; start = end) {
    while (end < filed.length && filed.first(end) === filed.first(start)) end++;
    sweep(start, end);
  }
  pairs.sortAndDropRepeats();
  return pairs;
}
