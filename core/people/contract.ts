import { z } from 'zod';
import { byId, day, id, list, paged } from '../contract/fields.ts';
import type { ErrorTable, RouteTable } from '../contract/route.ts';
import { ACTIVITIES } from '../moments/activities.ts';
import { about } from '../profile/contract.ts';

/** Another member as the viewer may see them. Optional fields are there only once revealed. */
export const person = about.partial().extend({
  id,
  tier: z.literal([0, 1, 3, 5]),
  /** How many times the two have crossed. */
  crossings: z.number(),
  connected: z.boolean(),
  initial: z.string(),
  ageBand: z.string(),
  age: z.number().optional(),
  photos: z.array(z.object({ url: z.string(), blurred: z.boolean() })),
});
export type Person = z.infer<typeof person>;

const personDetail = person.extend({
  /** `waiting`: the viewer's last request ran out, and they may not ask again yet. */
  unlock: z.enum(['none', 'sent', 'received', 'waiting']),
  /** With `received`: the request to accept or decline. */
  requestId: id.optional(),
  /** With `waiting`: the day from which the viewer may ask again. */
  askAgainOn: day.optional(),
  /** For a Connection: the direct thread. */
  threadId: id.optional(),
});
export type PersonDetail = z.infer<typeof personDetail>;

const blocked = z.object({
  /** The block's own id. A block made through a Moment must not give the member's. */
  id,
  /** The name or initial that the blocker knew at the time. */
  label: z.string(),
  day,
  /** Coming Moments that both had joined before the block. */
  sharedMoments: z.array(z.object({ id, title: z.string() })),
});
export type Blocked = z.infer<typeof blocked>;

/** Someone the member has shared a chat with, whether or not the two can still see each other. */
const acquaintance = z.object({
  /** Good only for a report or a block. For a direct chat, it is the thread's id. */
  id,
  /** Their first name while the member may see it, and otherwise their initial. */
  name: z.string(),
  photoUrl: z.string().optional(),
  day,
  /** Absent for a direct chat. It has its title while the member may see the Moment. */
  moment: z.object({ id, activity: z.enum(ACTIVITIES), title: z.string().optional() }).optional(),
});
export type Acquaintance = z.infer<typeof acquaintance>;

const blocking = { access: 'member', params: byId, response: blocked } as const;

export const peopleRoutes = {
  'GET /people/:id': {
    summary: 'A member, as far as the viewer may see them',
    access: 'member',
    params: byId,
    response: personDetail,
  },
  'POST /people/:id/unlock': {
    summary: 'Ask to unlock. If they have asked too, the two are connected',
    access: 'member',
    params: byId,
    response: z.object({ state: z.enum(['pending', 'accepted']) }),
  },
  'DELETE /people/:id/unlock': { summary: 'Withdraw a request', access: 'member', params: byId },
  'GET /connections': {
    summary: "The member's Connections, newest first",
    access: 'member',
    query: paged,
    response: list(person),
  },
  'DELETE /people/:id/connection': {
    summary: 'Remove a Connection without blocking',
    access: 'member',
    params: byId,
  },
  'GET /acquaintances': {
    summary:
      'Whom the member has shared each chat with, newest chat first, to report or block them',
    access: 'member',
    query: paged.extend({ momentId: id.optional() }),
    response: list(acquaintance),
  },
  'PUT /acquaintances/:id/block': { summary: 'Block an acquaintance', ...blocking },
  'PUT /people/:id/block': { summary: 'Block a member, silently and both ways', ...blocking },
  'PUT /moments/:id/block': { summary: "Block a Moment's host", ...blocking },
  'PUT /messages/:id/block': {
    summary: "Block a message's sender, even one who is out of sight",
    ...blocking,
  },
  'DELETE /people/:id/block': { summary: 'Unblock a member', access: 'member', params: byId },
  'GET /blocks': {
    summary: 'The blocked list',
    access: 'member',
    query: paged,
    response: list(blocked),
  },
  'DELETE /blocks/:id': { summary: 'Undo a block from the list', access: 'member', params: byId },
} satisfies RouteTable;

export const peopleErrors = {
  no_crossing: [403, 'You can send a request once you have crossed paths.'],
  invisible_sender: [409, 'Nobody can see a request from you while you are Invisible.'],
  unlock_too_soon: [409, 'You asked this person not long ago. You can ask again later.'],
} satisfies ErrorTable;
