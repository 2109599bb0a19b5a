import { z } from 'zod';
import {
  byId,
  day,
  id,
  instant,
  lat,
  list,
  lng,
  paged,
  queryPoint,
  requiredText,
  text,
} from '../contract/fields.ts';
import type { ErrorTable, RouteTable } from '../contract/route.ts';
import { SPOKEN_LANGUAGES } from '../languages.ts';
import { LIMITS } from '../limits.ts';
import { person } from '../people/contract.ts';
import { ACTIVITIES } from './activities.ts';
import { ACCEPTANCES, AUDIENCES, MOST_WAITING, SPOTS, STANDINGS } from './capacity.ts';
import { MOMENT_STATES, PARTICIPATION_STATES } from './lifecycle.ts';

export const activity = z.enum(ACTIVITIES);
const language = z.enum(SPOKEN_LANGUAGES);

export const venue = z.object({ placeName: requiredText(LIMITS.text.placeName), lat, lng });
export type Venue = z.infer<typeof venue>;

const draft = venue.extend({
  activity,
  title: requiredText(LIMITS.text.title),
  description: text(LIMITS.text.description).optional(),
  startsAt: instant,
  endsAt: instant.optional(),
  spots: z.int().min(SPOTS.min).max(SPOTS.max),
  acceptance: z.enum(ACCEPTANCES),
  audience: z.enum(AUDIENCES),
  language: language.nullable().optional(),
});
export type MomentDraft = z.infer<typeof draft>;

const suggestion = draft.extend({ timeZone: z.string() });
export type Suggestion = z.infer<typeof suggestion>;

const hostGlimpse = z.strictObject({ firstName: z.string(), photoUrl: z.string() });
const guestGlimpse = z.strictObject({ initial: z.string() });

/** What a participant has told the others, by a tap. A ping never sets it. */
const said = z.enum(['coming', 'here']);
export type Said = z.infer<typeof said>;

export const moment = draft.extend({
  id,
  title: z.string(),
  /** Never in a list. If invite-only or at a dropped pin, only for those accepted or invited. */
  description: z.string().optional(),
  /** Empty once the host's account is deleted or a moderator has removed the Moment. */
  placeName: z.string(),
  /** The position is the grid cell of a dropped pin, until the viewer is accepted. */
  approximate: z.boolean(),
  endsAt: instant,
  timeZone: z.string(),
  language: language.nullable(),
  meetNow: z.boolean(),
  state: z.enum(MOMENT_STATES),
  spotsLeft: z.number(),
  /** A Person for those accepted or invited. `null`: deleted, or hidden from the viewer. */
  host: z.union([hostGlimpse, person.extend(hostGlimpse.shape)]).nullable(),
  /** Those accepted whom the viewer may see, the host first. Persons once the viewer is one. */
  participants: z.array(z.union([guestGlimpse, person.extend({ said: said.optional() })])),
  hosting: z.boolean(),
  myState: z.enum(PARTICIPATION_STATES).nullable(),
  myStanding: z.enum(STANDINGS).optional(),
  /** 1 for the next in line. */
  waitlistPosition: z.number().optional(),
  threadId: id.optional(),
  /** The viewer's meetup was detected, or they said "I'm here". */
  attended: z.boolean().optional(),
  /** A question that the viewer has yet to answer. */
  prompt: z.enum(['still_coming', 'stay_in_touch']).optional(),
  /** While stay in touch is open, answered or not: when it closes. */
  stayInTouchUntil: instant.optional(),
  /** The guest who is asked to take over as host. Only they and the host see it. */
  offeredTo: id.optional(),
  /** What "Host again" made of this Moment, unless cancelled. For those accepted who may see it. */
  next: z.object({ id, startsAt: instant }).optional(),
  /** For the host, in the order they came. `id` answers a request under `/requests`. */
  pending: z
    .array(z.object({ id, state: z.enum(['requested', 'waitlisted', 'invited']), person }))
    .optional(),
});
export type Moment = z.infer<typeof moment>;

const alerts = z.object({
  /** Hear of new public Moments of these activities near `point`. */
  activities: z.array(activity).max(ACTIVITIES.length),
  /** Stored snapped to the grid. */
  point: z.object({ lat, lng }).nullable(),
  /** Hear when a Connection nearby is free. */
  friendsFree: z.boolean(),
});
export type Alerts = z.infer<typeof alerts>;

const people = (most: number) => z.object({ personIds: z.array(id).max(most) });

/** A route that acts on one Moment and answers with it. */
const act = (summary: string) =>
  ({ summary, access: 'member', params: byId, response: moment }) as const;

export const momentsRoutes = {
  'GET /moments': {
    summary: "Public Moments within 5 km, soonest first. `day` is read in each Moment's time zone",
    access: 'member',
    query: queryPoint.extend({
      ...paged.shape,
      activity: activity.optional(),
      day: day.optional(),
      language: language.optional(),
    }),
    response: list(moment),
  },
  'GET /moments/mine': {
    summary: "The member's Moments: coming ones, soonest first, then the others, latest first",
    access: 'member',
    query: paged,
    response: list(moment),
  },
  'GET /moments/prompts': {
    summary: 'The Moments that ask the member "Still coming?" or whom to stay in touch with',
    access: 'member',
    response: list(moment),
  },
  'GET /moments/suggestions': {
    summary: 'A few Moments that could be hosted at known places nearby, ready to create',
    access: 'member',
    query: queryPoint.extend({ activity: activity.optional(), day: day.optional() }),
    response: list(suggestion),
  },
  'POST /moments': { summary: 'Host a Moment', access: 'member', body: draft, response: moment },
  'GET /moments/:id': act('A Moment, as far as the viewer may see it'),
  'PATCH /moments/:id': {
    ...act('Edit a Moment. A field left out keeps its value, and a moved start keeps the length'),
    body: draft.partial(),
  },
  'POST /moments/:id/cancel': act('Cancel a Moment, tell everyone and lock its chat'),
  'POST /moments/:id/again': {
    ...act(
      'Copy a Moment to a new date. Invites `personIds`, or else its guests who are Connections',
    ),
    body: draft.extend(people(MOST_WAITING).shape).partial().extend({ startsAt: instant }),
  },
  'POST /moments/:id/join': act('Take a spot, ask the host for one, or accept an invitation'),
  'POST /moments/:id/waitlist': act('Wait for a spot. If one is free, this is the same as joining'),
  'POST /moments/:id/leave': act('Give up a spot, a request or a turn, or decline an invitation'),
  'POST /moments/:id/coming': act('Answer yes to "Still coming?"'),
  'POST /moments/:id/here': act('Say "I\'m here"'),
  'POST /moments/:id/invitations': { ...act('Invite Connections'), body: people(MOST_WAITING) },
  'DELETE /moments/:id/guests/:personId': {
    ...act('Remove a guest or take back an invitation. Only a new invitation lets them back'),
    params: z.object({ id, personId: id }),
  },
  'PUT /moments/:id/handover': {
    ...act('Ask a guest to take over as host'),
    body: z.object({ personId: id }),
  },
  'POST /moments/:id/handover/accept': act('Take over as host. The former host stays as a guest'),
  'DELETE /moments/:id/handover': act('Take back, or decline, the offer to take over'),
  'GET /moments/:id/stay-in-touch': {
    summary: 'The participants whom the viewer has ticked, and is not yet connected to',
    access: 'member',
    params: byId,
    response: people(SPOTS.max),
  },
  'PUT /moments/:id/stay-in-touch': {
    ...act('Tick the participants to keep. A mutual wish makes a Connection'),
    body: people(SPOTS.max),
  },
  'GET /moments/:id/host-photo': {
    summary: "The host's first photo, small, while the viewer may see the Moment and its host",
    access: 'member',
    params: byId,
    download: 'image/jpeg',
  },
  'GET /moments/:id/calendar.ics': {
    summary: 'The Moment as a calendar event. A later download updates or cancels the same event',
    access: 'member',
    params: byId,
    download: 'text/calendar; charset=utf-8',
  },
  'GET /me/alerts': {
    summary: 'What the member asked to hear of',
    access: 'member',
    response: alerts,
  },
  'PUT /me/alerts': {
    summary: 'Choose what to hear of. A field left out keeps its value',
    access: 'member',
    body: alerts.partial(),
    response: alerts,
  },
} satisfies RouteTable;

export const momentsErrors = {
  in_the_past: [400, 'This time has passed.'],
  too_far_ahead: [400, 'A Moment starts within 14 days.'],
  bad_length: [400, 'A Moment lasts from 30 minutes to 8 hours.'],
  host_only: [403, 'Only the host can do this.'],
  participants_only: [403, 'Only those who have a spot can do this.'],
  not_invited: [403, 'You can join this Moment only if its host invites you.'],
  not_a_connection: [404, 'You can invite only your Connections.'],
  not_a_guest: [404, 'This person is not a guest of the Moment.'],
  moment_full: [409, 'This Moment is full.'],
  moment_started: [409, 'This Moment has already started.'],
  moment_over: [409, 'This Moment has ended or was cancelled.'],
  moment_not_started: [409, 'This Moment has not started yet.'],
  too_many_waiting: [409, `At most ${MOST_WAITING} people can wait for one Moment, or be invited.`],
  spots_taken: [409, 'More people than this already have a spot.'],
  host_cannot_leave: [409, 'Hand the Moment over or cancel it.'],
  meet_now_private: [409, 'A "Meet now" Moment stays between its two members.'],
  stay_in_touch_closed: [409, 'Stay in touch opens an hour after the end, for 72 hours.'],
} satisfies ErrorTable;
