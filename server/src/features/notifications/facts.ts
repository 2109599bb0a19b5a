import { sql as raw, type InferResult } from 'kysely';
import { reachable } from '#server/access/reachable.ts';
import type { Sql } from '#server/db/database.ts';
import { momentVisibleTo } from '#server/features/moments/visible.ts';

/** Whether row `n` still exists for its reader: not after a block, nor once they have left its chat. */
export const stands = raw<boolean>`(
  (n."actorKey" is null or ${reachable('n.memberKey', 'n.actorKey')})
  and (n."threadKey" is null or exists (
    select 1 from "threadMembers" seat
    where seat."threadKey" = n."threadKey" and seat."memberKey" = n."memberKey"
  ))
)`;

/** Notifications, as `n`, each beside what its reader may now see of its Moment and message. */
export const selectFacts = (sql: Sql, table: 'notifications' | 'pushQueue') =>
  sql
    .selectFrom(sql.dynamic.table(table).as('n'))
    .leftJoin('threads', 'threads.key', 'n.threadKey')
    .leftJoin('messages', 'messages.key', 'n.messageKey')
    .leftJoin('threadMembers as mine', (join) =>
      join.onRef('mine.threadKey', '=', 'n.threadKey').onRef('mine.memberKey', '=', 'n.memberKey'),
    )
    .leftJoin('moments', (join) =>
      join
        .on('moments.key', '=', (eb) => eb.fn.coalesce('n.momentKey', 'threads.momentKey'))
        .on(momentVisibleTo('n.memberKey', raw.ref('n.createdAt'))),
    )
    .select(['n.key', 'n.memberKey', 'n.kind', 'n.actorKey', 'n.detail', 'n.createdAt'])
    .select(['threads.id as threadId', 'mine.readUpTo'])
    .select(['messages.body', 'messages.preset', 'messages.sentAt'])
    .select(['moments.id as momentId', 'title', 'placeName', 'startsAt', 'timeZone']);

export type Facts = InferResult<ReturnType<typeof selectFacts>>[number];

export const wasReadInChat = ({ sentAt, readUpTo }: Facts) =>
  sentAt !== null && sentAt <= (readUpTo ?? 0);
