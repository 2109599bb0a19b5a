import { sql as raw } from 'kysely';
import type { chatRoutes, Message } from '#core/chat/contract.ts';
import { MESSAGES_PER_PAGE, type Preset } from '#core/chat/rules.ts';
import { refusal } from '#core/contract/errors.ts';
import { toInstant } from '#core/time.ts';
import type { Viewer } from '#server/access/viewer.ts';
import type { Context } from '#server/context.ts';
import type { Sql } from '#server/db/database.ts';
import { prepared, type Slots } from '#server/db/prepared.ts';
import type { Call } from '#server/http/handler.ts';
import { requireThread } from './membership.ts';
import { visibleTo } from './visible.ts';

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

export const messageRows = (sql: Sql) =>
  sql
    .selectFrom('messages')
    .innerJoin('threads', 'threads.key', 'messages.threadKey')
    .leftJoin('members as sender', 'sender.key', 'messages.senderKey')
    .select(['messages.id', 'threads.id as threadId', 'sender.id as senderId'])
    .select(['body', 'preset', 'sentAt']);

interface Span {
  viewer: number;
  threadKey: number;
  after: number;
  before: number;
}

const pageIn = (order: 'asc' | 'desc') =>
  prepared((sql, $: Slots<Span>) =>
    messageRows(sql)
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

/** For a report or a block, so also a message whose sender has since blocked the viewer. */
export const messageEvidence = (ctx: Context, viewer: Viewer, messageId: string) =>
  messageRows(ctx.db.read)
    .innerJoin('threadMembers as mine', 'mine.threadKey', 'threads.key')
    .clearSelect()
    .select(['senderKey', 'body', 'sentAt'])
    .where('messages.id', '=', messageId)
    .where('mine.memberKey', '=', viewer.key)
    .where('senderKey', '!=', viewer.key)
    .$narrowType<{ senderKey: number }>()
    .executeTakeFirstOrThrow(() => refusal('not_found'));
