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

const firstPage = raw`order by day desc, "otherKey" desc limit ${raw.lit(PAGE_ROWS)}`;

/** The viewer is member A or B, in either table. Each of the four gives a page, and those are merged. */
const selectCrossings = prepared((sql, $: Slots<Listing>) => {
  const viewer = $('viewerKey');

  function pageOf(source: string, [mine, theirs]: 'AB' | 'BA') {
    const other = raw.ref<number>(`pair.member${theirs}`);
    const hasCrossedSince = raw`exists (select 1 from "recentCrossings" since where ${isPair('since', viewer, other)})`;
    return raw`select * from (
      select "lastDay" as day, ${other} as "otherKey", ${raw.ref(`place${mine}`)} as place
      from ${raw.raw(source)} as pair
      where ${raw.ref(`member${mine}`)} = ${viewer}
        and ("lastDay", ${other}) < (${$('day')}, ${$('otherKey')})
        and not ${source === 'crossings' ? hasCrossedSince : raw`false`}
        and ${reachable(viewer, other)}
        and exists (
          select 1 from members
          where key = ${other} and (visibility != 'invisible' or "openUntil" > ${$('now')})
        )
      ${firstPage}
    ) as page`;
  }

  const pages = raw<Position & { place: number }>`(
    ${pageOf('"recentCrossings"', 'AB')}
    union all ${pageOf('"recentPartners" natural join "recentCrossings"', 'BA')}
    union all ${pageOf('crossings', 'AB')}
    union all ${pageOf('crossings', 'BA')}
    ${firstPage}
  )`;
  return sql.selectFrom(pages.as('pages')).selectAll();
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
