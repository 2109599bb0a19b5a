import type { requestsRoutes } from '#core/requests/contract.ts';
import type { Handlers } from '#server/http/handler.ts';
import { answerRequest } from './answer.ts';
import { listRequests } from './inbox.ts';

export const handlers: Handlers<typeof requestsRoutes> = {
  'GET /requests': (ctx, { viewer, query }) => listRequests(ctx, viewer.key, query.cursor),
  'POST /requests/:id/accept': (ctx, { viewer, params }) =>
    answerRequest(ctx, viewer, params.id, true),
  async 'POST /requests/:id/decline'(ctx, { viewer, params }) {
    await answerRequest(ctx, viewer, params.id, false);
  },
};
