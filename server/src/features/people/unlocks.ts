import { randomUUID } from 'node:crypto';
import { refusal } from '#core/contract/errors.ts';
import { hasExpired, senderView, UNLOCK_LIFE_MS } from '#core/people/unlocks.ts';
import { currentVisibility } from '#core/presence/visibility.ts';
import { requirePerson } from '#server/access/people.ts';
import { reachable } from '#server/access/reachable.ts';
import type { Viewer } from '#server/access/viewer.ts';
import type { Context } from '#server/context.ts';
import type { Sql } from '#server/db/database.ts';
import { spend } from '#server/db/rate-limits.ts';
import { transact, type Change } from '#server/events/change.ts';
import { notify } from '#server/features/notifications/notify.ts';
import { connect } from './connections.ts';
import { lockPair, requestsBetween } from './pairs.ts';

/** The requests that wait for a member's answer. The caller chooses the columns. */
export const incomingUnlocks = (sql: Sql, viewerKey: number, now: number) =>
  sql
    .selectFrom('unlockRequests')
    .where('unlockRequests.toKey', '=', viewerKey)
    .where('unlockRequests.createdAt', '>', now - UNLOCK_LIFE_MS)
    .where('unlockRequests.declinedAt', 'is', null)
    .where('unlockRequests.withdrawnAt', 'is', null)
    .where(reachable(viewerKey, 'unlockRequests.fromKey'));

async function accept(change: Change, fromKey: number, toKey: number) {
  if (!(await connect(change, fromKey, toKey, 'unlock'))) throw refusal('not_found');
  await notify(change, { to: [fromKey], kind: 'unlock_accepted', actorKey: toKey });
}

async function ask(change: Change, fromKey: number, toKey: number) {
  const { sql, now } = change;
  await lockPair(change, fromKey, toKey);
  const connection = await sql
    .selectFrom('connections')
    .select('source')
    .where((eb) => eb.and({ memberKey: fromKey, otherKey: toKey }))
    .executeTakeFirst();
  if (connection) return 'accepted';

  const { mine, theirs } = await requestsBetween(sql, fromKey, toKey);
  if (senderView(theirs, now) === 'sent') {
    await accept(change, toKey, fromKey);
    return 'accepted';
  }
  const standing = senderView(mine, now);
  if (standing === 'sent') return 'pending';
  if (standing === 'waiting') throw refusal('unlock_too_soon');

  await spend(change, 'unlockRequests', fromKey);
  // Withdrawing and asking again neither rings twice nor gets round a decline.
  const resumed = mine && !hasExpired(mine, now);
  const { createdAt, declinedAt } = resumed ? mine : { createdAt: now, declinedAt: null };
  const request = { createdAt, declinedAt, withdrawnAt: null };
  await sql
    .insertInto('unlockRequests')
    .values({ id: randomUUID(), fromKey, toKey, ...request })
    .onConflict((conflict) => conflict.columns(['fromKey', 'toKey']).doUpdateSet(request))
    .execute();
  if (declinedAt !== null) return 'pending';
  change.hint([toKey], 'request');
  if (!resumed) await notify(change, { to: [toKey], kind: 'unlock_request', actorKey: fromKey });
  return 'pending';
}

export async function requestUnlock(ctx: Context, viewer: Viewer, id: string) {
  const { key, person } = await requirePerson(ctx, viewer, id);
  if (key === viewer.key) throw refusal('forbidden');
  if (person.connected) return 'accepted';
  if (person.crossings === 0) throw refusal('no_crossing');
  if (currentVisibility(viewer, ctx.clock.now()) === 'invisible') throw refusal('invisible_sender');
  return transact(ctx, (change) => ask(change, viewer.key, key));
}

export async function withdraw({ sql, now, hint }: Change, fromKey: number, toKey: number) {
  const withdrawn = await sql
    .updateTable('unlockRequests')
    .set({ withdrawnAt: now })
    .where((eb) => eb.and({ fromKey, toKey }))
    .where('withdrawnAt', 'is', null)
    .where('createdAt', '>', now - UNLOCK_LIFE_MS)
    .returning('key')
    .executeTakeFirst();
  if (withdrawn) hint([toKey], 'request');
}

export async function withdrawUnlock(ctx: Context, viewer: Viewer, id: string) {
  const { key } = await requirePerson(ctx, viewer, id);
  await transact(ctx, (change) => withdraw(change, viewer.key, key));
}

/** `false` when no such request waits for the viewer. A decline tells its sender nothing. */
export const answerUnlock = (ctx: Context, viewer: Viewer, id: string, accepted: boolean) =>
  transact(ctx, async (change) => {
    const { sql, now } = change;
    const waiting = incomingUnlocks(sql, viewer.key, now).select('fromKey').where('id', '=', id);
    const request = await waiting.executeTakeFirst();
    if (!request) return false;
    await lockPair(change, viewer.key, request.fromKey);
    // It may have been withdrawn while the lock was awaited.
    if (!(await waiting.executeTakeFirst())) return false;

    if (accepted) await accept(change, request.fromKey, viewer.key);
    else
      await sql
        .updateTable('unlockRequests')
        .set({ declinedAt: now })
        .where('id', '=', id)
        .execute();
    change.hint([viewer.key], 'request');
    return true;
  });
