import { sql as raw } from 'kysely';
import type { Context } from '#server/context.ts';
import type { Database } from '#server/db/database.ts';
import type { Change } from '#server/events/change.ts';
import { isRunUnderWay } from '#server/features/presence/rounds.ts';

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

/** A run under way may still add crossings of the member, so then it erases them all, as it ends. */
export async function eraseCrossings(change: Change, memberKey: number, { db }: Context) {
  await change.sql
    .insertInto('erasedMembers')
    .values({ memberKey })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  change.afterCommit(async () => {
    if (!(await isRunUnderWay(db.read))) await deleteCrossings(db, memberKey);
  });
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
