import type { Point } from '#core/geo.ts';
import { squareOf } from '#core/presence/grid.ts';
import { DAY } from '#core/time.ts';
import type { Context } from '#server/context.ts';
import { prepared, type Slots } from '#server/db/prepared.ts';
import { spend } from '#server/db/rate-limits.ts';
import { transact } from '#server/events/change.ts';
import type { PresenceTables } from './tables.ts';

const selectLook = prepared((sql, $: Slots<PresenceTables['mapSquares']>) =>
  sql
    .selectFrom('mapSquares')
    .select('square')
    .where('day', '=', $('day'))
    .where('memberKey', '=', $('memberKey'))
    .where('square', '=', $('square')),
);

/** Counts the day's first look at a 5 km square, so that nobody sweeps a country for one dot. */
export async function countSquare(ctx: Context, memberKey: number, centre: Point) {
  const look = { day: Math.floor(ctx.clock.now() / DAY), memberKey, square: squareOf(centre) };
  if ((await selectLook(ctx.db.read, look)).length > 0) return;
  await transact(ctx, async (change) => {
    const first = await change.sql
      .insertInto('mapSquares')
      .values(look)
      .onConflict((conflict) => conflict.doNothing())
      .returning('square')
      .executeTakeFirst();
    if (first) await spend(change, 'mapSquares', memberKey);
  });
}
