import { sql as raw, type Expression, type SqlBool } from 'kysely';
import type { Sql } from '#server/db/database.ts';
import { prepared, type Slots } from '#server/db/prepared.ts';
import { descriptionFor, momentVisibleTo } from './visible.ts';

export interface Viewing {
  viewerKey: number;
  now: number;
}

export const hasPart = (viewer: Expression<number>) =>
  raw<SqlBool>`exists (
    select 1 from participations p where p."momentKey" = moments.key and p."memberKey" = ${viewer}
  )`.as('hasPart');

/** All that a browser's view is made from, and whether the viewer is more than a browser. */
const momentColumns = (viewer: Expression<number>) => [
  ...(['moments.key', 'moments.id', 'hostKey', 'heirKey', 'nextKey', 'moments.activity'] as const),
  ...(['title', 'placeName', 'lat', 'lng', 'droppedPin', 'moments.language'] as const),
  ...(['timeZone', 'moments.startsAt', 'endsAt', 'cancelledAt'] as const),
  ...(['spots', 'acceptance', 'audience', 'meetNow'] as const),
  raw<string | null>`(
    select '[' || string_agg(cast(p."memberKey" as text), ',') || ']'
    from participations p where p."momentKey" = moments.key and p.state = 'accepted'
  )`.as('seated'),
  hasPart(viewer),
];

const visibleMoments = (sql: Sql, $: Slots<Viewing>) =>
  sql
    .selectFrom('moments')
    .select(momentColumns($('viewerKey')))
    .where(momentVisibleTo($('viewerKey'), $('now')));

export const selectByKeys = prepared((sql, $: Slots<Viewing & { keys: number[] }>) =>
  visibleMoments(sql, $).where($.includes('keys', 'moments.key')),
);

export type FoundMoment = Awaited<ReturnType<typeof selectByKeys>>[number];

/** Only one Moment at a time comes with its description, which would double the size of a list. */
export const selectById = prepared((sql, $: Slots<Viewing & { id: string }>) =>
  visibleMoments(sql, $)
    .select(descriptionFor($('viewerKey')))
    .where('moments.id', '=', $('id')),
);

/** The viewer's own part in these Moments. */
export const selectOwn = prepared((sql, $: Slots<{ viewerKey: number; keys: number[] }>) =>
  sql
    .selectFrom('participations as own')
    .innerJoin('threads', 'threads.momentKey', 'own.momentKey')
    .selectAll('own')
    .select([
      'threads.id as threadId',
      raw<number>`(
        select count(*) from participations ahead
        where ahead."momentKey" = own."momentKey" and ahead.state = 'waitlisted' and ahead.turn <= own.turn
      )`.as('position'),
    ])
    .where('own.memberKey', '=', $('viewerKey'))
    .where($.includes('keys', 'own.momentKey')),
);

export type Own = Awaited<ReturnType<typeof selectOwn>>[number];

/** Everyone's part in the Moments where the viewer has a spot. */
export const selectOthers = prepared((sql, $: Slots<{ keys: number[] }>) =>
  sql
    .selectFrom('participations')
    .select(['momentKey', 'memberKey', 'id', 'state', 'said'])
    .where($.includes('keys', 'momentKey'))
    .where('state', 'not in', ['left', 'removed'])
    .orderBy('turn'),
);

export type Other = Awaited<ReturnType<typeof selectOthers>>[number];
