import { randomUUID } from 'node:crypto';
import type { Sql } from '#server/db/database.ts';
import type { Change } from '#server/events/change.ts';

interface ThreadRef {
  key: number;
  id: string;
}

const pair = (a: number, b: number) => ({ memberA: Math.min(a, b), memberB: Math.max(a, b) });

async function addMembers(change: Change, thread: ThreadRef, memberKeys: number[], id: string) {
  const { sql, now } = change;
  const seats = memberKeys.map((memberKey) => ({ threadKey: thread.key, memberKey }));
  await sql
    .insertInto('threadMembers')
    .values(seats.map((seat) => ({ ...seat, readUpTo: 0, activeAt: now })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await sql
    .insertInto('threadSpells')
    .values(seats.map((seat) => ({ ...seat, id, joinedAt: now })))
    .execute();
  change.hint(memberKeys, 'thread', thread.id);
}

/** Two members who connect again get their old thread back. Resolves to its id. */
export async function openDirectThread(change: Change, a: number, b: number) {
  const thread = await change.sql
    .insertInto('threads')
    .values({ id: randomUUID(), ...pair(a, b), momentKey: null, closesAt: null, lastSentAt: 0 })
    .onConflict((conflict) =>
      conflict.columns(['memberA', 'memberB']).doUpdateSet({ closesAt: null }),
    )
    .returning(['key', 'id'])
    .executeTakeFirstOrThrow();
  await addMembers(change, thread, [a, b], thread.id);
  return thread.id;
}

/** Both keep the thread and its messages. Does nothing if they have none. */
export async function closeDirectThread(change: Change, a: number, b: number) {
  const thread = await change.sql
    .updateTable('threads')
    // Not `now`: a send that began earlier, or on a node whose clock is behind, would get in.
    .set({ closesAt: 0 })
    .where((where) => where.and(pair(a, b)))
    .where('closesAt', 'is', null)
    .returning('id')
    .executeTakeFirst();
  if (thread) change.hint([a, b], 'thread', thread.id);
}

export async function directThreadId(sql: Sql, a: number, b: number) {
  const thread = await sql
    .selectFrom('threads')
    .select('id')
    .where((where) => where.and(pair(a, b)))
    .executeTakeFirst();
  return thread?.id;
}

/** The thread starts with no members: the host joins it like any participant. */
export async function openMomentThread(change: Change, momentKey: number, closesAt: number) {
  await change.sql
    .insertInto('threads')
    .values({ id: randomUUID(), momentKey, memberA: null, memberB: null, closesAt, lastSentAt: 0 })
    .execute();
}

const momentThread = ({ sql }: Change, momentKey: number) =>
  sql
    .selectFrom('threads')
    .select(['key', 'id'])
    .where('momentKey', '=', momentKey)
    .executeTakeFirstOrThrow();

export async function joinMomentThread(change: Change, momentKey: number, memberKey: number) {
  await addMembers(change, await momentThread(change, momentKey), [memberKey], randomUUID());
}

/** Makes the member an acquaintance of those in the thread, without letting them in. */
export async function introduceToMomentThread(
  change: Change,
  momentKey: number,
  memberKey: number,
) {
  const { key: threadKey } = await momentThread(change, momentKey);
  await change.sql
    .insertInto('threadSpells')
    .values({ id: randomUUID(), threadKey, memberKey, joinedAt: change.now, leftAt: change.now })
    .execute();
}

/** The member's unread count and subscriptions go too. Their messages stay. */
export async function leaveMomentThread(change: Change, momentKey: number, memberKey: number) {
  const thread = await momentThread(change, momentKey);
  const seat = { threadKey: thread.key, memberKey };
  const { numDeletedRows } = await change.sql
    .deleteFrom('threadMembers')
    .where((where) => where.and(seat))
    .executeTakeFirst();
  if (!numDeletedRows) return;
  await change.sql
    .updateTable('threadSpells')
    .set({ leftAt: change.now })
    .where((where) => where.and(seat))
    .where('leftAt', 'is', null)
    .execute();
  change.emit({ type: 'access', members: [memberKey] });
  change.hint([memberKey], 'thread', thread.id);
}

/** For an edit, 48 hours after the new end; for a cancellation, now. */
export async function closeMomentThreadAt(change: Change, momentKey: number, closesAt: number) {
  await change.sql
    .updateTable('threads')
    .set({ closesAt })
    .where('momentKey', '=', momentKey)
    .execute();
}
