import { sql as raw, type Expression } from 'kysely';
import type { chatRoutes, Message } from '#core/chat/contract.ts';
import { MESSAGES_PER_PAGE, type Preset } from '#core/chat/rules.ts';
import { toInstant } from '#core/time.ts';
import type { Viewer } from '#server/access/viewer.ts';
import type { Context } from '#server/context.ts';
import type { Sql } from '#server/db/database.ts';
import { prepared, type Slots } from '#server/db/prepared.ts';
import type { Call } from '#server/http/handler.ts';
import { requireThread } from './membership.ts';
import { senderIdFor, visibleTo } from './visible.ts';

export interface MessageRow extends Omit<Message, 'preset' | 'sentAt'> {
  preset: Preset | null;
  sentAt: number;
}

export const toMessage = (row: MessageRow): Message => ({
  id: row.id,
  threadId: row.threadId,
  senderId: row.senderId,
  body: row.body,
  preset: row.preset ?? undefined,
  sentAt: toInstant(row.sentAt),
});

/** Name the `reader` of any message that may be older than their arrival. */
export const messageRows = (sql: Sql, reader?: Expression<number>) =>
  sql
    .selectFrom('messages')
    .innerJoin('threads', 'threads.key', 'messages.threadKey')
    .leftJoin('members as sender', 'sender.key', 'messages.senderKey')
    .select(['messages.id', 'threads.id as threadId', 'body', 'preset', 'sentAt'])
    .select(reader ? senderIdFor(sql, reader, 'messages.id') : 'sender.id as senderId');

interface Span {
  viewer: number;
  threadKey: number;
  after: number;
  before: number;
}

const pageIn = (order: 'asc' | 'desc') =>
  prepared((sql, $: Slots<Span>) =>
    messageRows(sql, $('viewer'))
      .where('messages.threadKey', '=', $('threadKey'))
      .where('sentAt', '>', $('after'))
      .where('sentAt', '<', $('before'))
      .where(visibleTo($('viewer')))
      .orderBy('sentAt', order)
      .limit(raw.lit(MESSAGES_PER_PAGE + 1)),
  );
const selectPage = { asc: pageIn('asc'), desc: pageIn('desc') };

type Query = Call<(typeof chatRoutes)['GET /threads/:id/messages']>['query'];

export async function listMessages(ctx: Context, viewer: Viewer, id: string, query: Query) {
  const thread = await requireThread(ctx.db.read, viewer.key, id);
  const { order, cursor } = query;
  const after = order === 'asc' ? (cursor ?? query.after) : query.after;
  const before = order === 'desc' ? (cursor ?? query.before) : query.before;
  const rows = await selectPage[order](ctx.db.read, {
    viewer: viewer.key,
    threadKey: thread.key,
    after: after ? Date.parse(after) : 0,
    before: before ? Date.parse(before) : Number.MAX_SAFE_INTEGER,
  });
  const items = rows.slice(0, MESSAGES_PER_PAGE).map(toMessage);
  const last = rows.length > items.length ? items.at(-1) : undefined;
  return { items, next: last?.sentAt ?? null };
}
