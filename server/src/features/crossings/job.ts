import { once } from 'node:events';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';
import { chunks } from '#core/chunks.ts';
import { CROSSING_JOB_MS } from '#core/crossings/rules.ts';
import type { Context } from '#server/context.ts';
import { finishRun, startRun, type Run } from '#server/features/presence/rounds.ts';
import type { Job } from '#server/jobs/job.ts';
import { finishErasing } from './erase.ts';
import { examine, type Findings } from './examine.ts';
import { storeMeetups } from './meetups.ts';
import { isSmall } from './small-run.ts';
import type { Assignment } from './worker.ts';

type Runner = Pick<Context, 'db' | 'clock' | 'events'> & Pick<Assignment, 'settings'>;

const HINTS_AT_ONCE = 10_000;

/** The thread ends with its run, and gives back all of its memory. */
async function examineInWorker({ settings: { DATA_DIR, DATABASE_URL } }: Runner, run: Run) {
  const workerData: Assignment = { settings: { DATA_DIR, DATABASE_URL }, run };
  const worker = new Worker(new URL('worker.ts', import.meta.url), { workerData });
  const [message] = await Promise.all([once(worker, 'message'), once(worker, 'exit')]);
  return message[0] as Findings;
}

export const findCrossings = {
  name: 'crossings',
  everyMs: CROSSING_JOB_MS,
  async run(ctx: Runner) {
    const { db } = ctx;
    const run = await startRun(db, ctx.clock.now());
    const { crossed, meetups } = (await isSmall(db.read, run))
      ? await examine(db, run)
      : await examineInWorker(ctx, run);
    const met = await storeMeetups(db, meetups);
    await finishRun(db, run);
    await finishErasing(db);
    for (const to of chunks(crossed.concat(met), HINTS_AT_ONCE)) {
      ctx.events.publish({ type: 'hint', to, hint: { kind: 'crossing' } });
      await nextTurn();
    }
  },
} satisfies Job;
