import { SECOND } from '#core/time.ts';
import type { Context } from '#server/context.ts';
import type { Job } from './job.ts';
import { lane } from './lane.ts';
import { runLeased } from './lease.ts';

/** A woken job waits this long, so that a rush of events makes one run. */
const GATHER_MS = 100;

/** So that nothing slow holds up a notification, and a service that hangs holds up no other job. */
const hasOwnLane = (job: Job) => Boolean(job.wakeOn ?? job.callsOutside);

export interface Scheduler {
  /** Runs every job that is due, then those that events wake, until none is left. */
  runDue(): Promise<void>;
  /** The same, as if every job were due. */
  runAll(): Promise<void>;
  /** Resolves once the runs under way have ended. */
  stop(): Promise<void>;
}

export async function startScheduler(ctx: Context, jobs: Job[]): Promise<Scheduler> {
  await ctx.db.write((sql) =>
    sql
      .insertInto('jobs')
      .values(jobs.map(({ name }) => ({ name, dueAt: ctx.clock.now(), leaseUntil: 0 })))
      .onConflict((conflict) => conflict.doNothing())
      .execute(),
  );
  let stopped = false;
  const waiting = new Map<Job, 'due' | 'woken'>();

  async function markDue() {
    const due = await ctx.db.read
      .selectFrom('jobs')
      .select('name')
      .where('dueAt', '<=', ctx.clock.now())
      .where('leaseUntil', '<', Date.now())
      .execute();
    for (const job of jobs) {
      if (!waiting.has(job) && due.some(({ name }) => name === job.name)) waiting.set(job, 'due');
    }
  }

  async function runInOrder(among: Job[]) {
    const failures: Error[] = [];
    for (const job of among) {
      const woken = waiting.get(job) === 'woken';
      if (!waiting.delete(job) || stopped) continue;
      // SQLite has one node, so a wake-up there can spare the lease's two writes.
      const run = woken && ctx.db.engine === 'sqlite' ? job.run(ctx) : runLeased(ctx, job, woken);
      await run.catch((cause: unknown) =>
        failures.push(new Error(`The job "${job.name}" failed`, { cause })),
      );
    }
    if (failures[0]) throw failures[0];
  }

  const groups = [
    jobs.filter((job) => !hasOwnLane(job)),
    ...jobs.filter(hasOwnLane).map((job) => [job]),
  ];
  const lanes = groups.map((group) => lane(() => runInOrder(group)));
  const report = (err: unknown) => ctx.log.error({ err }, 'job failed');
  const startLanes = () => lanes.forEach(({ run }) => void run().catch(report));
  const looking = lane(markDue);

  const ticking = setInterval(() => void looking.run().then(startLanes, report), SECOND);
  const stopListening = ctx.events.listen((event) => {
    for (const job of jobs) {
      if (job.wakeOn !== event.type || waiting.get(job) === 'woken') continue;
      waiting.set(job, 'woken');
      setTimeout(startLanes, GATHER_MS).unref();
    }
  });

  async function runDue() {
    // A run under way holds its lease, so its job shows as due only once it has ended.
    await Promise.all(lanes.map(({ idle }) => idle()));
    await looking.run();
    do for (const { run } of lanes) await run();
    while (waiting.size > 0);
  }

  return {
    runDue,
    runAll() {
      for (const job of jobs) waiting.set(job, 'woken');
      return runDue();
    },
    async stop() {
      stopped = true;
      clearInterval(ticking);
      stopListening();
      await Promise.all([looking, ...lanes].map(({ idle }) => idle()));
    },
  };
}
