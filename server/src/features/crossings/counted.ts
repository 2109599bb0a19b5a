import type { Pairs } from '#core/crossings/pairs.ts';
import type { Period } from '#core/crossings/scene.ts';
import type { Tally } from '#core/crossings/tally.ts';
import type { Database } from '#server/db/database.ts';
import { bulk, inChunks } from './bulk.ts';

/** The index of a pair that is counted, or the index and tally of one that may change. */
type Known = number | [index: number, count: number, lastAt: number, previousAt: number];

// As one text, since the driver takes longer to make an object of a row than the database to find it.
const selectKnown = bulk<{ known: string | null }>(
  ['pair', 'a', 'b'],
  `select string_agg(case
       when "lastAt" between ? and ? then cast(cast(pair as integer) as text)
       else '[' || concat_ws(',', pair, count, "lastAt", "previousAt") || ']'
     end, ',') as known
   from given cross join "recentCrossings" where "memberA" = a and "memberB" = b`,
);

/**
 * Most pairs of a run were counted by one just before. Drops those whose last crossing is in the
 * period, and gives the tallies of the others that have one, by their new index.
 */
export async function dropCounted(db: Database, pairs: Pairs, { from, to }: Period) {
  const { a, b } = pairs;
  const counted = new Uint8Array(pairs.length);
  const tallies = new Map<number, Tally>();
  let kept = 0;
  await inChunks(db, pairs.length, async (sql, start, end) => {
    const wanted: number[] = [];
    for (let index = start; index < end; index++) wanted.push(index, a[index]!, b[index]!);
    const open = new Map<number, Tally>();
    for (const row of await selectKnown(sql, wanted, from, to)) {
      for (const known of JSON.parse(`[${row.known ?? ''}]`) as Known[]) {
        if (typeof known === 'number') counted[known] = 1;
        else open.set(known[0], { count: known[1], lastAt: known[2], previousAt: known[3] });
      }
    }
    for (let index = start; index < end; index++) {
      const tally = open.get(index);
      if (tally) tallies.set(kept, tally);
      if (!counted[index]) kept++;
    }
  });
  pairs.drop(counted);
  return tallies;
}
