import { z } from 'zod';
import { lat, lng, list, queryPoint, text } from '../contract/fields.ts';
import type { RouteTable } from '../contract/route.ts';
import { LIMITS } from '../limits.ts';
import { PLACE_CATEGORIES } from './categories.ts';

const category = z.enum(PLACE_CATEGORIES);

const place = z.object({
  name: z.string(),
  lat,
  lng,
  category,
  /** A street or a city, to tell namesakes apart. */
  address: z.string().optional(),
  timeZone: z.string(),
});
export type Place = z.infer<typeof place>;

const city = z.object({
  name: z.string(),
  /** ISO 3166-1, such as `FR`. */
  country: z.string(),
  /** In the member's language. */
  countryName: z.string(),
  /** A state or canton, where it has a code that people know, such as `TX`. */
  region: z.string().optional(),
  lat,
  lng,
});

const opening = z.object({
  /** The middle of the server's town, if it knows one. No member's position has a part in it. */
  town: z.object({ lat, lng }).optional(),
});

const basemap = z.discriminatedUnion('kind', [
  /** Imported streets. `tiles` is a path on this server, with `{z}/{x}/{y}` in it. */
  opening.extend({
    kind: z.literal('own'),
    tiles: z.string(),
    minZoom: z.number(),
    maxZoom: z.number(),
  }),
  /** The address of another server's TileJSON. */
  opening.extend({ kind: z.literal('hosted'), url: z.string() }),
  opening.extend({ kind: z.literal('none') }),
]);
export type Basemap = z.infer<typeof basemap>;

const search = queryPoint.partial().extend({ q: text(LIMITS.text.placeName).default('') });

export const placesRoutes = {
  'GET /places': {
    summary: 'Places whose words begin as typed, near ones first. With no `q`, those within 5 km',
    access: 'signedIn',
    query: search.extend({ category: category.optional() }),
    response: list(place),
  },
  'GET /cities': {
    summary: 'Cities by name, large and near ones first. With no `q`, those around the point',
    access: 'signedIn',
    query: search,
    response: list(city),
  },
  'GET /time-zone': {
    summary: 'The time zone of a point, such as a dropped pin',
    access: 'signedIn',
    query: queryPoint,
    response: z.object({ timeZone: z.string() }),
  },
  'GET /basemap': {
    summary: "Where the web map's streets come from, and the middle of the town",
    access: 'signedIn',
    response: basemap,
  },
} satisfies RouteTable;
