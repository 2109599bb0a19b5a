import { z } from 'zod';
import { day, list, paged } from '../contract/fields.ts';
import type { RouteTable } from '../contract/route.ts';
import { CROSSING_PLACES } from '../crossings/rules.ts';
import { moment } from '../moments/contract.ts';
import { person } from '../people/contract.ts';

const kind = z.enum(['crossing', 'moment', 'meetup', 'connection']);

/** A meetup has the Moment at which it was detected, or else the Connection who was there. */
const entry = z.object({
  kind,
  day,
  person: person.optional(),
  moment: moment.optional(),
  /** For a crossing. */
  placeCategory: z.enum(CROSSING_PLACES).optional(),
});
export type HistoryEntry = z.infer<typeof entry>;

export const historyRoutes = {
  'GET /history': {
    summary: 'Crossings, attended Moments, meetups and new Connections, latest first',
    access: 'member',
    query: paged.extend({ kind: kind.optional() }),
    response: list(entry),
  },
} satisfies RouteTable;
