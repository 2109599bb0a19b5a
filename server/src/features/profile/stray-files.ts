import { ApiError } from '#core/api-error.ts';
import { refusal } from '#core/contract/errors.ts';
import { HOUR, MINUTE } from '#core/time.ts';
import type { Context } from '#server/context.ts';
import { transact, type Change } from '#server/events/change.ts';
import type { Job } from '#server/jobs/job.ts';

async function markStray({ sql }: Change, names: string[], deleteAt: number) {
  if (names.length === 0) return;
  await sql
    .insertInto('strayFiles')
    .values(names.map((name) => ({ name, deleteAt })))
    .execute();
}

async function unmark({ sql }: Change, names: string[]) {
  if (names.length > 0) await sql.deleteFrom('strayFiles').where('name', 'in', names).execute();
}

/** The `deleteAt` of a file that the sweep is about to delete. */
const SWEPT = 0;

async function keepFromSweep({ sql }: Change, names: string[]) {
  if (names.length === 0) return;
  const kept = await sql
    .deleteFrom('strayFiles')
    .where('name', 'in', names)
    .where('deleteAt', '!=', SWEPT)
    .returning('name')
    .execute();
  if (kept.length < names.length) throw refusal('unavailable');
}

async function deleteStray(ctx: Context, names: string[]) {
  for (const name of names) await ctx.photos.delete(name);
  await transact(ctx, (change) => unmark(change, names));
}

const deleteOrLeaveForJob = (ctx: Context, names: string[]) =>
  deleteStray(ctx, names).catch((err: unknown) =>
    ctx.log.warn({ err }, 'files left for the sweep'),
  );

/** Stores files, then runs the action whose rows keep them. If that never commits, they go. */
export async function storeFiles<T>(
  ctx: Context,
  files: Record<string, Uint8Array>,
  keep: (change: Change) => Promise<T>,
): Promise<T> {
  const names = Object.keys(files);
  await transact(ctx, (change) => markStray(change, names, change.now + HOUR));
  await Promise.all(Object.entries(files).map(([name, bytes]) => ctx.photos.put(name, bytes)));
  try {
    return await transact(ctx, async (change) => {
      await keepFromSweep(change, names);
      return keep(change);
    });
  } catch (error) {
    // Only a refusal is sure not to have committed. After any other failure the sweep decides.
    if (error instanceof ApiError) await deleteOrLeaveForJob(ctx, names);
    throw error;
  }
}

/** Deletes files once the change that drops their rows has committed. */
export async function discardFiles(change: Change, ctx: Context, names: string[]) {
  await markStray(change, names, change.now);
  change.afterCommit(() => deleteOrLeaveForJob(ctx, names));
}

export const sweepStrayFiles: Job = {
  name: 'sweep-files',
  everyMs: 10 * MINUTE,
  callsOutside: true,
  async run(ctx) {
    const due = await transact(ctx, ({ sql, now }) =>
      sql
        .updateTable('strayFiles')
        .set({ deleteAt: SWEPT })
        .where('deleteAt', '<=', now)
        .returning('name')
        .execute(),
    );
    for (const { name } of due) await deleteStray(ctx, [name]);
  },
};
