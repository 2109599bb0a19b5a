import { z } from 'zod';
import { byId, id, instant, lat, list, lng } from '../contract/fields.ts';
import type { ErrorTable, RouteTable } from '../contract/route.ts';
import { activity, moment, venue } from '../moments/contract.ts';
import { person } from '../people/contract.ts';
import { FREE } from './rules.ts';

const availability = z.object({ activity, until: instant });

const freeMember = availability.extend({
  person,
  /** The "Meet now" Moment that one of the two has sent the other. */
  meeting: z.object({ momentId: id, state: z.enum(['sent', 'received', 'accepted']) }).optional(),
});
export type FreeMember = z.infer<typeof freeMember>;

const freeNow = list(freeMember).extend({
  mine: availability.nullable(),
  /** The viewer shows a dot. Until then nobody sees them, so they see nobody. */
  located: z.boolean(),
});
export type FreeNow = z.infer<typeof freeNow>;

export const freeRoutes = {
  'PUT /me/free': {
    summary: 'Be free for an activity, and Open, for some minutes',
    access: 'member',
    body: z.object({ activity, minutes: z.int().min(FREE.minutes.min).max(FREE.minutes.max) }),
    response: freeNow,
  },
  'DELETE /me/free': {
    summary: 'Stop being free, and return to the earlier mode',
    access: 'member',
  },
  'GET /free': {
    summary: 'The nearest free members within 2 km. Empty unless the viewer is free too',
    access: 'member',
    response: freeNow,
  },
  'GET /free/:id/places': {
    summary: 'Public places between the viewer and a free member, the best first',
    access: 'member',
    params: byId,
    response: list(venue).extend({ halfway: z.object({ lat, lng }) }),
  },
  'POST /free/:id/meet': {
    summary: 'Invite a free member to meet shortly, at the best place between the two unless given',
    access: 'member',
    params: byId,
    body: z.object({ venue: venue.optional() }),
    response: moment,
  },
} satisfies RouteTable;

export const freeErrors = {
  not_free: [409, 'One of you is no longer free nearby.'],
  no_place_between: [409, 'No public place is known between you. Drop a pin.'],
} satisfies ErrorTable;
