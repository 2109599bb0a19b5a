import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '#core/time.ts';
import type { Context } from '#server/context.ts';
import type { Change } from '#server/events/change.ts';

const LONGEST_WAIT_MS = 3 * SECOND;

const deleteCrossings = ({ db }: Context, memberKey: number) =>
  db.writeCrossings(async (sql) => {
    for (const table of ['recentCrossings', 'crossings'] as const) {
      await sql
        .deleteFrom(table)
        .where((eb) => eb.or({ memberA: memberKey, memberB: memberKey }))
        .execute();
    }
  });

/** A run under way may hold the tables or add to them, so a note is left for it to finish the work. */
export async function eraseCrossings(change: Change, memberKey: number, ctx: Context) {
  await change.sql
    .insertInto('erasedMembers')
    .values({ memberKey })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  change.afterCommit(() =>
    Promise.race([
      deleteCrossings(ctx, memberKey).catch((err: unknown) =>
        ctx.log.warn({ err }, 'crossings left for the job to erase'),
      ),
      sleep(LONGEST_WAIT_MS, undefined, { ref: false }),
    ]),
  );
}

export async function finishErasing(ctx: Context) {
  const erased = await ctx.db.read.selectFrom('erasedMembers').select('memberKey').execute();
  for (const { memberKey } of erased) {
    await deleteCrossings(ctx, memberKey);
    await ctx.db.write((sql) =>
      sql.deleteFrom('erasedMembers').where('memberKey', '=', memberKey).execute(),
    );
  }
}
