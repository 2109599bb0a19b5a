import type { Point } from '#core/geo.ts';
import { squareOf } from '#core/presence/grid.ts';
import { dayNumber } from '#core/time.ts';
import type { Context } from '#server/context.ts';
import { prepared, type Slots } from '#server/db/prepared.ts';
import { spend } from '#server/db/rate-limits.ts';
import type { Change } from '#server/events/change.ts';
import { sideBySide, transactTogether } from '#server/events/shared-change.ts';
import type { PresenceTables } from './tables.ts';

type Look = PresenceTables['mapSquares'];

const selectLook = prepared((sql, $: Slots<Look>) =>
  sql
    .selectFrom('mapSquares')
    .select('square')
    .where('day', '=', $('day'))
    .where('memberKey', '=', $('memberKey'))
    .where('square', '=', $('square')),
);

const insertLook = prepared((sql, $: Slots<Look>) =>
  sql
    .insertInto('mapSquares')
    .values({ day: $('day'), memberKey: $('memberKey'), square: $('square') })
    .onConflict((conflict) => conflict.doNothing())
    .returning('square'),
);

async function spendIfFirst(change: Change, look: Look) {
  const [first] = await insertLook(change.sql, look);
  if (first) await spend(change, 'mapSquares', look.memberKey);
}

const recordLook = transactTogether((change, looks: Look[]) =>
  sideBySide(looks.map((look) => spendIfFirst(change, look))),
);

/** Counts the day's first look at a 5 km square, so that nobody sweeps a country for one dot. */
export async function countSquare(ctx: Context, memberKey: number, centre: Point) {
  const look = { day: dayNumber(ctx.clock.now()), memberKey, square: squareOf(centre) };
  if ((await selectLook(ctx.db.read, look)).length === 0) await recordLook(ctx, look);
}
