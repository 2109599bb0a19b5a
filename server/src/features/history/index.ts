import type { Feature } from '#server/feature.ts';
import { listHistory } from './queries.ts';

export const history: Feature = {
  handlers: { 'GET /history': (ctx, { viewer, query }) => listHistory(ctx, viewer.key, query) },
};
