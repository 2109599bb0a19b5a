import { DOT_LIFE_MS } from '#core/presence/dots.ts';
import { PING_RULES } from '#core/presence/pings.ts';
import { dayNumber, MINUTE } from '#core/time.ts';
import type { Job } from '#server/jobs/job.ts';
import { deleteBelow } from '#server/jobs/purge.ts';
import { slotOf } from './tracks.ts';
import { endTimedOpens } from './visibility.ts';

export const purgePresence: Job = {
  name: 'purge-presence',
  everyMs: MINUTE,
  async run(ctx) {
    const now = ctx.clock.now();
    await endTimedOpens(ctx);
    // A slot goes whole, as soon as its first moment is a day old.
    await deleteBelow(ctx, 'tracks', 'slot', slotOf(now - PING_RULES.keptMs) + 1);
    await deleteBelow(ctx, 'dots', 'seenAt', now - DOT_LIFE_MS);
    await deleteBelow(ctx, 'mapSquares', 'day', dayNumber(now));
    // Also for the pings of those who went Invisible in the last minute.
    await ctx.db.scrub();
  },
};
