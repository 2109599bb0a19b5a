import type { chatRoutes } from '#core/chat/contract.ts';
import type { Handlers } from '#server/http/handler.ts';
import { listMessages } from './messages.ts';
import { getThread, listThreads } from './queries.ts';
import { markRead } from './read.ts';
import { sendMessage } from './send.ts';
import { unreadTotals } from './unread.ts';

export const handlers: Handlers<typeof chatRoutes> = {
  'GET /threads': (ctx, { viewer, query }) => listThreads(ctx, viewer, query.cursor),

  'GET /threads/unread': async (ctx, { viewer }) => {
    const totals = await unreadTotals(ctx.db.read, [viewer.key]);
    return { unread: totals.get(viewer.key) ?? 0 };
  },

  'GET /threads/:id': (ctx, { viewer, params }) => getThread(ctx, viewer, params.id),

  'GET /threads/:id/messages': (ctx, { viewer, params, query }) =>
    listMessages(ctx, viewer, params.id, query),

  'PUT /threads/:id/messages/:messageId': (ctx, { viewer, params, body }) =>
    sendMessage(ctx, { ...body, sender: viewer, id: params.messageId, threadId: params.id }),

  'PUT /threads/:id/read': (ctx, { viewer, params, body }) =>
    markRead(ctx, viewer, params.id, Date.parse(body.upTo)),
};
