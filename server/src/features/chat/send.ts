import { sql as raw } from 'kysely';
import type { Draft, Message } from '#core/chat/contract.ts';
import { hasClosed } from '#core/chat/rules.ts';
import { refusal } from '#core/contract/errors.ts';
import { reachable } from '#server/access/reachable.ts';
import type { Viewer } from '#server/access/viewer.ts';
import type { Sql } from '#server/db/database.ts';
import { prepared, type Slots } from '#server/db/prepared.ts';
import { spend } from '#server/db/rate-limits.ts';
import type { Change } from '#server/events/change.ts';
import { sideBySide, transactTogether } from '#server/events/shared-change.ts';
import { notify } from '#server/features/notifications/notify.ts';
import { messageRows, toMessage, type MessageRow } from './messages.ts';

/** Locks the thread, so that its messages commit in the order of their `sentAt`. */
const takeSentAt = prepared((sql, $: Slots<{ threadId: string; senderKey: number; now: number }>) =>
  sql
    .updateTable('threads')
    .set({
      lastSentAt: raw`case when "lastSentAt" < ${$('now')} then ${$('now')} else "lastSentAt" + 1 end`,
    })
    .where('id', '=', $('threadId'))
    .where(
      raw<boolean>`exists (
        select 1 from "threadMembers"
        where "threadKey" = threads.key and "memberKey" = ${$('senderKey')}
      )`,
    )
    .returning(['key as threadKey', 'momentKey', 'closesAt', 'lastSentAt as sentAt']),
);

interface NewMessage extends MessageRow {
  threadKey: number;
  senderKey: number;
}

const insertMessage = prepared((sql, $: Slots<NewMessage>) =>
  sql
    .insertInto('messages')
    .values({
      id: $('id'),
      threadKey: $('threadKey'),
      senderKey: $('senderKey'),
      body: $('body'),
      preset: $('preset'),
      sentAt: $('sentAt'),
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('key as messageKey'),
);

/** Raises the thread in the lists of those who can see the message, the sender included. */
const raiseThread = prepared((sql, $: Slots<NewMessage>) =>
  sql
    .updateTable('threadMembers')
    .set({ activeAt: $('sentAt') })
    .where('threadKey', '=', $('threadKey'))
    .where(reachable($('senderKey'), 'threadMembers.memberKey'))
    .returning('memberKey'),
);

async function sentBefore(sql: Sql, { id, threadKey, senderKey }: NewMessage) {
  const row = await messageRows(sql)
    .where((where) => where.and({ 'messages.id': id, threadKey, senderKey }))
    .executeTakeFirstOrThrow(() => refusal('message_id_taken'));
  return toMessage(row);
}

type Sending = Draft & Pick<Message, 'id' | 'threadId'> & { sender: Viewer };

/** A message sent again gets its first answer, even if the thread has closed since. */
async function send(change: Change, sending: Sending) {
  const { sql, now } = change;
  const { id, threadId, body, preset = null } = sending;
  const { key: senderKey, id: senderId } = sending.sender;
  const [thread] = await takeSentAt(sql, { threadId, senderKey, now });
  if (!thread) throw refusal('not_found');

  const { threadKey, momentKey, sentAt } = thread;
  const message = { id, threadId, threadKey, senderId, senderKey, body, preset, sentAt };
  const [stored] = await insertMessage(sql, message);
  if (!stored) return sentBefore(sql, message);

  const readers = (await raiseThread(sql, message)).map(({ memberKey }) => memberKey);
  const to = readers.filter((key) => key !== senderKey);
  const partnerGone = momentKey === null && to.length === 0;
  if (partnerGone || hasClosed(thread.closesAt, now)) throw refusal('thread_closed');
  await spend(change, 'messages', senderKey);

  change.emit({ type: 'message', threadKey });
  change.hint(readers, 'thread', threadId);
  await notify(change, {
    to,
    kind: 'message',
    actorKey: senderKey,
    momentKey,
    threadKey,
    ...stored,
  });
  return toMessage(message);
}

export const sendMessage = transactTogether((change, sendings: Sending[]) => {
  // Every transaction locks its threads in the same order, or two could wait for each other.
  const inOrder = sendings.toSorted((a, b) => a.threadId.localeCompare(b.threadId));
  const sent = new Map(inOrder.map((sending) => [sending, send(change, sending)]));
  return sideBySide(sendings.map((sending) => sent.get(sending)!));
});
