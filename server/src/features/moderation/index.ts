import type { Feature } from '#server/feature.ts';
import { reportsMadeBy } from './queries.ts';
import { forgetDeleted } from './forget.ts';
import { handlers } from './routes.ts';

export const moderation: Feature = {
  handlers,
  exportData: async (ctx, viewer) => ({ 'reports.json': await reportsMadeBy(ctx, viewer) }),
  erase: (change, memberKey, ctx) => forgetDeleted(change, ctx, { memberKey }),
};
