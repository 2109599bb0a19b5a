import type { peopleRoutes } from '#core/people/contract.ts';
import type { Handlers } from '#server/http/handler.ts';
import { listAcquaintances } from './acquaintances.ts';
import { requireAcquaintance, requireHost, requireSender } from './behind.ts';
import { block, blockPerson, listBlocks, unblock, unblockPerson } from './blocks.ts';
import { listConnections, removeConnection } from './connections.ts';
import { loadPerson } from './queries.ts';
import { requestUnlock, withdrawUnlock } from './unlocks.ts';

export const handlers: Handlers<typeof peopleRoutes> = {
  'GET /people/:id': (ctx, { viewer, params }) => loadPerson(ctx, viewer, params.id),
  'POST /people/:id/unlock': async (ctx, { viewer, params }) => ({
    state: await requestUnlock(ctx, viewer, params.id),
  }),
  'DELETE /people/:id/unlock': (ctx, { viewer, params }) => withdrawUnlock(ctx, viewer, params.id),
  'GET /connections': (ctx, { viewer, query }) => listConnections(ctx, viewer, query.cursor),
  'DELETE /people/:id/connection': (ctx, { viewer, params }) =>
    removeConnection(ctx, viewer, params.id),
  'GET /acquaintances': (ctx, { viewer, query }) => listAcquaintances(ctx, viewer, query),
  'PUT /acquaintances/:id/block': async (ctx, { viewer, params }) =>
    block(ctx, viewer, await requireAcquaintance(ctx, viewer, params.id)),
  'PUT /people/:id/block': (ctx, { viewer, params }) => blockPerson(ctx, viewer, params.id),
  'PUT /moments/:id/block': async (ctx, { viewer, params }) =>
    block(ctx, viewer, await requireHost(ctx, viewer, params.id)),
  'PUT /messages/:id/block': async (ctx, { viewer, params }) =>
    block(ctx, viewer, await requireSender(ctx, viewer, params.id)),
  'DELETE /people/:id/block': (ctx, { viewer, params }) => unblockPerson(ctx, viewer, params.id),
  'GET /blocks': (ctx, { viewer, query }) => listBlocks(ctx, viewer, query.cursor),
  'DELETE /blocks/:id': (ctx, { viewer, params }) => unblock(ctx, viewer, params),
};
