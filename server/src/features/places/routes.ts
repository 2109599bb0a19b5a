import type { Point } from '#core/geo.ts';
import { LIMITS } from '#core/limits.ts';
import type { placesRoutes } from '#core/places/contract.ts';
import { foldWords } from '#core/places/words.ts';
import type { Handlers } from '#server/http/handler.ts';
import { citiesOf } from './cities/held.ts';
import { countryName, searchCities } from './cities/search.ts';
import { placesNear, searchPlaces } from './gazetteer.ts';
import type { KnownPlace } from './known-places.ts';
import { describeBasemap } from './tiles.ts';
import { timeZoneAt } from './time-zone.ts';

const AROUND_M = 5000;

const pointIn = ({ lat, lng }: Partial<Point>) =>
  lat === undefined || lng === undefined ? undefined : { lat, lng };

const pageOf = (places: KnownPlace[]) => ({
  items: places.map((place) => ({ ...place, timeZone: timeZoneAt(place) })),
  next: null,
});

export const handlers: Handlers<typeof placesRoutes> = {
  async 'GET /places'(ctx, { query }) {
    const typed = foldWords(query.q);
    const near = pointIn(query);
    const wanted = { limit: LIMITS.pageSize, categories: query.category && [query.category] };
    if (typed.length > 0) return pageOf(await searchPlaces(ctx, typed, near, wanted));
    if (query.q || !near) return pageOf([]);
    return pageOf(await placesNear(ctx, near, { ...wanted, withinM: AROUND_M }));
  },
  async 'GET /cities'(ctx, { query, viewer: { language } }) {
    const cities = searchCities(await citiesOf(ctx), query.q, pointIn(query));
    const items = cities.map((city) => ({
      ...city,
      region: city.region ?? undefined,
      countryName: countryName(city.country, language),
    }));
    return { items, next: null };
  },
  'GET /time-zone': (_ctx, { query }) => ({ timeZone: timeZoneAt(query) }),
  'GET /basemap': describeBasemap,
};
