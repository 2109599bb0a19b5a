import type { Feature } from '#server/feature.ts';
import { freeJob } from './job.ts';
import { listFree } from './queries.ts';
import { handlers } from './routes.ts';

export const free: Feature = {
  handlers,
  jobs: [freeJob],
  exportData: async (ctx, viewer) => ({ 'free-now.json': (await listFree(ctx, viewer.key)).mine }),
};
