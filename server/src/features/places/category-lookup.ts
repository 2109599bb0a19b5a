import { distance, METRES_PER_DEGREE, RADIANS, type Point } from '#core/geo.ts';
import type { Sql } from '#server/db/database.ts';
import { readKnownPlaces } from './known-places.ts';

type Category = 'cafe' | 'gym' | 'other' | 'street';
export type CategoryLookup = (lat: number, lng: number) => Category;

const REACH_M = 40;
const CELLS_PER_DEGREE = 1000;
const COLUMNS = 360 * CELLS_PER_DEGREE;

const cellOf = (degrees: number) => Math.floor(degrees * CELLS_PER_DEGREE);

/** A small integer, which a Map finds fastest. Cells may share one, since distances are checked. */
const bucketOf = (row: number, column: number) =>
  (Math.imul(row, 0x9e3779b1) + ((column + COLUMNS) % COLUMNS)) & 0x3fffffff;

function* bucketsInReach({ lat, lng }: Point) {
  const north = REACH_M / METRES_PER_DEGREE;
  const east = Math.min(180, north / Math.cos(Math.min(90, Math.abs(lat) + north) * RADIANS));
  for (let row = cellOf(lat - north); row <= cellOf(lat + north); row++) {
    for (let column = cellOf(lng - east); column <= cellOf(lng + east); column++) {
      yield bucketOf(row, column);
    }
  }
}

/**
 * Gives a crossing the category of the nearest known place within 40 m. The crossing job asks
 * millions of times, so each place is filed under every cell it reaches and a question reads one.
 */
export async function loadCategoryLookup(sql: Sql): Promise<CategoryLookup> {
  const buckets = new Map<number, (Point & { category: Category })[]>();
  for await (const places of readKnownPlaces(sql)) {
    for (const { lat, lng, category: kind } of places) {
      const category = kind === 'cafe' || kind === 'gym' ? kind : ('other' as const);
      const place = { lat, lng, category };
      for (const bucket of bucketsInReach(place)) {
        if (!buckets.get(bucket)?.push(place)) buckets.set(bucket, [place]);
      }
    }
  }

  return (lat, lng) => {
    const candidates = buckets.get(bucketOf(cellOf(lat), cellOf(lng)));
    if (!candidates) return 'street';
    let category: Category = 'street';
    let nearest = REACH_M;
    for (const place of candidates) {
      const metres = distance(place, { lat, lng });
      if (metres > nearest) continue;
      nearest = metres;
      category = place.category;
    }
    return category;
  };
}
