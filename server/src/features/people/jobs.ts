import { UNLOCK_LIFE_MS, UNLOCK_WAIT_MS } from '#core/people/unlocks.ts';
import { HOUR } from '#core/time.ts';
import type { Job } from '#server/jobs/job.ts';
import { deleteBelow } from '#server/jobs/purge.ts';

/** A request is kept only as long as it keeps its sender waiting. */
const KEPT_MS = UNLOCK_LIFE_MS + UNLOCK_WAIT_MS;

export const purgeRequests: Job = {
  name: 'purge-unlock-requests',
  everyMs: HOUR,
  run: (ctx) => deleteBelow(ctx, 'unlockRequests', 'createdAt', ctx.clock.now() - KEPT_MS + 1),
};
