import { refusal } from '#core/contract/errors.ts';
import { loadPeople, requirePerson } from '#server/access/people.ts';
import { reachable } from '#server/access/reachable.ts';
import type { Viewer } from '#server/access/viewer.ts';
import type { Context } from '#server/context.ts';
import { transact, type Change } from '#server/events/change.ts';
import { closeDirectThread, openDirectThread } from '#server/features/chat/threads.ts';
import { openCursor, PAGE_ROWS, toPage } from '#server/http/paging.ts';
import { lockPair } from './pairs.ts';
import type { PeopleTables } from './tables.ts';

type Source = PeopleTables['connections']['source'];

function tellBoth({ hint }: Change, [a, b]: Awaited<ReturnType<typeof lockPair>>) {
  hint([a.key], 'person', b.id);
  hint([b.key], 'person', a.id);
  hint([a.key, b.key], 'request');
}

/** Makes a Connection and its thread. `false` if there was one, or if one cannot reach the other. */
export async function connect(change: Change, a: number, b: number, source: Source) {
  const { sql, now: createdAt } = change;
  const pair = await lockPair(change, a, b);
  const { allowed } = await sql
    .selectNoFrom((eb) => eb.and([reachable(a, b), reachable(b, a)]).as('allowed'))
    .executeTakeFirstOrThrow();
  if (!allowed) return false;

  const made = await sql
    .insertInto('connections')
    .values([
      { memberKey: a, otherKey: b, source, createdAt },
      { memberKey: b, otherKey: a, source, createdAt },
    ])
    .onConflict((conflict) => conflict.doNothing())
    .returning('memberKey')
    .executeTakeFirst();
  if (!made) return false;
  await sql
    .deleteFrom('unlockRequests')
    .where('fromKey', 'in', [a, b])
    .where('toKey', 'in', [a, b])
    .execute();
  await openDirectThread(change, a, b);
  tellBoth(change, pair);
  return true;
}

/** Ends a Connection, if there is one, and closes its thread. */
export async function disconnect(change: Change, a: number, b: number) {
  const pair = await lockPair(change, a, b);
  const ended = await change.sql
    .deleteFrom('connections')
    .where('memberKey', 'in', [a, b])
    .where('otherKey', 'in', [a, b])
    .returning('memberKey')
    .executeTakeFirst();
  if (!ended) return;
  await closeDirectThread(change, a, b);
  tellBoth(change, pair);
}

export async function removeConnection(ctx: Context, viewer: Viewer, id: string) {
  const { key, person } = await requirePerson(ctx, viewer, id);
  if (!person.connected || key === viewer.key) throw refusal('not_found');
  await transact(ctx, (change) => disconnect(change, viewer.key, key));
}

export async function listConnections(ctx: Context, viewer: Viewer, cursor?: string) {
  const after = openCursor(ctx, cursor, 'createdAt', 'otherKey');
  let query = ctx.db.read
    .selectFrom('connections')
    .select(['createdAt', 'otherKey'])
    .where('memberKey', '=', viewer.key)
    .where(reachable(viewer.key, 'connections.otherKey'));
  if (after) {
    query = query.where((eb) =>
      eb(eb.refTuple('createdAt', 'otherKey'), '<', eb.tuple(after.createdAt, after.otherKey)),
    );
  }
  const found = await query
    .orderBy('createdAt', 'desc')
    .orderBy('otherKey', 'desc')
    .limit(PAGE_ROWS)
    .execute();
  const { rows, next } = toPage(ctx, found, (row) => [row.createdAt, row.otherKey]);
  const keys = rows.map((row) => row.otherKey);
  const people = await loadPeople(ctx, viewer.key, keys);
  return { items: keys.flatMap((key) => people.get(key) ?? []), next };
}
