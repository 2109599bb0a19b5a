import { fieldRefusal } from '#core/contract/errors.ts';
import type { presenceRoutes } from '#core/presence/contract.ts';
import { OPEN_FOR_MS } from '#core/presence/visibility.ts';
import type { Context } from '#server/context.ts';
import { transact } from '#server/events/change.ts';
import { endFree } from '#server/features/free/end.ts';
import { nearbyMoments } from '#server/features/moments/nearby.ts';
import { loadMe } from '#server/features/profile/queries.ts';
import type { Body, Handlers } from '#server/http/handler.ts';
import { dotsAround } from './dots.ts';
import { countSquare } from './sweep-limit.ts';
import { storePings } from './upload.ts';
import { setVisibility } from './visibility.ts';

function endOfOpen({ clock, settings }: Context, { mode, until }: Body<'PUT /me/visibility'>) {
  if (until === undefined) return settings.lifted?.openLasts ? null : clock.now() + OPEN_FOR_MS;
  if (until === null) return null;
  if (mode !== 'open') throw fieldRefusal('until', 'invalid');
  if (Date.parse(until) <= clock.now()) throw fieldRefusal('until', 'out_of_range');
  return Date.parse(until);
}

export const handlers: Handlers<typeof presenceRoutes> = {
  async 'POST /pings'(ctx, { viewer, body }) {
    const offered = body.pings.map(({ lat, lng, accuracy, recordedAt, nearHome, simulated }) => ({
      lat,
      lng,
      accuracy,
      recordedAt: Date.parse(recordedAt),
      nearHome: nearHome ?? false,
      simulated: simulated && ctx.settings.lifted?.simulatedPings,
    }));
    const refusals = await storePings(ctx, { memberKey: viewer.key, offered });
    return { accepted: offered.length - refusals.length, refused: refusals.length, refusals };
  },

  async 'PUT /me/visibility'(ctx, { viewer, body }) {
    const until = endOfOpen(ctx, body);
    await transact(ctx, async (change) => {
      await setVisibility(change, viewer.key, body.mode, until);
      if (body.mode !== 'open') await endFree(change, viewer.key);
    });
    return loadMe(ctx, viewer);
  },

  async 'GET /map'(ctx, { viewer, query }) {
    await countSquare(ctx, viewer.key, query);
    const [people, moments] = await Promise.all([
      dotsAround(ctx, viewer.key, query),
      nearbyMoments(ctx, viewer, query),
    ]);
    return { people, moments };
  },
};
