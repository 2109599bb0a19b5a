import { z } from 'zod';
import { byId, id, list, paged } from '../contract/fields.ts';
import type { RouteTable } from '../contract/route.ts';
import { moment } from '../moments/contract.ts';
import { person } from '../people/contract.ts';

const request = z.object({
  id,
  kind: z.enum(['unlock', 'join', 'invitation']),
  person,
  moment: moment.optional(),
});
export type IncomingRequest = z.infer<typeof request>;

export const requestsRoutes = {
  'GET /requests': {
    summary:
      'The unlock requests, join requests and invitations that wait for an answer, newest first',
    access: 'member',
    query: paged,
    response: list(request),
  },
  'POST /requests/:id/accept': {
    summary: 'Accept a request. The answer names the chat that this opens for the member, if any',
    access: 'member',
    params: byId,
    response: z.object({ threadId: id.optional() }),
  },
  'POST /requests/:id/decline': { summary: 'Decline a request', access: 'member', params: byId },
} satisfies RouteTable;
