import { z } from 'zod';
import { instant, lat, lng } from '../contract/fields.ts';
import type { RouteTable } from '../contract/route.ts';
import { person } from '../people/contract.ts';

export const accountRoutes = {
  'GET /me/privacy': {
    summary: 'How others see the member, and what the server holds of their whereabouts',
    access: 'member',
    response: z.object({
      /** After 1, 3 and 5 crossings, and as a Connection. */
      views: z.array(person),
      dot: z.object({ lat, lng }).nullable(),
      pings: z.number(),
      oldestPingAt: instant.nullable(),
    }),
  },
  'GET /me/export': {
    summary: "The member's own data, as a zip",
    access: 'signedIn',
    download: 'application/zip',
  },
  'DELETE /me': { summary: 'Delete the account, at once', access: 'signedIn' },
} satisfies RouteTable;
