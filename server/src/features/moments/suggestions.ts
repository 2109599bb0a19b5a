import type { Point } from '#core/geo.ts';
import { LIMITS } from '#core/limits.ts';
import { ACTIVITY_NAMES, type Activity } from '#core/moments/activities.ts';
import { SPOTS } from '#core/moments/capacity.ts';
import type { Suggestion, Venue } from '#core/moments/contract.ts';
import { CUSTOMS, MOST_SUGGESTIONS, usualIdeas } from '#core/moments/customs.ts';
import { NEARBY } from '#core/moments/nearby.ts';
import type { PlaceCategory } from '#core/places/categories.ts';
import { fitsLength } from '#core/text.ts';
import type { Viewer } from '#server/access/viewer.ts';
import type { Context } from '#server/context.ts';
import { placesNear } from '#server/features/places/gazetteer.ts';
import { timeZoneAt } from '#server/features/places/time-zone.ts';

/** The few nearest known places, as a Moment would name them. */
export async function venuesNear(
  ctx: Context,
  point: Point,
  withinM: number,
  categories?: PlaceCategory[],
): Promise<Venue[]> {
  const places = await placesNear(ctx, point, { withinM, categories, limit: MOST_SUGGESTIONS });
  return places
    .filter(({ name }) => fitsLength(name, LIMITS.text.placeName))
    .map(({ name, lat, lng }) => ({ placeName: name, lat, lng }));
}

/** It never names the place, since a title shows on the public share page. */
export const titleFor = ({ language }: Viewer, activity: Activity) =>
  ACTIVITY_NAMES[language][activity];

/** The activities whose usual time comes soonest, each at a different place that suits it. */
export async function suggestMoments(
  ctx: Context,
  viewer: Viewer,
  wanted: Point & { activity?: Activity; day?: string },
) {
  const ideas = usualIdeas(timeZoneAt(wanted), ctx.clock.now(), wanted);
  const items: Suggestion[] = [];
  for (const { activity, startsAt } of ideas) {
    const venues = await venuesNear(ctx, wanted, NEARBY.radiusM, CUSTOMS[activity].at);
    const venue = venues.find(({ placeName }) =>
      items.every((item) => item.placeName !== placeName),
    );
    if (!venue) continue;
    items.push({
      ...venue,
      activity,
      title: titleFor(viewer, activity),
      startsAt,
      timeZone: timeZoneAt(venue),
      spots: SPOTS.default,
      acceptance: 'auto',
      audience: 'public',
    });
    if (items.length === MOST_SUGGESTIONS) break;
  }
  return { items, next: null };
}
