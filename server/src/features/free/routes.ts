import type { freeRoutes } from '#core/free/contract.ts';
import { transact } from '#server/events/change.ts';
import { loadMoment } from '#server/features/moments/load.ts';
import type { Handlers } from '#server/http/handler.ts';
import { startFree, stopFree } from './actions.ts';
import { meetNow, placesBetween } from './meet-now.ts';
import { listFree } from './queries.ts';

export const handlers: Handlers<typeof freeRoutes> = {
  async 'PUT /me/free'(ctx, { viewer, body }) {
    await transact(ctx, (change) => startFree(change, viewer.key, body.activity, body.minutes));
    return listFree(ctx, viewer.key);
  },
  'DELETE /me/free': (ctx, { viewer }) => transact(ctx, (change) => stopFree(change, viewer.key)),
  'GET /free': (ctx, { viewer }) => listFree(ctx, viewer.key),
  'GET /free/:id/places': (ctx, { viewer, params }) => placesBetween(ctx, viewer, params.id),
  'POST /free/:id/meet': async (ctx, { viewer, params, body }) =>
    loadMoment(ctx, viewer.key, await meetNow(ctx, viewer, params.id, body.venue)),
};
