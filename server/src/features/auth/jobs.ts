import { LIMITS } from '#core/limits.ts';
import { MINUTE } from '#core/time.ts';
import { transact } from '#server/events/change.ts';
import type { Job } from '#server/jobs/job.ts';

export const purgeExpired: Job = {
  name: 'purge-sign-ins',
  everyMs: 10 * MINUTE,
  run: (ctx) =>
    transact(ctx, async ({ sql, now }) => {
      await sql.deleteFrom('challenges').where('expiresAt', '<=', now).execute();
      await sql
        .deleteFrom('sessions')
        .where('lastUsedAt', '<=', now - LIMITS.signInIdleMs)
        .execute();
      await sql.deleteFrom('rateLimits').where('resetsAt', '<=', now).execute();
    }),
};
