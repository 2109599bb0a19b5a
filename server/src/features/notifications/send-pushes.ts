import { sql as raw } from 'kysely';
import type { Kind } from '#core/notifications/kinds.ts';
import { DAY, HOUR, MINUTE, SECOND } from '#core/time.ts';
import type { Context } from '#server/context.ts';
import { unreadTotals } from '#server/features/chat/unread.ts';
import type { Delivery, Push } from '#server/ports/push.ts';
import { selectFacts, stands, wasReadInChat } from './facts.ts';
import { unreadCounts } from './inbox.ts';
import { fitForPush, writerFor } from './render.ts';
import { nextTryAt } from './retry.ts';

const PUSHES_AT_ONCE = 500;

/** After this long a push would only mislead. Other kinds last a day. */
const LIFE_MS: Partial<Record<Kind, number>> = {
  meet_now: HOUR,
  friend_free: 90 * MINUTE,
  reminder: 2 * HOUR,
};

const duePushes = ({ db, clock }: Context) =>
  selectFacts(db.read, 'pushQueue')
    .innerJoin('pushTokens', (join) => join.on('pushTokens.key', '=', raw<number>`n."tokenKey"`))
    .innerJoin('members', 'members.key', 'n.memberKey')
    .select(['pushTokens.key as tokenKey', 'token', 'members.language', stands.as('stands')])
    .where(raw`n."dueAt"`, '<=', clock.now())
    .orderBy(raw`n."dueAt"`)
    .orderBy('n.key')
    .limit(PUSHES_AT_ONCE)
    .execute();

type Due = Awaited<ReturnType<typeof duePushes>>[number];

const secondsLeft = ({ kind, createdAt }: Due, now: number) =>
  Math.floor((createdAt + (LIFE_MS[kind] ?? DAY) - now) / SECOND);

/** Written at each try, so a push that waited holds only what its reader may see by then. */
async function writePushes(ctx: Context, rows: Due[]) {
  const pushes = new Map<Due, Push>();
  const byReader = Map.groupBy(rows, ({ memberKey }) => memberKey);
  if (byReader.size === 0) return pushes;
  const notifications = await unreadCounts(ctx.db.read, [...byReader.keys()]);
  const messages = await unreadTotals(ctx.db.read, [...byReader.keys()]);
  for (const [key, theirs] of byReader) {
    const write = await writerFor(ctx, { key, language: theirs[0]?.language ?? 'en' }, theirs);
    const badge = (notifications.get(key) ?? 0) + (messages.get(key) ?? 0);
    for (const row of theirs) {
      const ttlSeconds = secondsLeft(row, ctx.clock.now());
      pushes.set(row, { ...fitForPush(write(row)), to: row.token, badge, ttlSeconds });
    }
  }
  return pushes;
}

function settle(ctx: Context, outcomes: { row: Due; delivery?: Delivery }[]) {
  const now = ctx.clock.now();
  const rowsThat = (matches: (status?: Delivery['status']) => boolean) =>
    outcomes.filter(({ delivery }) => matches(delivery?.status)).map(({ row }) => row);
  const again = rowsThat((status) => status === 'retry');
  const done = rowsThat((status) => status !== 'retry').map(({ key }) => key);
  const dead = rowsThat((status) => status === 'invalid').map(({ tokenKey }) => tokenKey);
  const tickets = outcomes.flatMap(({ row: { tokenKey }, delivery }) =>
    delivery?.status === 'sent' && delivery.ticket
      ? { ticket: delivery.ticket, tokenKey, createdAt: now }
      : [],
  );
  return ctx.db.write(async (sql) => {
    if (done.length > 0) await sql.deleteFrom('pushQueue').where('key', 'in', done).execute();
    if (dead.length > 0) await sql.deleteFrom('pushTokens').where('key', 'in', dead).execute();
    if (tickets.length > 0) {
      const insert = sql.insertInto('pushTickets').values(tickets);
      await insert.onConflict((conflict) => conflict.doNothing()).execute();
    }
    if (again.length > 0) {
      const dueAt = nextTryAt(Math.max(...again.map(({ createdAt }) => createdAt)), now);
      const keys = again.map(({ key }) => key);
      await sql.updateTable('pushQueue').set({ dueAt }).where('key', 'in', keys).execute();
    }
  });
}

function logFailures({ log }: Context, deliveries: Delivery[]) {
  const failures = deliveries.filter((delivery) => 'cause' in delivery);
  for (const [cause, alike] of Map.groupBy(failures, (failure) => failure.cause))
    log.warn({ cause, pushes: alike.length, status: alike[0]?.status }, 'pushes not sent');
}

export async function sendPushes(ctx: Context): Promise<void> {
  let rows: Due[];
  do {
    rows = await duePushes(ctx);
    if (rows.length === 0) return;
    const now = ctx.clock.now();
    const wanted = rows.filter(
      (row) => row.stands && !wasReadInChat(row) && secondsLeft(row, now) > 0,
    );
    const pushes = await writePushes(ctx, wanted);
    const deliveries = await ctx.push.send([...pushes.values()]);
    const byRow = new Map([...pushes.keys()].map((row, index) => [row, deliveries[index]]));
    logFailures(ctx, deliveries);
    await settle(
      ctx,
      rows.map((row) => ({ row, delivery: byRow.get(row) })),
    );
  } while (rows.length === PUSHES_AT_ONCE);
}
