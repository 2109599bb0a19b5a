import { NEARBY } from '#core/moments/nearby.ts';
import { squaresAround } from '#core/presence/grid.ts';
import type { Change } from '#server/events/change.ts';
import { directionOf } from './direction.ts';
import type { MomentRow } from './tables.ts';
import { publicPoint } from './visible.ts';

/**
 * A Moment is filed under every square from which it is nearby. That costs a dozen rows a write,
 * and makes a page of Nearby one short stretch of one index, however many Moments there are.
 */
export function listingsOf(moment: MomentRow, now: number) {
  const { key: momentKey, startsAt, activity, day, language } = moment;
  // A manual Moment takes no requests once it has started.
  const until = moment.acceptance === 'auto' ? moment.endsAt : startsAt;
  if (moment.audience !== 'public' || moment.cancelledAt !== null || until <= now) return [];
  const point = publicPoint(moment);
  const listing = { momentKey, startsAt, until, activity, day, language, ...directionOf(point) };
  return squaresAround(point, NEARBY.radiusM).map((square) => ({ square, ...listing }));
}

export async function relist({ sql, now }: Change, moment: MomentRow) {
  await sql.deleteFrom('listings').where('momentKey', '=', moment.key).execute();
  const listings = listingsOf(moment, now);
  if (listings.length > 0) await sql.insertInto('listings').values(listings).execute();
}
