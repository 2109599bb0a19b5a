import { tzOffset } from '@date-fns/tz/tzOffset';
import { sql as raw, type SqlBool } from 'kysely';
import type { HistoryEntry } from '#core/history/contract.ts';
import type { HomeCity } from '#core/profile/contract.ts';
import { DAY, MINUTE } from '#core/time.ts';
import { reachable } from '#server/access/reachable.ts';
import type { Context } from '#server/context.ts';
import { crossingsOf, meetupsOf, type Position } from '#server/features/crossings/queries.ts';
import { timeZoneAt } from '#server/features/places/time-zone.ts';
import { PAGE_ROWS } from '#server/http/paging.ts';

type Found = Position & Pick<HistoryEntry, 'placeCategory'>;

/** Reads the next `PAGE_ROWS` positions, both parts falling. */
type Read = (ctx: Context, viewerKey: number, after: Position) => Promise<Found[]>;

const attended = ({ db }: Context, viewerKey: number, after: Position) =>
  db.read
    .selectFrom('participations')
    .innerJoin('moments', 'moments.key', 'momentKey')
    .select(['day', 'momentKey as otherKey'])
    .where('memberKey', '=', viewerKey)
    .where(raw<SqlBool>`(day, "momentKey") < (${after.day}, ${after.otherKey})`)
    .orderBy('day', 'desc')
    .orderBy('momentKey', 'desc')
    .limit(PAGE_ROWS);

const endedMoments: Read = (ctx, viewerKey, after) =>
  attended(ctx, viewerKey, after)
    .where('state', '=', 'accepted')
    .where('endsAt', '<=', ctx.clock.now())
    .where('cancelledAt', 'is', null)
    .execute();

const meetupsAtMoments: Read = (ctx, viewerKey, after) =>
  attended(ctx, viewerKey, after).where('metAt', 'is not', null).execute();

/** A Connection has no place, so its day is that of the member's home city. */
async function homeOffsetMs({ db, clock }: Context, viewerKey: number) {
  const { homeCity } = await db.read
    .selectFrom('members')
    .select('homeCity')
    .where('key', '=', viewerKey)
    .executeTakeFirstOrThrow();
  const home = JSON.parse(homeCity ?? 'null') as HomeCity | null;
  return home ? tzOffset(timeZoneAt(home), new Date(clock.now())) * MINUTE : 0;
}

const connections: Read = async (ctx, viewerKey, after) => {
  const day = raw<number>`("createdAt" + ${raw.lit(await homeOffsetMs(ctx, viewerKey))}) / ${raw.lit(DAY)}`;
  return ctx.db.read
    .selectFrom('connections')
    .select([day.as('day'), 'otherKey'])
    .where('memberKey', '=', viewerKey)
    .where(raw<SqlBool>`(${day}, "otherKey") < (${after.day}, ${after.otherKey})`)
    .where(reachable(viewerKey, 'connections.otherKey'))
    .orderBy('day', 'desc')
    .orderBy('otherKey', 'desc')
    .limit(PAGE_ROWS)
    .execute();
};

/** Within a day, entries come in this order, so that no order tells a time. */
export const SOURCES: { kind: HistoryEntry['kind']; about: 'person' | 'moment'; read: Read }[] = [
  { kind: 'connection', about: 'person', read: connections },
  { kind: 'moment', about: 'moment', read: endedMoments },
  { kind: 'meetup', about: 'moment', read: meetupsAtMoments },
  { kind: 'meetup', about: 'person', read: meetupsOf },
  { kind: 'crossing', about: 'person', read: crossingsOf },
];
