import { sql as raw } from 'kysely';
import { toInstant } from '#core/time.ts';
import { reachable } from '#server/access/reachable.ts';
import type { Viewer } from '#server/access/viewer.ts';
import type { Context } from '#server/context.ts';
import type { Change } from '#server/events/change.ts';
import { memberThreads } from './membership.ts';
import { messageRows, toMessage } from './messages.ts';
import { visibleTo } from './visible.ts';

async function spellsOf({ db }: Context, viewer: Viewer) {
  const spells = await db.read
    .selectFrom('threadSpells')
    .innerJoin('threads', 'threads.key', 'threadKey')
    .select(['threads.id as threadId', 'joinedAt', 'leftAt'])
    .where('memberKey', '=', viewer.key)
    .orderBy('threadSpells.key')
    .execute();
  return spells.map(({ threadId, joinedAt, leftAt }) => ({
    threadId,
    joinedAt: toInstant(joinedAt),
    leftAt: leftAt && toInstant(leftAt),
  }));
}

/** The member's chats and what they wrote. What others wrote to them is those members' data. */
export async function exportChats(ctx: Context, viewer: Viewer) {
  const rows = await messageRows(ctx.db.read)
    .where('senderKey', '=', viewer.key)
    .orderBy('sentAt')
    .execute();
  return { 'chats.json': await spellsOf(ctx, viewer), 'messages.json': rows.map(toMessage) };
}

function keepHidden({ sql }: Change, senderKey: number) {
  const hidden = memberThreads(sql)
    .innerJoin('messages', 'messages.threadKey', 'threads.key')
    .select(['messages.key', 'mine.memberKey'])
    .where('senderKey', '=', senderKey)
    .where((where) => where.not(visibleTo(raw.ref('mine.memberKey'))));
  return sql
    .insertInto('hiddenMessages')
    .columns(['messageKey', 'memberKey'])
    .expression(hidden)
    .execute();
}

/** The member's messages stay, with no sender, for as long as anyone is left to read them. */
export async function leaveThreads(change: Change, memberKey: number) {
  await keepHidden(change, memberKey);
  await change.sql
    .deleteFrom('threads')
    .where('key', 'in', (own) =>
      own.selectFrom('threadMembers').select('threadKey').where('memberKey', '=', memberKey),
    )
    .where('momentKey', 'is', null)
    .where((where) => where('memberA', 'is', null).or('memberB', 'is', null))
    .execute();

  const others = await memberThreads(change.sql)
    .innerJoin('threadMembers as other', 'other.threadKey', 'threads.key')
    .select('other.memberKey')
    .distinct()
    .where('mine.memberKey', '=', memberKey)
    .where(reachable(memberKey, 'other.memberKey'))
    .execute();
  const toTell = others.map((other) => other.memberKey);
  change.hint(toTell, 'thread');
}
