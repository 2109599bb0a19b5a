import type { ExpressionBuilder } from 'kysely';
import { PING_RULES } from '#core/presence/pings.ts';
import { DAY } from '#core/time.ts';
import type { Database } from '#server/db/database.ts';
import type { Tables } from '#server/db/tables.ts';
import type { Run } from '#server/features/presence/rounds.ts';

/**
 * A crossing keeps its time as long as its pings do, which orders the list. It must in any case outlast
 * the 3 hours to the next crossing and the 2 hours that a ping may be late.
 */
const TIMED_FOR_MS = PING_RULES.keptMs;

/** Members take turns by key, round the clock, so the big table is rewritten once a day in all. */
function turns({ examinedAt, now, lastKey }: Run): [first: number, last: number][] {
  const keyAt = (at: number) => Math.floor(((at % DAY) / DAY) * lastKey);
  if (now - examinedAt >= DAY) return [[0, lastKey]];
  if (examinedAt % DAY <= now % DAY) return [[keyAt(examinedAt), keyAt(now)]];
  return [
    [keyAt(examinedAt), lastKey],
    [0, keyAt(now)],
  ];
}

export const dueToSettle = (run: Run) => (eb: ExpressionBuilder<Tables, 'recentCrossings'>) =>
  eb
    .or(turns(run).map(([first, last]) => eb.between('memberA', first, last)))
    .and('lastAt', '<', run.examinedAt - TIMED_FOR_MS);

const KEPT = ['memberA', 'memberB', 'count', 'lastDay', 'placeA', 'placeB'] as const;

/** Adds recent crossings that can no longer change to the lasting counts, and forgets their times. */
export async function settleCrossings(db: Database, run: Run) {
  const due = db.read.selectFrom('recentCrossings').where(dueToSettle(run));
  if (!(await due.select('count').limit(1).executeTakeFirst())) return;
  await db.writeCrossings(async (sql) => {
    await sql
      .insertInto('crossings')
      .columns(KEPT)
      .expression(due.select(KEPT))
      .onConflict((conflict) =>
        conflict.columns(['memberA', 'memberB']).doUpdateSet((eb) => ({
          count: eb('crossings.count', '+', eb.ref('excluded.count')),
          lastDay: eb.ref('excluded.lastDay'),
          placeA: eb.ref('excluded.placeA'),
          placeB: eb.ref('excluded.placeB'),
        })),
      )
      .execute();
    await sql
      .deleteFrom('recentPartners')
      .where(({ eb, refTuple }) =>
        eb(
          refTuple('memberB', 'memberA'),
          'in',
          due.select(['memberB', 'memberA']).$asTuple('memberB', 'memberA'),
        ),
      )
      .execute();
    await sql.deleteFrom('recentCrossings').where(dueToSettle(run)).execute();
  });
}
