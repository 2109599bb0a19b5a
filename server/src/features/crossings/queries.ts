import { sql as raw } from 'kysely';
import { CROSSING_JOB_MS, CROSSING_PLACES } from '#core/crossings/rules.ts';
import { DAY, toDay } from '#core/time.ts';
import { loadPeople } from '#server/access/people.ts';
import { reachable } from '#server/access/reachable.ts';
import type { Context } from '#server/context.ts';
import { LARGEST_INTEGER } from '#server/db/database.ts';
import { prepared, type Slots } from '#server/db/prepared.ts';
import { openCursor, PAGE_ROWS, toPage } from '#server/http/paging.ts';
import { isPair } from './count.ts';

/** Lists run by day, counted from 1970, and then by key, both falling. */
export interface Position {
  day: number;
  otherKey: number;
}

const FIRST_PAGE = { day: LARGEST_INTEGER, run: 0, otherKey: 0 };

interface Listing extends Position {
  viewerKey: number;
  now: number;
  /** With 1, a day's recent crossings come by their five-minute run, which tells no more than polling does. */
  byRun: 0 | 1;
  run: number;
}

/** The viewer is member A or B, in either table. Each of the four gives a page, and those are merged. */
const selectCrossings = prepared((sql, $: Slots<Listing>) => {
  const viewer = $('viewerKey');
  const limit = raw`limit ${raw.lit(PAGE_ROWS)}`;

  function pageOf(source: string, [mine, theirs]: 'AB' | 'BA') {
    const other = raw.ref<number>(`pair.member${theirs}`);
    const run = raw`"lastAt" / ${raw.lit(CROSSING_JOB_MS)} * ${$('byRun')}`;
    const recent = {
      run,
      isListed: raw`("lastDay", ${run}, ${other}) < (${$('day')}, ${$('run')}, ${$('otherKey')})`,
      order: raw`day desc, run desc, "otherKey" desc`,
    };
    // These have no time left, and come after the recent ones of their day.
    const settled = {
      run: raw`0`,
      isListed: raw`
        ("lastDay", ${other}) < (${$('day')}, case when ${$('run')} > 0 then ${raw.lit(LARGEST_INTEGER)} else ${$('otherKey')} end)
        and not exists (select 1 from "recentCrossings" since where ${isPair('since', viewer, other)})`,
      order: raw`day desc, "otherKey" desc`,
    };
    const table = source === 'crossings' ? settled : recent;
    return raw`select * from (
      select "lastDay" as day, ${table.run} as run, ${other} as "otherKey", ${raw.ref(`place${mine}`)} as place
      from ${raw.raw(source)} as pair
      where ${raw.ref(`member${mine}`)} = ${viewer} and ${table.isListed} and ${reachable(viewer, other)}
        and exists (
          select 1 from members
          where key = ${other} and (visibility != 'invisible' or "openUntil" > ${$('now')})
        )
      order by ${table.order} ${limit}
    ) as page`;
  }

  const pages = raw<Position & { run: number; place: number }>`(
    ${pageOf('"recentCrossings"', 'AB')}
    union all ${pageOf('"recentPartners" natural join "recentCrossings"', 'BA')}
    union all ${pageOf('crossings', 'AB')}
    union all ${pageOf('crossings', 'BA')}
    order by day desc, run desc, "otherKey" desc ${limit}
  )`;
  return sql.selectFrom(pages.as('pages')).selectAll();
});

async function loadCrossings(ctx: Context, listing: Omit<Listing, 'now'>) {
  const rows = await selectCrossings(ctx.db.read, { ...listing, now: ctx.clock.now() });
  return rows.map(({ place, ...row }) => ({ ...row, placeCategory: CROSSING_PLACES[place]! }));
}

/** The next `PAGE_ROWS` members whom the viewer crossed and may see, each on the day they last did. */
export const crossingsOf = (ctx: Context, viewerKey: number, after: Position) =>
  loadCrossings(ctx, { ...after, viewerKey, byRun: 0, run: 0 });

const selectMeetups = prepared((sql, $: Slots<Position & { viewerKey: number }>) =>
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
export const meetupsOf = (ctx: Context, viewerKey: number, after: Position) =>
  selectMeetups(ctx.db.read, { ...after, viewerKey });

export async function listCrossings(ctx: Context, viewerKey: number, cursor?: string) {
  const after = openCursor(ctx, cursor, 'day', 'run', 'otherKey') ?? FIRST_PAGE;
  const found = await loadCrossings(ctx, { ...after, viewerKey, byRun: 1 });
  const { rows, next } = toPage(ctx, found, ({ day, run, otherKey }) => [day, run, otherKey]);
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
