import type { Kind } from '#core/notifications/kinds.ts';

export interface Push {
  /** An Expo token, or a browser's PushSubscription as JSON. */
  to: string;
  title: string;
  body: string;
  data: { kind: Kind; id: string };
  /** The number on the app's icon. */
  badge: number;
  /** How long the push service may hold it for a device that is off. */
  ttlSeconds: number;
}

export type Delivery =
  /** The service took it. With a `ticket`, it may still find that the token is dead. */
  | { status: 'sent'; ticket?: string }
  /** The token will never work again. */
  | { status: 'invalid' }
  /** `cause` is logged, so it holds no token and no text. */
  | { status: 'retry' | 'failed'; cause: string };

export interface PushSender {
  /** One delivery for each push, in order. */
  send(pushes: Push[]): Promise<Delivery[]>;
  /** Those of the tickets whose receipts say that the token is dead. */
  invalidTickets?(tickets: string[]): Promise<string[]>;
  /** The public VAPID key, where browsers can be reached. */
  webPushKey?: string;
}
