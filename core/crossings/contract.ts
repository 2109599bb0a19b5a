import { z } from 'zod';
import { day, list, paged } from '../contract/fields.ts';
import type { RouteTable } from '../contract/route.ts';
import { person } from '../people/contract.ts';
import { CROSSING_PLACES } from './rules.ts';

const crossing = z.object({
  person,
  count: z.number(),
  /** By the calendar of the place where they crossed. */
  lastDay: day,
  placeCategory: z.enum(CROSSING_PLACES),
});
export type Crossing = z.infer<typeof crossing>;

export const crossingsRoutes = {
  'GET /crossings': {
    summary: 'The people crossed, most recent first',
    access: 'member',
    query: paged,
    response: list(crossing),
  },
} satisfies RouteTable;
