import { setTimeout as sleep } from 'node:timers/promises';
import { sql as raw } from 'kysely';
import { SECOND } from '#core/time.ts';
import type { Context } from '#server/context.ts';
import type { Database } from '#server/db/database.ts';
import type { Change } from '#server/events/change.ts';

const LONGEST_WAIT_MS = 3 * SECOND;

const deleteCrossings = (db: Database, memberKey: number) =>
  db.writeCrossings(async (sql) => {
    // Each recent table is keyed by one member, and so finds the other table's rows of that member.
    const statements = [
      raw`delete from "recentPartners" where "memberA" = ${memberKey}
        and "memberB" in (select "memberB" from "recentCrossings" where "memberA" = ${memberKey})`,
      raw`delete from "recentCrossings" where "memberB" = ${memberKey}
        and "memberA" in (select "memberA" from "recentPartners" where "memberB" = ${memberKey})`,
      raw`delete from "recentPartners" where "memberB" = ${memberKey}`,
      raw`delete from "recentCrossings" where "memberA" = ${memberKey}`,
      raw`delete from crossings where "memberA" = ${memberKey} or "memberB" = ${memberKey}`,
    ];
    for (const statement of statements) await statement.execute(sql);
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
      deleteCrossings(ctx.db, memberKey).catch((err: unknown) =>
        ctx.log.warn({ err }, 'crossings left for the job to erase'),
      ),
      sleep(LONGEST_WAIT_MS, undefined, { ref: false }),
    ]),
  );
}

export async function finishErasing(db: Database) {
  const erased = await db.read.selectFrom('erasedMembers').select('memberKey').execute();
  for (const { memberKey } of erased) {
    await deleteCrossings(db, memberKey);
    await db.write((sql) =>
      sql.deleteFrom('erasedMembers').where('memberKey', '=', memberKey).execute(),
    );
  }
}
