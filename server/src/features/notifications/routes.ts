import type { notificationsRoutes } from '#core/notifications/contract.ts';
import type { Handlers } from '#server/http/handler.ts';
import { forgetToken, registerToken } from './devices.ts';
import { markRead, readInbox } from './inbox.ts';
import { notificationSettings, switchTopic } from './topics.ts';

export const handlers: Handlers<typeof notificationsRoutes> = {
  'GET /notifications': (ctx, { viewer, query }) => readInbox(ctx, viewer, query.cursor),
  'PUT /notifications/read': (ctx, { viewer, body }) => markRead(ctx, viewer, body.ids),
  'GET /me/notification-settings': (ctx, { viewer }) => notificationSettings(ctx, viewer),
  'PUT /me/notification-settings': async (ctx, { viewer, body }) => {
    await switchTopic(ctx, viewer, body.topic, body.on);
    return notificationSettings(ctx, viewer);
  },
  'PUT /me/push-token': (ctx, { viewer, body }) => registerToken(ctx, viewer, body),
  'DELETE /me/push-token': (ctx, { viewer }) => forgetToken(ctx, viewer),
};
