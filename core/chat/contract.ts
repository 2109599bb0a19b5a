import { z } from 'zod';
import { byId, id, instant, list, paged, requiredText } from '../contract/fields.ts';
import type { ErrorTable, RouteTable } from '../contract/route.ts';
import { LIMITS } from '../limits.ts';
import { ACTIVITIES } from '../moments/activities.ts';
import { person } from '../people/contract.ts';
import { CLOSED_REASONS, PRESETS } from './rules.ts';

const draft = z.object({
  body: requiredText(LIMITS.text.message),
  preset: z.enum(PRESETS).optional(),
});
export type Draft = z.infer<typeof draft>;

const message = draft.extend({
  id,
  threadId: id,
  /**
   * `null` once the sender has deleted their account. A guest who left before the reader joined
   * goes by the message's own id.
   */
  senderId: id.nullable(),
  body: z.string(),
  /** Strictly increases within a thread. */
  sentAt: instant,
});
export type Message = z.infer<typeof message>;

const thread = z.object({
  id,
  kind: z.enum(['direct', 'moment']),
  unread: z.number(),
  closed: z.boolean(),
  closedReason: z.enum(CLOSED_REASONS).optional(),
  person: person.optional(),
  momentId: id.optional(),
  moment: z
    .object({
      title: z.string(),
      activity: z.enum(ACTIVITIES),
      placeName: z.string(),
      startsAt: instant,
      endsAt: instant,
      timeZone: z.string(),
    })
    .optional(),
  lastMessage: message.optional(),
});
export type Thread = z.infer<typeof thread>;

const threadDetail = thread.extend({
  /** The `sentAt` of the last message that the viewer has read. */
  readUpTo: instant.nullable(),
  /** The other members whom the viewer may see, and how far each has read. */
  others: z.array(z.object({ person, readUpTo: instant.nullable() })),
});
export type ThreadDetail = z.infer<typeof threadDetail>;

export const clientFrame = z.discriminatedUnion('type', [
  z.object({ type: z.literal('hello'), token: z.string().nullish() }),
  z.object({ type: z.literal(['subscribe', 'unsubscribe']), channel: z.string().max(100) }),
]);
export type ClientFrame = z.infer<typeof clientFrame>;

export const chatRoutes = {
  'GET /threads': {
    summary: "The member's direct and Moment threads, the most recently active first",
    access: 'member',
    query: paged,
    response: list(thread),
  },
  'GET /threads/unread': {
    summary: 'How many messages are unread, over all threads',
    access: 'member',
    response: z.object({ unread: z.number() }),
  },
  'GET /threads/:id': {
    summary: 'A thread, its members and how far each has read',
    access: 'member',
    params: byId,
    response: threadDetail,
  },
  'GET /threads/:id/messages': {
    summary: 'The messages between two `sentAt`s, both left out, oldest first unless asked',
    access: 'member',
    params: byId,
    query: z.object({
      after: instant.optional(),
      before: instant.optional(),
      order: z.enum(['asc', 'desc']).default('asc'),
      cursor: instant.optional(),
    }),
    response: list(message),
  },
  'PUT /threads/:id/messages/:messageId': {
    summary: 'Send a message. The client makes its id, so sending it again is harmless',
    access: 'member',
    params: z.object({ id, messageId: id }),
    body: draft,
    response: message,
  },
  'PUT /threads/:id/read': {
    summary: 'Mark the messages up to a `sentAt` as read',
    access: 'member',
    params: byId,
    body: z.object({ upTo: instant }),
  },
} satisfies RouteTable;

export const chatErrors = {
  thread_closed: [403, 'This chat is closed to new messages.'],
  message_id_taken: [409, 'Another message has this id.'],
} satisfies ErrorTable;
