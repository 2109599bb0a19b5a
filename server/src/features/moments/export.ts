import type { Viewer } from '#server/access/viewer.ts';
import type { Context } from '#server/context.ts';
import { everyItem } from '#server/http/paging.ts';
import { loadAlerts } from './alerts.ts';
import { listMine } from './mine.ts';
import { loadWishes } from './stay-in-touch.ts';

const NOBODY_ELSE = {
  host: undefined,
  participants: undefined,
  pending: undefined,
  offeredTo: undefined,
};

/** The member's Moments as they see them, without the other people. */
export async function exportMoments(ctx: Context, { key }: Viewer) {
  const moments = [];
  for (const moment of await everyItem((cursor) => listMine(ctx, key, cursor))) {
    const stayInTouch = moment.stayInTouchUntil && (await loadWishes(ctx, key, moment.id));
    moments.push({ ...moment, ...NOBODY_ELSE, stayInTouch });
  }
  return { 'moments.json': moments, 'alerts.json': await loadAlerts(ctx.db.read, key) };
}
