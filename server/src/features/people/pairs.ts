import type { Sql } from '#server/db/database.ts';
import type { Change } from '#server/events/change.ts';
import { lockMember } from '#server/features/profile/members.ts';

/** Makes all actions between two members take turns. Gives the two in the order asked. */
export async function lockPair(change: Change, a: number, b: number) {
  const lower = await lockMember(change, Math.min(a, b));
  const higher = await lockMember(change, Math.max(a, b));
  return a < b ? ([lower, higher] as const) : ([higher, lower] as const);
}

export async function requestsBetween(sql: Sql, viewerKey: number, otherKey: number) {
  const requests = await sql
    .selectFrom('unlockRequests')
    .selectAll()
    .where('fromKey', 'in', [viewerKey, otherKey])
    .where('toKey', 'in', [viewerKey, otherKey])
    .execute();
  return {
    mine: requests.find(({ fromKey }) => fromKey === viewerKey),
    theirs: requests.find(({ fromKey }) => fromKey === otherKey),
  };
}
