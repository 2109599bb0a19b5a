import { randomUUID } from 'node:crypto';
import type { Selectable } from 'kysely';
import { refusal } from '#core/contract/errors.ts';
import type { Blocked } from '#core/people/contract.ts';
import { nameOf } from '#core/people/names.ts';
import { toDay } from '#core/time.ts';
import { memberKeyOf, requirePerson } from '#server/access/people.ts';
import { reachable } from '#server/access/reachable.ts';
import type { Viewer } from '#server/access/viewer.ts';
import type { Context } from '#server/context.ts';
import { spend } from '#server/db/rate-limits.ts';
import { transact } from '#server/events/change.ts';
import { separateInMoments } from '#server/features/moments/safety.ts';
import { openCursor, PAGE_ROWS, toPage } from '#server/http/paging.ts';
import { disconnect } from './connections.ts';
import type { PeopleTables } from './tables.ts';
import { withdraw } from './unlocks.ts';

type Block = Selectable<PeopleTables['blocks']>;

const sharedKeys = (block: Block) => JSON.parse(block.sharedMoments) as number[];

/** Loads what the blocks refer to, and gives the function that shapes one of them. */
async function shaperFor({ db, clock }: Context, blocks: Block[]) {
  const coming = await db.read
    .selectFrom('moments')
    .select(['key', 'id', 'title'])
    .where('key', 'in', [0, ...blocks.flatMap(sharedKeys)])
    .where('endsAt', '>', clock.now())
    .where('cancelledAt', 'is', null)
    .execute();
  return (block: Block): Blocked => ({
    id: block.id,
    label: block.label,
    day: toDay(block.createdAt),
    sharedMoments: coming.flatMap(({ key, ...moment }) =>
      sharedKeys(block).includes(key) ? moment : [],
    ),
  });
}

const shape = async (ctx: Context, block: Block) => (await shaperFor(ctx, [block]))(block);

export async function block(
  ctx: Context,
  { key: blockerKey }: Viewer,
  { key: blockedKey, name: label }: { key: number; name: string },
) {
  if (blockedKey === blockerKey) throw refusal('forbidden');
  const made = await transact(ctx, async (change) => {
    await disconnect(change, blockerKey, blockedKey);
    await withdraw(change, blockerKey, blockedKey);
    await withdraw(change, blockedKey, blockerKey);
    const shared = JSON.stringify(await separateInMoments(change, blockerKey, blockedKey));
    change.emit({ type: 'access', members: [blockerKey, blockedKey] });
    change.hint([blockerKey], 'person');
    return change.sql
      .insertInto('blocks')
      .values((eb) => ({
        id: randomUUID(),
        blockerKey,
        blockedKey,
        label,
        // Blocking back must not tell a blocked member where the other will be.
        sharedMoments: eb
          .case()
          .when(reachable(blockerKey, blockedKey))
          .then(shared)
          .else('[]')
          .end(),
        createdAt: change.now,
      }))
      .onConflict((conflict) =>
        conflict.columns(['blockerKey', 'blockedKey']).doUpdateSet({ blockerKey }),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
  });
  return shape(ctx, made);
}

export const findBlock = (
  { db }: Context,
  viewer: Viewer,
  by: 'members.id' | 'blocks.id',
  id: string,
) =>
  db.read
    .selectFrom('blocks')
    .innerJoin('members', 'members.key', 'blockedKey')
    .selectAll('blocks')
    .where('blockerKey', '=', viewer.key)
    .where(by, '=', id)
    .executeTakeFirst();

export async function blockPerson(ctx: Context, viewer: Viewer, id: string) {
  const already = await findBlock(ctx, viewer, 'members.id', id);
  if (already) return shape(ctx, already);
  const { key, person } = await requirePerson(ctx, viewer, id);
  return block(ctx, viewer, { key, name: nameOf(person) });
}

/** Restores no Connection. Undoing a block that is not there is no error. */
export const unblock = (
  ctx: Context,
  viewer: Viewer,
  which: { id: string } | { blockedKey: number },
) =>
  transact(ctx, async (change) => {
    const undone = await change.sql
      .deleteFrom('blocks')
      .where((eb) => eb.and({ ...which, blockerKey: viewer.key }))
      .returning('key')
      .executeTakeFirst();
    if (undone) await spend(change, 'unblocks', viewer.key);
    change.hint([viewer.key], 'person');
  });

export async function unblockPerson(ctx: Context, viewer: Viewer, id: string) {
  const blockedKey = await memberKeyOf(ctx.db.read, id);
  await unblock(ctx, viewer, { blockedKey: blockedKey ?? 0 });
}

export async function listBlocks(ctx: Context, viewer: Viewer, cursor?: string) {
  const found = await ctx.db.read
    .selectFrom('blocks')
    .selectAll()
    .where('blockerKey', '=', viewer.key)
    .where('key', '<', openCursor(ctx, cursor, 'key')?.key ?? Number.MAX_SAFE_INTEGER)
    .orderBy('key', 'desc')
    .limit(PAGE_ROWS)
    .execute();
  const { rows, next } = toPage(ctx, found, (row) => [row.key]);
  return { items: rows.map(await shaperFor(ctx, rows)), next };
}
