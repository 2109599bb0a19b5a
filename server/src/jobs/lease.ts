import { randomUUID } from 'node:crypto';
import { SECOND } from '#core/time.ts';
import type { Context } from '#server/context.ts';
import type { Job } from './job.ts';

/** A lease tells whether a process is alive, so it runs on real time, whatever the clock port says. */
const LEASE_MS = 15 * SECOND;
const RETRY_MS = 10 * SECOND;

/** Runs a job unless another node is running it or, when it was not woken, has already done so. */
export async function runLeased(ctx: Context, job: Job, woken: boolean) {
  const runner = randomUUID();
  const startedAt = ctx.clock.now();
  const claimed = await ctx.db.write((sql) =>
    sql
      .updateTable('jobs')
      .set({ runner, leaseUntil: Date.now() + LEASE_MS })
      .where('name', '=', job.name)
      .where('leaseUntil', '<', Date.now())
      .$if(!woken, (jobs) => jobs.where('dueAt', '<=', startedAt))
      .returning('name')
      .executeTakeFirst(),
  );
  if (!claimed) return;

  const update = (row: { leaseUntil: number; dueAt?: number }) =>
    ctx.db.write((sql) => sql.updateTable('jobs').set(row).where('runner', '=', runner).execute());
  let renewed: Promise<unknown> | undefined;
  const renewing = setInterval(() => {
    renewed = update({ leaseUntil: Date.now() + LEASE_MS }).catch((err: unknown) =>
      ctx.log.warn({ err, job: job.name }, 'lease not renewed'),
    );
  }, LEASE_MS / 3);

  // A failed job stays due, so that its lag shows, and its lease spaces the tries.
  let outcome: Parameters<typeof update>[0] | undefined;
  try {
    await job.run(ctx);
    outcome = { leaseUntil: 0, dueAt: startedAt - (startedAt % job.everyMs) + job.everyMs };
  } finally {
    clearInterval(renewing);
    await renewed;
    await update(outcome ?? { leaseUntil: Date.now() + RETRY_MS });
  }
}
