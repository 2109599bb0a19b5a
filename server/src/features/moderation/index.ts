import type { Feature } from '#server/feature.ts';
import { forgetDeleted } from './forget.ts';
import { reportsMadeBy } from './queries.ts';
import { handlers } from './routes.ts';

export const moderation: Feature = {
  handlers,
  exportData: async (ctx, viewer) => ({ 'reports.json': await reportsMadeBy(ctx, viewer) }),
  erase: (change, memberKey, ctx) => forgetDeleted(change, ctx, { memberKey }),
};
