import type { accountRoutes } from '#core/account/contract.ts';
import { previewSelf } from '#server/access/people.ts';
import { transact } from '#server/events/change.ts';
import { presenceHeld } from '#server/features/presence/held.ts';
import { clearTokenCookie } from '#server/http/credentials.ts';
import type { Handlers } from '#server/http/handler.ts';
import { deleteAccount } from './deletion.ts';
import { exportAccount } from './export.ts';

export const handlers: Handlers<typeof accountRoutes> = {
  'GET /me/privacy': async (ctx, { viewer }) => ({
    views: await previewSelf(ctx, viewer.key),
    ...(await presenceHeld(ctx, viewer)),
  }),

  'GET /me/export': (ctx, { viewer }) => exportAccount(ctx, viewer),

  async 'DELETE /me'(ctx, { viewer, reply }) {
    await transact(ctx, (change) => deleteAccount(change, ctx, viewer.key));
    clearTokenCookie(ctx, reply);
  },
};
