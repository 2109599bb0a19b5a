import { sql as raw } from 'kysely';
import type { Database } from '#server/db/database.ts';

/**
 * PostgreSQL commits in any order, so an upload could still join a round that the job has read.
 * Uploads therefore share this lock, and ending a round waits to hold it alone.
 */
const ROUND_LOCK = raw.lit(7_769_002);
export const holdRoundOpen = raw`pg_advisory_xact_lock_shared(${ROUND_LOCK})`;

export const FIRST_ROUND = 1;

/** Once this returns, every ping of a round up to `ended` is committed. */
export const endRound = (db: Database) =>
  db.write(async (sql) => {
    if (db.engine === 'postgres')
      await raw`select pg_advisory_xact_lock(${ROUND_LOCK})`.execute(sql);
    const { current, examined, examinedAt } = await sql
      .insertInto('pingRounds')
      .values({ key: 1, current: FIRST_ROUND + 1, examined: FIRST_ROUND - 1, examinedAt: 0 })
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet((eb) => ({ current: eb('pingRounds.current', '+', 1) })),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    return { ended: current - 1, examined, examinedAt };
  });

export const markExamined = (db: Database, examined: number, examinedAt: number) =>
  db.write((sql) => sql.updateTable('pingRounds').set({ examined, examinedAt }).execute());
