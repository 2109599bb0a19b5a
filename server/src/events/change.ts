import type { Hint } from '#core/hints.ts';
import type { Context } from '#server/context.ts';
import type { Sql } from '#server/db/database.ts';
import type { ServerEvent } from './bus.ts';

/** One action's transaction. Features pass it to each other, so all of an action commits or none. */
export interface Change {
  sql: Sql;
  now: number;
  /** Published after the commit, and never if it fails. */
  emit: (event: ServerEvent) => void;
  hint: (to: number[], kind: Hint['kind'], id?: string) => void;
  /** For work outside the transaction, such as deleting files. The answer waits for it. */
  afterCommit: (work: () => Promise<unknown>) => void;
}

export async function transact<T>(
  ctx: Pick<Context, 'db' | 'clock' | 'events'>,
  action: (change: Change) => Promise<T>,
): Promise<T> {
  const { result, events, followUps } = await ctx.db.write(async (sql) => {
    const events: ServerEvent[] = [];
    const followUps: (() => Promise<unknown>)[] = [];
    const result = await action({
      sql,
      now: ctx.clock.now(),
      emit: (event) => events.push(event),
      hint: (to, kind, id) => events.push({ type: 'hint', to, hint: { kind, id } }),
      afterCommit: (work) => followUps.push(work),
    });
    return { result, events, followUps };
  });
  for (const event of events) ctx.events.publish(event);
  for (const work of followUps) await work();
  return result;
}
