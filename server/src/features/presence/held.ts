import ngeohash from 'ngeohash';
import { DOT_LIFE_MS } from '#core/presence/dots.ts';
import { currentVisibility } from '#core/presence/visibility.ts';
import { toInstant } from '#core/time.ts';
import type { Viewer } from '#server/access/viewer.ts';
import type { Context } from '#server/context.ts';
import { allPingsOf } from './tracks.ts';

/** What the server holds now of a member's whereabouts, and the dot that others see. */
export async function presenceHeld(ctx: Context, viewer: Viewer) {
  const now = ctx.clock.now();
  const pings = await allPingsOf(ctx.db.read, viewer.key);
  const dot = await ctx.db.read
    .selectFrom('dots')
    .select(['lat', 'lng'])
    .where('memberKey', '=', viewer.key)
    .where('seenAt', '>=', now - DOT_LIFE_MS)
    .executeTakeFirst();
  return {
    pings: pings.length,
    oldestPingAt: pings[0] ? toInstant(pings[0].recordedAt) : null,
    dot: dot && currentVisibility(viewer, now) === 'open' ? dot : null,
  };
}

export async function exportPings(ctx: Context, viewer: Viewer) {
  const pings = await allPingsOf(ctx.db.read, viewer.key);
  return pings.map(({ lat, lng, recordedAt, nearHome }) => ({
    lat,
    lng,
    geohash7: ngeohash.encode(lat, lng, 7),
    recordedAt: toInstant(recordedAt),
    nearHome,
  }));
}
