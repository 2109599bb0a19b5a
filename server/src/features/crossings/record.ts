import { countingSort } from '#core/crossings/counting-sort.ts';
import type { Pairs } from '#core/crossings/pairs.ts';
import { CROSSING_PLACES } from '#core/crossings/rules.ts';
import type { Scene } from '#core/crossings/scene.ts';
import { NEVER_CROSSED, recount, unchangedBy } from '#core/crossings/tally.ts';
import type { Database } from '#server/db/database.ts';
import type { CategoryLookup } from '#server/features/places/category-lookup.ts';
import { bulk, inChunks } from './bulk.ts';
import { dropCounted } from './counted.ts';
import { localDays } from './local-day.ts';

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

function listUnderSecondMember(db: Database, { a, b, length }: Pairs, lastKey: number) {
  const { starts, sorted } = countingSort(b.subarray(0, length), a, lastKey + 1);
  const seconds = new Int32Array(length);
  for (let key = 1; key <= lastKey; key++) seconds.fill(key, starts[key], starts[key + 1]);
  return inChunks(db, length, (sql, start, end) => {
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

  const tallies = await dropCounted(db, pairs, unchangedBy(scene.newMatches));

  function changedRows(start: number, end: number) {
    const rows: number[] = [];
    for (let index = start; index < end; index++) {
      const a = pairs.a[index]!;
      const b = pairs.b[index]!;
      const tally = recount(tallies.get(index) ?? NEVER_CROSSED, (from, before) =>
        scene.earliestMatch(a, b, from, before),
      );
      if (!tally) continue;
      const { count, lastAt, previousAt, match } = tally;
      const day = dayAt(pings.lat(match.pingA), pings.lng(match.pingA), lastAt);
      rows.push(a, b, count, day, placeOf(match.pingA), placeOf(match.pingB), lastAt, previousAt);
      hasCrossed[a] = hasCrossed[b] = 1;
    }
    return rows;
  }

  // First, so that no crossing is ever listed for only one of its members.
  await listUnderSecondMember(db, pairs, lastKey);
  await inChunks(db, pairs.length, (sql, start, end) =>
    upsertCrossings(sql, changedRows(start, end)),
  );
}
