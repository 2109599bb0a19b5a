import type { PackedPings } from '../presence/packed-pings.ts';
import { bucketOf, BUCKETS, cellAt } from './cell-buckets.ts';
import { CROWD_LIMIT, MATCH } from './rules.ts';

/** The pings of cells that may be crowded. Cells share counters, so it errs only by listing too many. */
function inBusyCells(pings: PackedPings): number[] {
  const buckets = new Int32Array(pings.length);
  const visits = new Int32Array(BUCKETS);
  for (let index = 0; index < pings.length; index++) {
    const bucket = bucketOf(cellAt(pings, index));
    buckets[index] = bucket;
    const stayed =
      index > 0 &&
      buckets[index - 1] === bucket &&
      pings.memberKey(index - 1) === pings.memberKey(index);
    if (!stayed) visits[bucket]!++;
  }
  const busy = [];
  for (let index = 0; index < pings.length; index++) {
    if (visits[buckets[index]!]! > CROWD_LIMIT) busy.push(index);
  }
  return busy;
}

/** Marks with a 1 each ping that the crowd limit leaves out. */
export function findCrowded(pings: PackedPings): Uint8Array {
  const crowded = new Uint8Array(pings.length);
  if (pings.length <= CROWD_LIMIT) return crowded;

  for (const cell of Map.groupBy(inBusyCells(pings), (index) => cellAt(pings, index)).values()) {
    cell.sort((one, other) => pings.recordedAt(one) - pings.recordedAt(other));
    /** For each member who pinged around the time in hand, their latest such ping. */
    const present = new Map<number, number>();
    let [came, left] = [0, 0];
    for (const index of cell) {
      const at = pings.recordedAt(index);
      for (; came < cell.length && pings.recordedAt(cell[came]!) <= at + MATCH.ms; came++) {
        present.set(pings.memberKey(cell[came]!), came);
      }
      for (; pings.recordedAt(cell[left]!) < at - MATCH.ms; left++) {
        const member = pings.memberKey(cell[left]!);
        if (present.get(member) === left) present.delete(member);
      }
      if (present.size > CROWD_LIMIT) crowded[index] = 1;
    }
  }
  return crowded;
}
