import { sql as raw, type Expression, type SqlBool } from 'kysely';
import { reachable } from '#server/access/reachable.ts';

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
