import { LIMITS } from '#core/limits.ts';
import { MINUTE } from '#core/time.ts';
import type { Job } from '#server/jobs/job.ts';
import { deleteBelow } from '#server/jobs/purge.ts';

export const purgeExpired: Job = {
  name: 'purge-sign-ins',
  everyMs: 10 * MINUTE,
  async run(ctx) {
    // What expires at this very instant goes too.
    const cutoff = ctx.clock.now() + 1;
    await deleteBelow(ctx, 'challenges', 'expiresAt', cutoff);
    await deleteBelow(ctx, 'sessions', 'lastUsedAt', cutoff - LIMITS.signInIdleMs);
    await deleteBelow(ctx, 'rateLimits', 'resetsAt', cutoff);
  },
};
