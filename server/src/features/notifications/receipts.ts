import { DAY, MINUTE } from '#core/time.ts';
import type { Context } from '#server/context.ts';
import { deleteBelow } from '#server/jobs/purge.ts';

const TICKETS_AT_ONCE = 500;

/** Expo has a receipt 15 minutes after its ticket, and keeps it for a day. */
const RECEIPT = { readyMs: 15 * MINUTE, keptMs: DAY };

/** Deletes the tokens that a push's receipt, and not yet its ticket, showed to be dead. */
export async function readReceipts({ db, clock, push, log }: Context): Promise<void> {
  const now = clock.now();
  await deleteBelow({ db }, 'pushTickets', 'createdAt', now - RECEIPT.keptMs);
  const ready = db.read
    .selectFrom('pushTickets')
    .selectAll()
    .where('createdAt', '<=', now - RECEIPT.readyMs)
    .orderBy('createdAt')
    .limit(TICKETS_AT_ONCE);
  for (let rows = await ready.execute(); rows.length > 0; rows = await ready.execute()) {
    const tickets = rows.map(({ ticket }) => ticket);
    const answer = await push.invalidTickets?.(tickets).catch(() => null);
    if (answer === null) return log.warn('push receipts not read');
    const invalid = new Set(answer);
    const dead = rows.filter(({ ticket }) => invalid.has(ticket)).map(({ tokenKey }) => tokenKey);
    const newest = Math.max(...rows.map(({ createdAt }) => createdAt));
    await db.write(async (sql) => {
      if (dead.length > 0) await sql.deleteFrom('pushTokens').where('key', 'in', dead).execute();
      await sql
        .deleteFrom('pushTickets')
        .where('createdAt', '<=', newest)
        .where('ticket', 'in', tickets)
        .execute();
    });
  }
}
