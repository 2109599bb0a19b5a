import { sql as raw } from 'kysely';
import type { Sql } from '#server/db/database.ts';
import { prepared, type Slots } from '#server/db/prepared.ts';
import { memberThreads } from './membership.ts';
import { visibleTo } from './visible.ts';

/** For a row of `memberThreads`. */
export const unreadCount = raw<number>`(
  select count(*) from messages
  where messages."threadKey" = mine."threadKey" and messages."sentAt" > mine."readUpTo"
    and messages."senderKey" is distinct from mine."memberKey"
    and ${visibleTo(raw.ref('mine.memberKey'))}
)`;

const selectTotals = prepared((sql, $: Slots<{ memberKeys: number[] }>) =>
  memberThreads(sql)
    .select(['mine.memberKey', raw<number>`sum(${unreadCount})`.as('unread')])
    .where($.includes('memberKeys', 'mine.memberKey'))
    .whereRef('threads.lastSentAt', '>', 'mine.readUpTo')
    .groupBy('mine.memberKey'),
);

/** Unread messages over all threads, by member. One with none may be absent. */
export async function unreadTotals(sql: Sql, memberKeys: number[]) {
  const rows = await selectTotals(sql, { memberKeys });
  return new Map(rows.map(({ memberKey, unread }) => [memberKey, unread]));
}
