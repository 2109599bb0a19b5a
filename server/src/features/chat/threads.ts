import { randomUUID } from 'node:crypto';
import type { Sql } from '#server/db/database.ts';
import type { Change } from '#server/events/change.ts';

interface ThreadRef {
  key: number;
  id: string;
}

const pair = (a: number, b: number) => ({ memberA: Math.min(a, b), memberB: Math.max(a, b) });

async function addMembers(change: Change, thread: ThreadRef, memberKeys: number[]) {
  const seat = { threadKey: thread.key, readUpTo: 0, activeAt: change.now };
  await change.sql
    .insertInto('threadMembers')
    .values(memberKeys.map((memberKey) => ({ ...seat, memberKey })))
    .onConflict((conflict) => conflict.doNothing())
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
  await addMembers(change, thread, [a, b]);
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
  await addMembers(change, await momentThread(change, momentKey), [memberKey]);
}

/** The member's unread count and subscriptions go too. Their messages stay. */
export async function leaveMomentThread(change: Change, momentKey: number, memberKey: number) {
  const thread = await momentThread(change, momentKey);
  const { numDeletedRows } = await change.sql
    .deleteFrom('threadMembers')
    .where((where) => where.and({ threadKey: thread.key, memberKey }))
    .executeTakeFirst();
  if (!numDeletedRows) return;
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
