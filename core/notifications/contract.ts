import { z } from 'zod';
import { id, instant, list, paged } from '../contract/fields.ts';
import type { RouteTable } from '../contract/route.ts';
import { LIMITS } from '../limits.ts';
import { KIND_NAMES, TOPICS } from './kinds.ts';

const notification = z.object({
  id,
  title: z.string(),
  body: z.string(),
  /** As in a push. `id` is a person's, a Moment's or a thread's, or empty when that is gone. */
  data: z.object({ kind: z.enum(KIND_NAMES), id: z.string() }),
  /** The member whom it names, as the reader may see them. Blurred only if `data.id` is theirs. */
  photoUrl: z.string().optional(),
  createdAt: instant,
  read: z.boolean(),
});
export type Notification = z.infer<typeof notification>;

const settings = z.object({
  /** Topics that raise no push and no banner. They still reach the inbox. */
  muted: z.array(z.enum(TOPICS)),
  /** The VAPID key that a browser subscribes with. Null where the server sends no Web Push. */
  webPushKey: z.string().nullable(),
});

const printable = (most: number) =>
  z
    .string()
    .min(1, 'required')
    .max(most)
    .regex(/^[ -~]*$/, 'invalid');

export const notificationsRoutes = {
  'GET /notifications': {
    summary: 'The inbox of the last 30 days, newest first. `unread` is the number on the app icon',
    access: 'member',
    query: paged,
    response: list(notification).extend({ unread: z.number() }),
  },
  'PUT /notifications/read': {
    summary: 'Mark these notifications as read, or all of them',
    access: 'member',
    body: z.object({ ids: z.array(id).min(1).max(LIMITS.pageSize).optional() }),
  },
  'GET /me/notification-settings': {
    summary: 'Which topics are switched off',
    access: 'signedIn',
    response: settings,
  },
  'PUT /me/notification-settings': {
    summary: 'Switch one topic on or off',
    access: 'signedIn',
    body: z.object({ topic: z.enum(TOPICS), on: z.boolean() }),
    response: settings,
  },
  'PUT /me/push-token': {
    summary:
      "Push to this device while this sign-in lasts. The token is Expo's, or a browser's PushSubscription as JSON",
    access: 'signedIn',
    body: z.object({ token: printable(2048), platform: printable(20) }),
  },
  'DELETE /me/push-token': { summary: 'Stop pushing to this device', access: 'signedIn' },
} satisfies RouteTable;
