import { DAY, MINUTE } from '#core/time.ts';
import type { Context } from '#server/context.ts';

const ROWS_AT_ONCE = 500;
const INBOX_KEPT_MS = 30 * DAY;

/** Expo has a receipt 15 minutes after its ticket, and keeps it for a day. */
const RECEIPT = { readyMs: 15 * MINUTE, keptMs: DAY };

/** Deletes the tokens that a push's receipt, and not yet its ticket, showed to be dead. */
export async function readReceipts({ db, clock, push, log }: Context): Promise<void> {
  const now = clock.now();
  await db.write((sql) =>
    sql
      .deleteFrom('pushTickets')
      .where('createdAt', '<', now - RECEIPT.keptMs)
      .execute(),
  );
  const ready = db.read
    .selectFrom('pushTickets')
    .selectAll()
    .where('createdAt', '<=', now - RECEIPT.readyMs)
    .orderBy('createdAt')
    .limit(ROWS_AT_ONCE);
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

export async function purgeInboxes({ db, clock }: Context): Promise<void> {
  const cutoff = clock.now() - INBOX_KEPT_MS;
  let deleted: bigint;
  do {
    ({ numDeletedRows: deleted } = await db.write((sql) => {
      const old = sql.selectFrom('notifications').select('key').where('createdAt', '<', cutoff);
      return sql
        .deleteFrom('notifications')
        .where('key', 'in', old.limit(ROWS_AT_ONCE))
        .executeTakeFirstOrThrow();
    }));
  } while (deleted >= ROWS_AT_ONCE);
}
