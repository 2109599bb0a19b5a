import { countingSort } from '#core/crossings/counting-sort.ts';
import { Pairs } from '#core/crossings/pairs.ts';
import { CROSSING_PLACES } from '#core/crossings/rules.ts';
import type { Scene } from '#core/crossings/scene.ts';
import { NEVER_CROSSED, recount, type Tally } from '#core/crossings/tally.ts';
import type { Database, Sql } from '#server/db/database.ts';
import type { CategoryLookup } from '#server/features/places/category-lookup.ts';
import { alwaysUseKeys, bulk } from './bulk.ts';
import { localDays } from './local-day.ts';

const PAIRS_PER_CHUNK = 4096;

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

async function loadTallies(sql: Sql, { a, b, length }: Pairs, start: number) {
  const tallies = Array<Tally>(Math.min(PAIRS_PER_CHUNK, length - start)).fill(NEVER_CROSSED);
  const wanted: number[] = [];
  for (let at = 0; at < tallies.length; at++) wanted.push(at, a[start + at]!, b[start + at]!);
  for (const row of await selectTallies(sql, wanted)) tallies[row.position] = row;
  return tallies;
}

async function listUnderSecondMember(sql: Sql, { a, b, length }: Pairs, lastKey: number) {
  const { starts, sorted } = countingSort(b.subarray(0, length), a, lastKey + 1);
  let rows: number[] = [];
  for (let key = 1; key <= lastKey; key++) {
    for (let index = starts[key]!; index < starts[key + 1]!; index++)
      rows.push(key, sorted[index]!);
    if (rows.length < 2 * PAIRS_PER_CHUNK && key < lastKey) continue;
    await insertPartners(sql, rows);
    rows = [];
  }
}

interface Found {
  scene: Scene;
  pairs: Pairs;
  /** Pairs, by index, that make no crossing. */
  blocked: Set<number>;
  categoryAt: CategoryLookup;
  /** Gets a 1 at the key of each member whose crossings change. */
  hasCrossed: Uint8Array;
}

/** Counts a scene's pairs, in key order, so that each page of the tables is written once. */
export function recordCrossings(
  db: Database,
  { scene, pairs, blocked, categoryAt, hasCrossed }: Found,
) {
  const { pings, lastKey } = scene;
  const dayAt = localDays();
  // From the member's own ping, so that it tells them nothing of the other's.
  const placeOf = (ping: number) =>
    CROSSING_PLACES.indexOf(
      pings.nearHome(ping) ? 'home_area' : categoryAt(pings.lat(ping), pings.lng(ping)),
    );

  function changedRows(start: number, tallies: Tally[], added: Pairs) {
    const rows: number[] = [];
    tallies.forEach((known, position) => {
      const a = pairs.a[start + position]!;
      const b = pairs.b[start + position]!;
      const tally = recount(known, (from, before) => scene.earliestMatch(a, b, from, before));
      if (!tally || blocked.has(start + position)) return;
      const { count, lastAt, previousAt, match } = tally;
      const day = dayAt(pings.lat(match.pingA), pings.lng(match.pingA), lastAt);
      rows.push(a, b, count, day, placeOf(match.pingA), placeOf(match.pingB), lastAt, previousAt);
      hasCrossed[a] = hasCrossed[b] = 1;
      if (known === NEVER_CROSSED) added.add(a, b);
    });
    return rows;
  }

  return db.writeCrossings(async (sql) => {
    await alwaysUseKeys(sql);
    const added = new Pairs(pairs.length, lastKey);
    for (let start = 0; start < pairs.length; start += PAIRS_PER_CHUNK) {
      await upsertCrossings(sql, changedRows(start, await loadTallies(sql, pairs, start), added));
    }
    await listUnderSecondMember(sql, added, lastKey);
  });
}
