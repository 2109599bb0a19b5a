import type { Feature } from '#server/feature.ts';
import { everyItem } from '#server/http/paging.ts';
import { listBlocks } from './blocks.ts';
import { listConnections } from './connections.ts';
import { purgeRequests } from './jobs.ts';
import { handlers } from './routes.ts';

export const people: Feature = {
  handlers,
  jobs: [purgeRequests],
  exportData: async (ctx, viewer) => ({
    'connections.json': await everyItem((cursor) => listConnections(ctx, viewer, cursor)),
    'blocked.json': await everyItem((cursor) => listBlocks(ctx, viewer, cursor)),
  }),
};
