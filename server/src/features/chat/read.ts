import { reachable } from '#server/access/reachable.ts';
import type { Viewer } from '#server/access/viewer.ts';
import type { Context } from '#server/context.ts';
import { prepared, type Slots } from '#server/db/prepared.ts';
import { transact } from '#server/events/change.ts';
import { requireThread } from './membership.ts';

interface Reading {
  threadKey: number;
  reader: number;
  from: number;
  upTo: number;
}

const moveMark = prepared((sql, $: Slots<Reading>) =>
  sql
    .updateTable('threadMembers')
    .set({ readUpTo: $('upTo') })
    .where('threadKey', '=', $('threadKey'))
    .where('memberKey', '=', $('reader'))
    .where('readUpTo', '<', $('upTo')),
);

const selectSenders = prepared((sql, $: Slots<Reading>) =>
  sql
    .selectFrom('threadMembers')
    .select('memberKey')
    .where('threadKey', '=', $('threadKey'))
    .where('memberKey', '!=', $('reader'))
    .where('memberKey', 'in', (read) =>
      read
        .selectFrom('messages')
        .select('senderKey')
        .where('messages.threadKey', '=', $('threadKey'))
        .where('sentAt', '>', $('from'))
        .where('sentAt', '<=', $('upTo')),
    )
    .where(reachable($('reader'), 'threadMembers.memberKey')),
);

/** The mark only moves forward, and never past the last message. Those who were read are told. */
export const markRead = (ctx: Context, { key: reader }: Viewer, id: string, sentAt: number) =>
  transact(ctx, async (change) => {
    const thread = await requireThread(change.sql, reader, id);
    const upTo = Math.min(sentAt, thread.lastSentAt);
    if (upTo <= thread.readUpTo) return;
    const reading = { threadKey: thread.key, reader, from: thread.readUpTo, upTo };
    await moveMark(change.sql, reading);

    const parted = thread.momentKey === null && thread.closesAt !== null;
    const senders = parted ? [] : await selectSenders(change.sql, reading);
    change.hint([reader, ...senders.map(({ memberKey }) => memberKey)], 'thread', id);
  });
