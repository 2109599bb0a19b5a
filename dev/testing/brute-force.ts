import { distance, type Point } from '#core/geo.ts';
import type { Sql } from '#server/db/database.ts';

interface Sighting extends Point {
  memberKey: number;
  recordedAt: number;
}

export const pairName = (one: number, other: number) =>
  `${Math.min(one, other)}-${Math.max(one, other)}`;

/**
 * The crossing rule as plainly as it can be written, with its own numbers, to check the fast code
 * against. It gives each pair's crossing times.
 */
export function bruteForceCrossings(pings: Sighting[]): Record<string, number[]> {
  const inOrder = pings.toSorted((one, other) => one.recordedAt - other.recordedAt);
  const crossings: Record<string, number[]> = {};
  inOrder.forEach((later, index) => {
    while (--index >= 0 && later.recordedAt - inOrder[index]!.recordedAt <= 600_000) {
      const earlier = inOrder[index]!;
      if (earlier.memberKey === later.memberKey || distance(earlier, later) > 50) continue;
      const times = (crossings[pairName(earlier.memberKey, later.memberKey)] ??= []);
      if (later.recordedAt - (times.at(-1) ?? -Infinity) >= 3 * 3_600_000)
        times.push(later.recordedAt);
    }
  });
  return crossings;
}

export const bruteForceCounts = (pings: Sighting[]) =>
  Object.fromEntries(
    Object.entries(bruteForceCrossings(pings)).map(([pair, times]) => [pair, times.length]),
  );

/** What a database holds, in the shape of `bruteForceCounts`. */
export async function storedCounts(sql: Sql) {
  const counts: Record<string, number> = {};
  for (const table of ['crossings', 'recentCrossings'] as const) {
    for (const { memberA, memberB, count } of await sql.selectFrom(table).selectAll().execute()) {
      const pair = pairName(memberA, memberB);
      counts[pair] = (counts[pair] ?? 0) + count;
    }
  }
  return counts;
}
