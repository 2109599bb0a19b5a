import { sql as raw } from 'kysely';
import type { Database, Sql } from '#server/db/database.ts';
import { prepared, type Slots } from '#server/db/prepared.ts';

/**
 * PostgreSQL commits in any order, so an upload could still join a round that the job has read.
 * Uploads therefore share this lock, and ending a round waits to hold it alone.
 */
const ROUND_LOCK = raw.lit(7_769_002);
export const holdRoundOpen = raw`pg_advisory_xact_lock_shared(${ROUND_LOCK})`;

const FIRST_ROUND = 1;

const selectRound = prepared((sql, _: Slots<null>) =>
  sql.selectFrom('pingRounds').select('current'),
);

/** The round that a ping joins if it arrives now. */
export async function currentRound(sql: Sql) {
  const [rounds] = await selectRound(sql, null);
  return rounds?.current ?? FIRST_ROUND;
}

/** One run of the crossing job. */
export interface Run {
  now: number;
  /** The round that this run ended. */
  ended: number;
  /** The last round whose run finished, and when that run started. */
  examined: number;
  examinedAt: number;
  /** The greatest key of a member. */
  lastKey: number;
}

/** Ends the current round. Once this returns, all of its pings are committed. */
export const startRun = (db: Database, now: number) =>
  db.write(async (sql): Promise<Run> => {
    if (db.engine === 'postgres')
      await raw`select pg_advisory_xact_lock(${ROUND_LOCK})`.execute(sql);
    const { current, ...before } = await sql
      .insertInto('pingRounds')
      .values({ key: 1, current: FIRST_ROUND + 1, examined: FIRST_ROUND - 1, examinedAt: 0 })
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet((eb) => ({ current: eb('pingRounds.current', '+', 1) })),
      )
      .returning(['current', 'examined', 'examinedAt'])
      .returning(raw<number>`(select coalesce(max(members.key), 0) from members)`.as('lastKey'))
      .executeTakeFirstOrThrow();
    return { ...before, now, ended: current - 1 };
  });

/** Until this is written, the next run examines the same pings again, which does no harm. */
export const finishRun = (db: Database, { ended, now }: Run) =>
  db.write((sql) =>
    sql.updateTable('pingRounds').set({ examined: ended, examinedAt: now }).execute(),
  );

export async function isRunUnderWay(sql: Sql) {
  const round = await sql.selectFrom('pingRounds').selectAll().executeTakeFirst();
  return round !== undefined && round.examined < round.current - 1;
}
