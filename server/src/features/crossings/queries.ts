import { sql as raw } from 'kysely';
import { CROSSING_PLACES } from '#core/crossings/rules.ts';
import { DAY, toDay } from '#core/time.ts';
import { loadPeople } from '#server/access/people.ts';
import { reachable } from '#server/access/reachable.ts';
import type { Context } from '#server/context.ts';
import { prepared, type Slots } from '#server/db/prepared.ts';
import { openCursor, PAGE_ROWS, toPage } from '#server/http/paging.ts';
import { isPair } from './count.ts';

/** Lists run by day, counted from 1970, and then by key, both falling: no order tells a time. */
interface Position {
  day: number;
  otherKey: number;
}

const START: Position = { day: 2 ** 31 - 1, otherKey: 0 };

type Listing = Position & { viewerKey: number; now: number };

const seenBy = (mine: string, theirs: string, source: string, settled: 0 | 1) =>
  `select "member${mine}" as "memberKey", "member${theirs}" as "otherKey", "lastDay" as day,
     "place${mine}" as place, ${settled} as settled from ${source}`;

/** Every row of both tables, once as each of its two members sees it. */
const crossed = raw.raw<Position & { memberKey: number; place: number }>(`(
  ${seenBy('A', 'B', '"recentCrossings"', 0)}
  union all ${seenBy('B', 'A', '"recentPartners" natural join "recentCrossings"', 0)}
  union all ${seenBy('A', 'B', 'crossings', 1)}
  union all ${seenBy('B', 'A', 'crossings', 1)}
)`);

const selectCrossings = prepared((sql, $: Slots<Listing>) => {
  const viewer = $('viewerKey');
  const other = raw.ref<number>('crossed.otherKey');
  return sql
    .selectFrom(crossed.as('crossed'))
    .select(['day', 'otherKey', 'place'])
    .where('memberKey', '=', viewer)
    .where(raw<boolean>`(day, "otherKey") < (${$('day')}, ${$('otherKey')})`)
    .where(
      raw<boolean>`not exists (
        select 1 from "recentCrossings" since where settled = 1 and ${isPair('since', viewer, other)}
      )`,
    )
    .where(
      raw<boolean>`exists (
        select 1 from members where key = ${other} and (visibility != 'invisible' or "openUntil" > ${$('now')})
      )`,
    )
    .where(reachable(viewer, other))
    .orderBy('day', 'desc')
    .orderBy('otherKey', 'desc')
    .limit(raw.lit(PAGE_ROWS));
});

/** The next `PAGE_ROWS` members whom the viewer crossed and may see, each on the day they last did. */
export async function crossingsOf(ctx: Context, viewerKey: number, after = START) {
  const rows = await selectCrossings(ctx.db.read, { ...after, viewerKey, now: ctx.clock.now() });
  return rows.map(({ place, ...row }) => ({ ...row, placeCategory: CROSSING_PLACES[place]! }));
}

const selectMeetups = prepared((sql, $: Slots<Omit<Listing, 'now'>>) =>
  sql
    .selectFrom('meetups')
    .select(['day', 'otherKey'])
    .where('memberKey', '=', $('viewerKey'))
    .where(raw<boolean>`(day, "otherKey") < (${$('day')}, ${$('otherKey')})`)
    .where(reachable($('viewerKey'), 'meetups.otherKey'))
    .orderBy('day', 'desc')
    .orderBy('otherKey', 'desc')
    .limit(raw.lit(PAGE_ROWS)),
);

/** The viewer's next `PAGE_ROWS` meetups with a Connection. */
export const meetupsOf = (ctx: Context, viewerKey: number, after = START) =>
  selectMeetups(ctx.db.read, { ...after, viewerKey });

export async function listCrossings(ctx: Context, viewerKey: number, cursor?: string) {
  const found = await crossingsOf(ctx, viewerKey, openCursor(ctx, cursor, 'day', 'otherKey'));
  const { rows, next } = toPage(ctx, found, ({ day, otherKey }) => [day, otherKey]);
  const people = await loadPeople(
    ctx,
    viewerKey,
    rows.map(({ otherKey }) => otherKey),
  );
  const items = rows.flatMap(({ otherKey, day, placeCategory }) => {
    const person = people.get(otherKey);
    return person
      ? { person, count: person.crossings, lastDay: toDay(day * DAY), placeCategory }
      : [];
  });
  return { items, next };
}
