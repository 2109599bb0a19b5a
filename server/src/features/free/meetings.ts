import type { FreeMember } from '#core/free/contract.ts';
import type { Sql } from '#server/db/database.ts';

/** A member's "Meet now" Moments that are not over, by the key of the other member. */
export async function meetingsOf(sql: Sql, viewerKey: number, now: number) {
  const rows = await sql
    .selectFrom('participations as mine')
    .innerJoin('moments', 'moments.key', 'mine.momentKey')
    .innerJoin('participations as theirs', 'theirs.momentKey', 'moments.key')
    .select([
      'moments.id as momentId',
      'theirs.memberKey',
      'mine.state as mine',
      'theirs.state as theirs',
    ])
    .where('mine.memberKey', '=', viewerKey)
    .where('mine.state', 'in', ['invited', 'accepted'])
    .where('theirs.memberKey', '!=', viewerKey)
    // To its sender, a declined one is still sent.
    .where('theirs.state', 'in', ['invited', 'declined', 'accepted'])
    .where('meetNow', '=', 1)
    .where('endsAt', '>', now)
    .where('cancelledAt', 'is', null)
    .orderBy('moments.key')
    .execute();
  return new Map<number, FreeMember['meeting']>(
    rows.map(({ momentId, memberKey, mine, theirs }) => {
      const answer = theirs === 'accepted' ? 'accepted' : 'sent';
      return [memberKey, { momentId, state: mine === 'invited' ? 'received' : answer }];
    }),
  );
}
