import { distance, type Point } from '#core/geo.ts';
import type { PlaceCategory } from '#core/places/categories.ts';
import type { Context } from '#server/context.ts';
import { readKnownPlaces, type KnownPlace } from './known-places.ts';

interface NearOptions {
  withinM: number;
  limit: number;
  categories?: readonly PlaceCategory[];
}

export async function placesNear(
  ctx: Pick<Context, 'db'>,
  point: Point,
  options: NearOptions,
): Promise<KnownPlace[]> {
  return (await Array.fromAsync(readKnownPlaces(ctx.db.read)))
    .flat()
    .filter(
      (place) =>
        distance(place, point) <= options.withinM &&
        (options.categories?.includes(place.category) ?? true),
    )
    .sort((a, b) => distance(a, point) - distance(b, point))
    .slice(0, options.limit);
}

export async function isKnownPlace(ctx: Pick<Context, 'db'>, point: Point): Promise<boolean> {
  return (await placesNear(ctx, point, { withinM: 1, limit: 1 })).length > 0;
}
