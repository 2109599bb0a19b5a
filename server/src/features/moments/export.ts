import type { Viewer } from '#server/access/viewer.ts';
import type { Context } from '#server/context.ts';
import { everyItem } from '#server/http/paging.ts';
import { loadAlerts } from './alerts.ts';
import { listMine, ownMoments } from './mine.ts';
import { loadWishes } from './stay-in-touch.ts';
import { descriptionFor } from './visible.ts';

const NOBODY_ELSE = {
  host: undefined,
  participants: undefined,
  pending: undefined,
  offeredTo: undefined,
};

async function descriptionsFor(ctx: Context, memberKey: number) {
  const rows = await ownMoments(ctx, memberKey)
    .select(['moments.id', descriptionFor(memberKey)])
    .execute();
  return new Map(rows.map(({ id, description }) => [id, description]));
}

/** The member's Moments as they see them, without the other people. */
export async function exportMoments(ctx: Context, { key }: Viewer) {
  const descriptions = await descriptionsFor(ctx, key);
  const moments = [];
  for (const moment of await everyItem((cursor) => listMine(ctx, key, cursor))) {
    const stayInTouch = moment.stayInTouchUntil && (await loadWishes(ctx, key, moment.id));
    const description = descriptions.get(moment.id) || undefined;
    moments.push({ ...moment, ...NOBODY_ELSE, description, stayInTouch });
  }
  return { 'moments.json': moments, 'alerts.json': await loadAlerts(ctx.db.read, key) };
}
