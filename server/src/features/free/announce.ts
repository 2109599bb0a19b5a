import { FREE } from '#core/free/rules.ts';
import { distance, type Point } from '#core/geo.ts';
import { snap } from '#core/presence/grid.ts';
import { PING_RULES } from '#core/presence/pings.ts';
import type { Change } from '#server/events/change.ts';
import { notify } from '#server/features/notifications/notify.ts';
import { pingsOf } from '#server/features/presence/tracks.ts';
import { freeAround, ownFree } from './around.ts';

async function listeningFriends({ sql, now }: Change, memberKey: number, dot: Point) {
  const friends = await sql
    .selectFrom('connections')
    .innerJoin('friendAlerts', 'friendAlerts.memberKey', 'otherKey')
    .select('otherKey')
    .where('connections.memberKey', '=', memberKey)
    .execute();
  const keys = friends.map(({ otherKey }) => otherKey);
  const pings = await pingsOf(sql, keys, now - FREE.friendSeenMs, now + PING_RULES.maxAheadMs);
  const latest = new Map(pings.map((ping) => [ping.memberKey, ping]));
  return [...latest].flatMap(([key, ping]) =>
    distance(snap(ping), dot) <= FREE.radiusM ? key : [],
  );
}

/** Tells those nearby that a member is free. It does nothing until the member shows a dot. */
export async function announceFree(change: Change, memberKey: number) {
  const { sql, now } = change;
  const own = await ownFree(sql, memberKey, now);
  if (!own?.dot) return;
  const quiet = own.friendsToldAt !== null && now < own.friendsToldAt + FREE.friendsQuietMs;
  const to = quiet ? [] : await listeningFriends(change, memberKey, own.dot);
  const { numUpdatedRows: first } = await sql
    .updateTable('freeMembers')
    .set({ announced: 1, ...(to.length > 0 && { friendsToldAt: now }) })
    .where((eb) => eb.and({ memberKey, announced: 0 }))
    .executeTakeFirst();
  if (!first) return;
  await notify(change, {
    to,
    kind: 'friend_free',
    actorKey: memberKey,
    detail: { activity: own.activity },
  });
  const around = await freeAround(sql, memberKey, own.dot, now);
  change.hint([memberKey, ...around.map(({ key }) => key)], 'free');
}
