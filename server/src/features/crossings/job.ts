import { once } from 'node:events';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';
import type { SelectQueryBuilder } from 'kysely';
import { chunks } from '#core/chunks.ts';
import { CROSSING_JOB_MS } from '#core/crossings/rules.ts';
import type { Context } from '#server/context.ts';
import type { Sql } from '#server/db/database.ts';
import type { Tables } from '#server/db/tables.ts';
import { finishRun, startRun, type Run } from '#server/features/presence/rounds.ts';
import type { Job } from '#server/jobs/job.ts';
import { finishErasing } from './erase.ts';
import { examine, type Findings } from './examine.ts';
import { storeMeetups } from './meetups.ts';
import { recentTracks } from './scenes.ts';
import { dueToSettle } from './settle.ts';
import type { Assignment } from './worker.ts';

type Runner = Pick<Context, 'db' | 'clock' | 'events'> & Pick<Assignment, 'settings'>;

/** Below these numbers of rows a run takes a few milliseconds: far less than starting a thread. */
const SMALL = { newTracks: 200, tracks: 3000, toSettle: 1000, places: 3000 };
const HINTS_AT_ONCE = 10_000;

async function exceeds<Table extends keyof Tables>(
  rows: SelectQueryBuilder<Tables, Table, object>,
  most: number,
) {
  return (
    (
      await rows
        .select(({ lit }) => lit(1).as('found'))
        .limit(1)
        .offset(most)
        .execute()
    ).length > 0
  );
}

async function isSmall(sql: Sql, run: Run) {
  const tracks = recentTracks(sql, run);
  const newTracks = tracks.where('round', '>', run.examined);
  return !(
    (await exceeds(tracks, SMALL.tracks)) ||
    (await exceeds(newTracks, SMALL.newTracks)) ||
    (await exceeds(sql.selectFrom('recentCrossings').where(dueToSettle(run)), SMALL.toSettle)) ||
    ((await exceeds(newTracks, 0)) && (await exceeds(sql.selectFrom('places'), SMALL.places)))
  );
}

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
