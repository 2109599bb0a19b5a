import { sql as raw, type Expression, type SqlBool } from 'kysely';
import { sharedSpells } from '#server/access/acquaintances.ts';
import { reachable } from '#server/access/reachable.ts';
import type { Sql } from '#server/db/database.ts';

/**
 * Whether a member of `threads` may see a row of `messages`. A direct thread keeps all of its
 * messages when it closes; in a Moment's, a hidden member's messages are hidden with them.
 */
export const visibleTo = (reader: Expression<number>) => raw<SqlBool>`(case
  when threads."momentKey" is null then true
  when messages."senderKey" is not null then ${reachable(reader, 'messages.senderKey')}
  else not exists (
    select 1 from "hiddenMessages" hidden
    where hidden."messageKey" = messages.key and hidden."memberKey" = ${reader}
  )
end)`;

/**
 * The id of a message's `sender`. One who left a Moment before the reader came goes by the message's
 * own id, since theirs could be matched with a crossing.
 */
export function senderIdFor(sql: Sql, reader: Expression<number>, messageId: string) {
  const met = sharedSpells(sql, reader)
    .select('own.key')
    .where(raw<SqlBool>`own."threadKey" = threads.key and theirs."memberKey" = sender.key`);
  return raw<string | null>`(case
    when threads."momentKey" is null or sender.key is null or exists (
      select 1 from "threadMembers" seat
      where seat."threadKey" = threads.key and seat."memberKey" = sender.key
    ) then sender.id
    when exists ${met} then sender.id
    else ${raw.ref(messageId)}
  end)`.as('senderId');
}
