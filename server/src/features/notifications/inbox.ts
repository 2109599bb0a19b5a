import { sql as raw } from 'kysely';
import type { Notification } from '#core/notifications/contract.ts';
import { toInstant } from '#core/time.ts';
import type { Viewer } from '#server/access/viewer.ts';
import type { Context } from '#server/context.ts';
import type { Sql } from '#server/db/database.ts';
import { transact } from '#server/events/change.ts';
import { openCursor, PAGE_ROWS, toPage } from '#server/http/paging.ts';
import { selectFacts, stands, wasReadInChat, type Facts } from './facts.ts';
import { writerFor } from './render.ts';

const selectInbox = (sql: Sql, memberKey: number) =>
  selectFacts(sql, 'notifications')
    .select(raw<0 | 1>`n.read`.as('read'))
    .where('n.memberKey', '=', memberKey)
    .where(stands)
    .orderBy('n.createdAt', 'desc')
    .orderBy('n.key', 'desc')
    .select(raw<string>`n.id`.as('id'));

async function shape(
  ctx: Context,
  viewer: Viewer,
  rows: (Facts & { id: string; read: 0 | 1 })[],
): Promise<Notification[]> {
  const write = await writerFor(ctx, viewer, rows);
  return rows.map((row) => ({
    ...write(row),
    id: row.id,
    createdAt: toInstant(row.createdAt),
    read: row.read === 1 || wasReadInChat(row),
  }));
}

/** By member. Messages are left out, since the chats count their own. */
export async function unreadCounts(sql: Sql, memberKeys: number[]) {
  const rows = await sql
    .selectFrom('notifications as n')
    .select(({ fn }) => ['n.memberKey', fn.countAll<number>().as('unread')])
    .where('n.memberKey', 'in', memberKeys)
    .where('n.threadKey', 'is', null)
    .where('n.read', '=', 0)
    .where(stands)
    .groupBy('n.memberKey')
    .execute();
  return new Map(rows.map(({ memberKey, unread }) => [memberKey, unread]));
}

export async function readInbox(ctx: Context, viewer: Viewer, cursor?: string) {
  const after = openCursor(ctx, cursor, 'createdAt', 'key');
  const found = await selectInbox(ctx.db.read, viewer.key)
    .$if(after !== undefined, (inbox) =>
      inbox.where(raw<boolean>`(n."createdAt", n.key) < (${after?.createdAt}, ${after?.key})`),
    )
    .limit(PAGE_ROWS)
    .execute();
  const { rows, next } = toPage(ctx, found, ({ createdAt, key }) => [createdAt, key]);
  const unread = (await unreadCounts(ctx.db.read, [viewer.key])).get(viewer.key) ?? 0;
  return { items: await shape(ctx, viewer, rows), next, unread };
}

/** Without the notifications of messages, whose words are other members'. */
export const exportInbox = async (ctx: Context, viewer: Viewer) =>
  shape(
    ctx,
    viewer,
    await selectInbox(ctx.db.read, viewer.key).where('kind', '!=', 'message').execute(),
  );

export const markRead = (ctx: Context, viewer: Viewer, ids?: string[]) =>
  transact(ctx, async ({ sql, hint }) => {
    const unread = sql
      .updateTable('notifications')
      .set({ read: 1 })
      .where('memberKey', '=', viewer.key)
      .where('read', '=', 0);
    await (ids ? unread.where('id', 'in', ids) : unread).execute();
    hint([viewer.key], 'notification');
  });
