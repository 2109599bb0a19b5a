import { randomUUID } from 'node:crypto';
import { sql as raw } from 'kysely';
import { chunks } from '#core/chunks.ts';
import { KINDS } from '#core/notifications/kinds.ts';
import { reachable } from '#server/access/reachable.ts';
import type { Context } from '#server/context.ts';
import type { Sql } from '#server/db/database.ts';
import { transact, type Change } from '#server/events/change.ts';
import type { Subject } from './tables.ts';

const NOTICES_AT_ONCE = 200;

type Addressed = Subject & { memberKey: number };

/** A reader who cannot reach the actor gets nothing, not even the hint that there was something. */
async function keepReachable(sql: Sql, addressed: Addressed[]) {
  const pairOf = ({ memberKey, actorKey }: Pick<Addressed, 'memberKey' | 'actorKey'>) =>
    `${memberKey} ${actorKey}`;
  const pairs = [...new Map(addressed.map((one) => [pairOf(one), one])).values()].map(
    ({ memberKey, actorKey }) => raw`(cast(${memberKey} as bigint), cast(${actorKey} as bigint))`,
  );
  const { rows } = await raw<Addressed>`
    with pairs ("memberKey", "actorKey") as (values ${raw.join(pairs)})
    select pairs.* from pairs join members on members.key = pairs."memberKey"
    where members."suspendedAt" is null
      and (pairs."actorKey" is null or ${reachable('pairs.memberKey', 'pairs.actorKey')})
  `.execute(sql);
  const kept = new Set(rows.map(pairOf));
  return addressed.filter((one) => kept.has(pairOf(one)));
}

async function fillInboxes({ sql, hint }: Change, addressed: Addressed[]) {
  const latest = new Map(
    addressed.map((one) => [one.threadKey ? `${one.memberKey} ${one.threadKey}` : one, one]),
  );
  await sql
    .insertInto('notifications')
    .values([...latest.values()].map((one) => ({ ...one, id: randomUUID(), read: 0 as const })))
    .onConflict((conflict) =>
      conflict.columns(['memberKey', 'threadKey']).doUpdateSet(({ ref }) => ({
        id: ref('excluded.id'),
        actorKey: ref('excluded.actorKey'),
        messageKey: ref('excluded.messageKey'),
        createdAt: ref('excluded.createdAt'),
        read: 0,
      })),
    )
    .execute();
  hint(readersOf(addressed), 'notification');
}

const readersOf = (addressed: Addressed[]) => [...new Set(addressed.map((one) => one.memberKey))];

async function queuePushes({ sql, now, emit }: Change, addressed: Addressed[]) {
  const readers = readersOf(addressed);
  const tokens = await sql
    .selectFrom('pushTokens')
    .select(['key', 'memberKey'])
    .where('memberKey', 'in', readers)
    .execute();
  if (tokens.length === 0) return;
  const topics = await sql
    .selectFrom('mutedTopics')
    .selectAll()
    .where('memberKey', 'in', readers)
    .execute();
  const muted = new Set(topics.map(({ memberKey, topic }) => `${memberKey} ${topic}`));
  const devices = Map.groupBy(tokens, ({ memberKey }) => memberKey);
  const pushes = addressed
    .filter(({ memberKey, kind }) => !muted.has(`${memberKey} ${KINDS[kind].channel}`))
    .flatMap((one) =>
      (devices.get(one.memberKey) ?? []).map(({ key }) => ({ ...one, tokenKey: key, dueAt: now })),
    );
  for (const rows of chunks(pushes)) {
    await sql.insertInto('pushQueue').values(rows).execute();
    emit({ type: 'push' });
  }
}

const oldestNotices = (sql: Sql) => sql.selectFrom('notices').select('key').orderBy('key');

async function deliverSome(change: Change) {
  const notices = await change.sql
    .deleteFrom('notices')
    .where('key', 'in', oldestNotices(change.sql).limit(NOTICES_AT_ONCE))
    .returningAll()
    .execute();
  const everyone = notices
    .sort((a, b) => a.key - b.key)
    .flatMap(({ key: _, readers, ...subject }) =>
      (JSON.parse(readers) as number[]).map((memberKey) => ({ ...subject, memberKey })),
    );
  for (const some of chunks(everyone)) {
    const addressed = await keepReachable(change.sql, some);
    if (addressed.length === 0) continue;
    await fillInboxes(change, addressed);
    await queuePushes(change, addressed);
  }
}

/** Turns notices into inbox rows and queued pushes, in the transaction that deletes them. */
export async function deliverNotices(ctx: Context): Promise<void> {
  let waiting: unknown[];
  do {
    waiting = await oldestNotices(ctx.db.read).limit(NOTICES_AT_ONCE).execute();
    if (waiting.length > 0) await transact(ctx, deliverSome);
  } while (waiting.length === NOTICES_AT_ONCE);
}
