import type { Context } from '#server/context.ts';
import { isOutage } from '#server/db/faults.ts';
import { gathered } from '#server/db/gathered.ts';
import { transact, type Change } from './change.ts';

/**
 * A busy action, whose requests share a transaction when they arrive together. If that fails, each
 * is run again in one of its own, so that one's refusal is never another's.
 */
export function transactTogether<Item, Result>(
  action: (change: Change, items: Item[]) => Promise<Result[]>,
) {
  const run = (ctx: Context, items: Item[]) => transact(ctx, (change) => action(change, items));
  return gathered<Context, Item, Result>((ctx, items) =>
    run(ctx, items).catch((error: Error) => {
      if (items.length === 1 || isOutage(error)) throw error;
      return items.map(async (item) => (await run(ctx, [item]))[0]!);
    }),
  );
}

/** As `Promise.all`, but a failure waits for the others, so that no SQL outlives its transaction. */
export async function sideBySide<Result>(steps: Promise<Result>[]) {
  await Promise.allSettled(steps);
  return Promise.all(steps);
}
