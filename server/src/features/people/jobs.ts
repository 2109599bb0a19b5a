import { UNLOCK_LIFE_MS, UNLOCK_WAIT_MS } from '#core/people/unlocks.ts';
import { HOUR } from '#core/time.ts';
import { transact } from '#server/events/change.ts';
import type { Job } from '#server/jobs/job.ts';

/** A request is kept only as long as it keeps its sender waiting. */
export const purgeRequests: Job = {
  name: 'purge-unlock-requests',
  everyMs: HOUR,
  run: (ctx) =>
    transact(ctx, async ({ sql, now }) => {
      const cutoff = now - UNLOCK_LIFE_MS - UNLOCK_WAIT_MS;
      await sql.deleteFrom('unlockRequests').where('createdAt', '<=', cutoff).execute();
    }),
};
