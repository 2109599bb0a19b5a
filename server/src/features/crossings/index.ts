import type { Feature } from '#server/feature.ts';
import { everyItem } from '#server/http/paging.ts';
import { eraseCrossings } from './erase.ts';
import { findCrossings } from './job.ts';
import { listCrossings } from './queries.ts';

export const crossings: Feature = {
  handlers: {
    'GET /crossings': (ctx, { viewer, query }) => listCrossings(ctx, viewer.key, query.cursor),
  },
  jobs: [findCrossings],
  erase: eraseCrossings,
  exportData: async (ctx, viewer) => ({
    'crossings.json': await everyItem((cursor) => listCrossings(ctx, viewer.key, cursor)),
  }),
};
