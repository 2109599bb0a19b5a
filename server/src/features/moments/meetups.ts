import { setImmediate as nextTurn } from 'node:timers/promises';
import { distance, type Point } from '#core/geo.ts';
import { MEETUP_RADIUS_M } from '#core/moments/nearby.ts';
import type { Span } from '#core/moments/timing.ts';
import { MINUTE } from '#core/time.ts';
import type { Sql } from '#server/db/database.ts';
import { transact } from '#server/events/change.ts';
import { pingsOf } from '#server/features/presence/tracks.ts';
import type { Job } from '#server/jobs/job.ts';
import { Roster } from './roster.ts';

async function seenAt(sql: Sql, moment: Point & Span, among: { memberKey: number }[]) {
  const keys = among.map(({ memberKey }) => memberKey);
  const pings = await pingsOf(sql, keys, moment.startsAt, moment.endsAt);
  const near = pings.filter((ping) => distance(ping, moment) <= MEETUP_RADIUS_M);
  return new Set(near.map(({ memberKey }) => memberKey));
}

/** Only the member learns of their meetup: a host who saw it could move the pin to track them. */
export async function recordMeetups(roster: Roster) {
  const { sql, now } = roster.change;
  const awaited = roster.all('accepted').filter(({ metAt }) => metAt === null);
  const seen = await seenAt(sql, roster.moment, awaited);
  for (const row of awaited) {
    if (seen.has(row.memberKey)) await roster.write({ ...row, metAt: now });
  }
}

/** Looks at each Moment from its start until no late ping can arrive. */
export const meetupsJob: Job = {
  name: 'moment-meetups',
  everyMs: 5 * MINUTE,
  async run(ctx) {
    const awaited = await ctx.db.read
      .selectFrom('moments')
      .innerJoin('participations', 'momentKey', 'key')
      .select(['key', 'lat', 'lng', 'startsAt', 'endsAt', 'memberKey'])
      .where('step', 'in', ['end', 'prompt', 'lastPings'])
      .where('state', '=', 'accepted')
      .where('metAt', 'is', null)
      .execute();
    for (const [key, rows] of Map.groupBy(awaited, (row) => row.key)) {
      await nextTurn();
      if ((await seenAt(ctx.db.read, rows[0]!, rows)).size === 0) continue;
      await transact(ctx, async (change) => {
        const roster = await Roster.lock(change, { key });
        await recordMeetups(roster);
        await roster.settle();
      });
    }
  },
};
