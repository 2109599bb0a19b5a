import { sql as raw, type SqlBool } from 'kysely';
import { INVOLVED } from '#core/moments/lifecycle.ts';
import { TIMING } from '#core/moments/timing.ts';
import type { Context } from '#server/context.ts';
import { openCursor, PAGE_ROWS, toPage } from '#server/http/paging.ts';
import { loadMoments } from './load.ts';
import { momentVisibleTo } from './visible.ts';

/** Later than any start, so that past Moments rank after coming ones, and in reverse. */
const HORIZON = 2 ** 50;

export const ownMoments = ({ db }: Context, viewerKey: number) =>
  db.read
    .selectFrom('participations')
    .innerJoin('moments', 'moments.key', 'momentKey')
    .select('moments.key')
    .where('memberKey', '=', viewerKey);

async function inOrder(ctx: Context, viewerKey: number, rows: { key: number }[]) {
  const keys = rows.map(({ key }) => key);
  const moments = await loadMoments(ctx, viewerKey, keys);
  return keys.flatMap((key) => moments.get(key) ?? []);
}

export async function listMine(ctx: Context, viewerKey: number, cursor?: string) {
  const now = ctx.clock.now();
  // Every page ranks as the first did, so a Moment that ends meanwhile does not come twice.
  const after = openCursor(ctx, cursor, 'asOf', 'rank', 'key') ?? { asOf: now, rank: 0, key: 0 };
  const rank = raw<number>`case when "endsAt" > ${after.asOf} and "cancelledAt" is null
    and state in (${raw.join(INVOLVED)})
    then "startsAt" else ${raw.lit(HORIZON)} - "startsAt" end`;
  const found = await ownMoments(ctx, viewerKey)
    .select(rank.as('rank'))
    .where(raw<SqlBool>`(${rank}, moments.key) > (${after.rank}, ${after.key})`)
    .where((eb) => eb.or([eb('state', '=', 'accepted'), momentVisibleTo(viewerKey, now)]))
    .orderBy('rank')
    .orderBy('moments.key')
    .limit(PAGE_ROWS)
    .execute();
  const { rows, next } = toPage(ctx, found, (row) => [after.asOf, row.rank, row.key]);
  return { items: await inOrder(ctx, viewerKey, rows), next };
}

export async function listPrompts(ctx: Context, viewerKey: number) {
  const now = ctx.clock.now();
  const { afterEndMs, forMs } = TIMING.stayInTouch;
  const recent = await ownMoments(ctx, viewerKey)
    .where('state', '=', 'accepted')
    .where('wishedAt', 'is', null)
    .where('cancelledAt', 'is', null)
    .where('startsAt', '<=', now + TIMING.reminderMs)
    .where('endsAt', '>', now - afterEndMs - forMs)
    .orderBy('startsAt', 'desc')
    .limit(PAGE_ROWS)
    .execute();
  const moments = await inOrder(ctx, viewerKey, recent);
  return { items: moments.filter(({ prompt }) => prompt), next: null };
}
