import { cellsWithin } from '../presence/grid.ts';
import type { PackedPings } from '../presence/packed-pings.ts';
import { bucketOf, BUCKETS, cellAt } from './cell-buckets.ts';
import { MATCH } from './rules.ts';
import type { Period } from './scene.ts';

/** Below this share, as with late pings, it pays to look only at the cells around the new ones. */
const FEW = 1 / 50;

function* cellsInReach(parts: PackedPings[], examined: number) {
  for (const part of parts) {
    for (let index = 0; index < part.length; index++) {
      if (part.round(index) > examined) yield* cellsWithin(part.get(index), MATCH.metres + 1);
    }
  }
}

interface News {
  period: Period;
  /** Drops pings that are in no cell where a new one could match. Whole cells stay, for the crowd limit. */
  narrow: (pings: PackedPings) => PackedPings;
}

/** When and where the pings of rounds after `examined` are, if there is any. */
export function findNews(parts: PackedPings[], examined: number): News | undefined {
  const period = { from: Infinity, to: -Infinity };
  let [fresh, all] = [0, 0];
  for (const part of parts) {
    all += part.length;
    for (let index = 0; index < part.length; index++) {
      if (part.round(index) <= examined) continue;
      fresh++;
      period.from = Math.min(period.from, part.recordedAt(index));
      period.to = Math.max(period.to, part.recordedAt(index));
    }
  }
  if (fresh === 0) return undefined;
  if (fresh > all * FEW) return { period, narrow: (pings) => pings };

  const wanted = new Uint8Array(BUCKETS);
  for (const cell of cellsInReach(parts, examined)) wanted[bucketOf(cell)] = 1;
  return {
    period,
    narrow: (pings) => pings.keep((index) => wanted[bucketOf(cellAt(pings, index))] === 1),
  };
}
