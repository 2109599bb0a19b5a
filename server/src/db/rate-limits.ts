import { sql as raw } from 'kysely';
import { refusal } from '#core/contract/errors.ts';
import { RATES, type Rate, type RateName } from '#core/limits.ts';
import { SECOND } from '#core/time.ts';
import { LARGEST_INTEGER, type Sql } from './database.ts';
import { prepared, type Slots } from './prepared.ts';

/**
 * Limits are rows, written in the action's transaction: a refused action costs nothing, every node
 * shares them, and they follow the server's clock.
 */
interface At {
  sql: Sql;
  now: number;
}

/** A member's key, or any other text that a limit is counted for. */
type Subject = string | number;

interface Use {
  name: string;
  subject: string;
  now: number;
  /** `resetsAt` for a first use. */
  fresh: number;
  /** How far each further use pushes `resetsAt`, and how far it may already be. */
  pushMs: number;
  latest: number;
  most: number;
}

const use = prepared((sql, $: Slots<Use>) => {
  const used = raw.ref('rateLimits.used');
  const resetsAt = raw.ref('rateLimits.resetsAt');
  const over = raw`${resetsAt} <= ${$('now')}`;
  return sql
    .insertInto('rateLimits')
    .values({ name: $('name'), subject: $('subject'), used: 1, resetsAt: $('fresh') })
    .onConflict((conflict) =>
      conflict
        .columns(['subject', 'name'])
        .doUpdateSet({
          used: raw`case when ${over} then 1 else ${used} + 1 end`,
          resetsAt: raw`case when ${over} then ${$('fresh')} else ${resetsAt} + ${$('pushMs')} end`,
        })
        .where(raw<boolean>`${over} or (${used} < ${$('most')} and ${resetsAt} <= ${$('latest')})`),
    )
    .returning('used');
});

/** Counts one use of a limit whose size is a setting. */
export async function spendAt({ sql, now }: At, name: string, who: Subject, rate: Rate) {
  const subject = String(who);
  const { periodMs, pushMs, aheadMs, most } =
    'burst' in rate
      ? {
          periodMs: rate.refillMs,
          pushMs: rate.refillMs,
          aheadMs: (rate.burst - 1) * rate.refillMs,
          most: LARGEST_INTEGER,
        }
      : { periodMs: rate.perMs, pushMs: 0, aheadMs: null, most: rate.most };
  const latest = aheadMs === null ? Number.MAX_SAFE_INTEGER : now + aheadMs;
  const counted = await use(sql, {
    name,
    subject,
    now,
    fresh: now + periodMs,
    pushMs,
    latest,
    most,
  });
  if (counted.some(({ used }) => used <= most)) return;

  const { resetsAt } = await sql
    .selectFrom('rateLimits')
    .select('resetsAt')
    .where((eb) => eb.and({ name, subject }))
    .executeTakeFirstOrThrow();
  const retryAfterSeconds = Math.ceil((resetsAt - now - (aheadMs ?? 0)) / SECOND);
  const message = `The limit "${name}" was reached. Try again in ${retryAfterSeconds} s.`;
  throw refusal('rate_limited', { limit: name, retryAfterSeconds, message });
}

/** Counts one use, or refuses with the limit's name and the wait. */
export const spend = (at: At, name: RateName, who: Subject) => spendAt(at, name, who, RATES[name]);

/** Gives back a use of a limit by period. */
export async function refund({ sql }: At, name: RateName, who: Subject) {
  await sql
    .updateTable('rateLimits')
    .set((eb) => ({ used: eb('used', '-', 1) }))
    .where((eb) => eb.and({ name, subject: String(who) }))
    .execute();
}
