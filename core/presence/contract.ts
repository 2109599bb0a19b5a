import { z } from 'zod';
import { id, instant, lat, lng, queryPoint } from '../contract/fields.ts';
import type { RouteTable } from '../contract/route.ts';
import { LIMITS } from '../limits.ts';
import { moment } from '../moments/contract.ts';
import { me } from '../profile/contract.ts';
import { PING_REFUSALS } from './pings.ts';
import { VISIBILITY_MODES } from './visibility.ts';

const ping = z.object({
  lat,
  lng,
  recordedAt: instant,
  accuracy: z.number().nullish().meta({ description: 'In metres.' }),
  nearHome: z.boolean().optional().meta({ description: 'Within 500 m of the home zone.' }),
  simulated: z.boolean().optional().meta({
    description: 'In the demo alone, lifts the limits on accuracy, spacing and speed.',
  }),
});

const dot = z.object({ id, lat, lng });
export type Dot = z.infer<typeof dot>;

export const presenceRoutes = {
  'POST /pings': {
    summary: 'Send positions, in any order. Each is accepted or refused alone',
    access: 'member',
    body: z.object({ pings: z.array(ping).max(LIMITS.pingBatch) }),
    response: z.object({
      accepted: z.number(),
      refused: z.number(),
      /** `index` is the ping's position in the request. */
      refusals: z.array(z.object({ index: z.number(), reason: z.enum(PING_REFUSALS) })),
    }),
  },
  'PUT /me/visibility': {
    summary: 'Choose who can see the member. Invisible also erases their stored pings',
    access: 'signedIn',
    body: z.object({
      mode: z.enum(VISIBILITY_MODES),
      until: instant.nullish().meta({
        description:
          'When Open ends. `null` is never. Left out, it is in 3 hours, or never in the demo.',
      }),
    }),
    response: me,
  },
  'GET /map': {
    summary: 'The nearest dots of Open members, snapped to the grid, and the Moments nearby',
    access: 'member',
    query: queryPoint,
    response: z.object({ people: z.array(dot), moments: z.array(moment) }),
  },
} satisfies RouteTable;
