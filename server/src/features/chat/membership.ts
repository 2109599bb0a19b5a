import { refusal } from '#core/contract/errors.ts';
import type { Sql } from '#server/db/database.ts';
import { prepared, type Slots } from '#server/db/prepared.ts';

/** Each thread beside a member's own row in it. */
export const memberThreads = (sql: Sql) =>
  sql.selectFrom('threadMembers as mine').innerJoin('threads', 'threads.key', 'mine.threadKey');

const selectThread = prepared((sql, $: Slots<{ memberKey: number; id: string }>) =>
  memberThreads(sql)
    .select(['threads.key', 'momentKey', 'closesAt', 'lastSentAt', 'readUpTo'])
    .where('threads.id', '=', $('id'))
    .where('mine.memberKey', '=', $('memberKey')),
);

/** The thread with this id, if the member is in it. */
export async function findThread(sql: Sql, memberKey: number, id: string) {
  const [thread] = await selectThread(sql, { memberKey, id });
  return thread;
}

export async function requireThread(sql: Sql, memberKey: number, id: string) {
  const thread = await findThread(sql, memberKey, id);
  if (!thread) throw refusal('not_found');
  return thread;
}
