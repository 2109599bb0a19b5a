import type { Generated } from 'kysely';
import type { Kind, Topic } from '#core/notifications/kinds.ts';

/** What happened, as keys. No text is stored: it is written for each reader, through the gate. */
export interface Subject {
  kind: Kind;
  actorKey: number | null;
  momentKey: number | null;
  threadKey: number | null;
  messageKey: number | null;
  /** A `Detail`, as JSON. */
  detail: string | null;
  createdAt: number;
}

interface Retried {
  key: Generated<number>;
  createdAt: number;
  dueAt: number;
}

export interface NotificationsTables {
  /** The outbox that actions write: one row however many readers, whose keys are a JSON array. */
  notices: Subject & { key: Generated<number>; readers: string };
  /** The inbox. A thread has one row for each reader, about its latest message. */
  notifications: Subject & { key: Generated<number>; id: string; memberKey: number; read: 0 | 1 };
  pushQueue: Subject & Retried & { memberKey: number; tokenKey: number };
  mailQueue: Retried & { memberKey: number | null; to: string; subject: string; text: string };
  pushTokens: {
    key: Generated<number>;
    token: string;
    platform: string;
    memberKey: number;
    sessionKey: number;
  };
  pushTickets: { ticket: string; tokenKey: number; createdAt: number };
  mutedTopics: { memberKey: number; topic: Topic };
}
