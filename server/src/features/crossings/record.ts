import { countingSort } from '#core/crossings/counting-sort.ts';
import type { Pairs } from '#core/crossings/pairs.ts';
import { CROSSING_PLACES } from '#core/crossings/rules.ts';
import type { Scene } from '#core/crossings/scene.ts';
import { NEVER_CROSSED, recount, type Tally } from '#core/crossings/tally.ts';
import type { Database, Sql } from '#server/db/database.ts';
import type { CategoryLookup } from '#server/features/places/category-lookup.ts';
import { alwaysUseKeys, bulk } from './bulk.ts';
import { localDays } from './local-day.ts';

const PAIRS_PER_CHUNK = 4096;
/** About a megabyte. While the disk syncs a larger commit, every other write waits for it. */
const PAIRS_PER_COMMIT = 8 * PAIRS_PER_CHUNK;

const selectTallies = bulk<Tally & { position: number }>(
  ['position', 'a', 'b'],
  `select "position", count, "lastAt", "previousAt" from given cross join "recentCrossings"
   where "memberA" = a and "memberB" = b`,
);

const CHANGING = ['count', 'lastDay', 'placeA', 'placeB', 'lastAt', 'previousAt'];

const upsertCrossings = bulk(
  ['memberA', 'memberB', ...CHANGING],
  `insert into "recentCrossings" select * from given where true
   on conflict ("memberA", "memberB") do update
   set ${CHANGING.map((column) => `"${column}" = excluded."${column}"`).join()}`,
);

const insertPartners = bulk(
  ['memberB', 'memberA'],
  'insert into "recentPartners" select * from given where true on conflict do nothing',
);

async function loadTallies(sql: Sql, { a, b }: Pairs, start: number, end: number) {
  const tallies = Array<Tally>(end - start).fill(NEVER_CROSSED);
  const wanted: number[] = [];
  for (let index = start; index < end; index++) wanted.push(index - start, a[index]!, b[index]!);
  for (const row of await selectTallies(sql, wanted)) tallies[row.position] = row;
  return tallies;
}

async function writeInChunks(
  db: Database,
  count: number,
  write: (sql: Sql, start: number, end: number) => Promise<unknown>,
) {
  for (let first = 0; first < count; first += PAIRS_PER_COMMIT) {
    const last = Math.min(count, first + PAIRS_PER_COMMIT);
    await db.writeCrossings(async (sql) => {
      await alwaysUseKeys(sql);
      for (let start = first; start < last; start += PAIRS_PER_CHUNK) {
        await write(sql, start, Math.min(last, start + PAIRS_PER_CHUNK));
      }
    });
  }
}

function listUnderSecondMember(db: Database, { a, b, length }: Pairs, lastKey: number) {
  const { starts, sorted } = countingSort(b.subarray(0, length), a, lastKey + 1);
  const seconds = new Int32Array(length);
  for (let key = 1; key <= lastKey; key++) seconds.fill(key, starts[key], starts[key + 1]);
  return writeInChunks(db, length, (sql, start, end) => {
    const rows: number[] = [];
    for (let index = start; index < end; index++) rows.push(seconds[index]!, sorted[index]!);
    return insertPartners(sql, rows);
  });
}

interface Found {
  scene: Scene;
  pairs: Pairs;
  categoryAt: CategoryLookup;
  /** Gets a 1 at the key of each member whose crossings change. */
  hasCrossed: Uint8Array;
}

/** Counts a scene's pairs, in key order, so that each page of the tables is written once. */
export async function recordCrossings(
  db: Database,
  { scene, pairs, categoryAt, hasCrossed }: Found,
) {
  const { pings, lastKey } = scene;
  const dayAt = localDays();
  // From the member's own ping, so that it tells them nothing of the other's.
  const placeOf = (ping: number) =>
    CROSSING_PLACES.indexOf(
      pings.nearHome(ping) ? 'home_area' : categoryAt(pings.lat(ping), pings.lng(ping)),
    );

  function changedRows(start: number, tallies: Tally[]) {
    const rows: number[] = [];
    tallies.forEach((known, position) => {
      const a = pairs.a[start + position]!;
      const b = pairs.b[start + position]!;
      const tally = recount(known, (from, before) => scene.earliestMatch(a, b, from, before));
      if (!tally) return;
      const { count, lastAt, previousAt, match } = tally;
      const day = dayAt(pings.lat(match.pingA), pings.lng(match.pingA), lastAt);
      rows.push(a, b, count, day, placeOf(match.pingA), placeOf(match.pingB), lastAt, previousAt);
      hasCrossed[a] = hasCrossed[b] = 1;
    });
    return rows;
  }

  // First, so that no crossing is ever listed for only one of its members.
  await listUnderSecondMember(db, pairs, lastKey);
  await writeInChunks(db, pairs.length, async (sql, start, end) =>
    upsertCrossings(sql, changedRows(start, await loadTallies(sql, pairs, start, end))),
  );
}
