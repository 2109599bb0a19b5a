import type { Database } from '#server/db/database.ts';

export async function addModerator(db: Database, address: string) {
  await db.write((sql) =>
    sql
      .insertInto('moderators')
      .values({ address })
      .onConflict((conflict) => conflict.doNothing())
      .execute(),
  );
}
