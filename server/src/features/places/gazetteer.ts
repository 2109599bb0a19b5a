import { distance, type Point } from '#core/geo.ts';
import { foldWords } from '#core/places/words.ts';
import type { Context } from '#server/context.ts';
import type { Database } from '#server/db/database.ts';
import { readKnownPlaces, type KnownPlace } from './known-places.ts';
import { buildPlaceIndex, type PlaceIndex, type Wanted } from './place-index.ts';
import { lastChange } from './revision.ts';

type Reader = Pick<Context, 'db'>;

/** A café mapped both as a point and as its building is one café. */
const SAME_PLACE_M = 100;
/** Within a short walk, how well a name fits matters more than which is nearer. */
const SHORT_WALK_M = 1000;

const held = new WeakMap<Database, { revision?: number; index: Promise<PlaceIndex> }>();

/** Built at first use, and again after a change by any process. */
export function indexAt(db: Database, revision: number | undefined): Promise<PlaceIndex> {
  const current = held.get(db);
  if (current && current.revision === revision) return current.index;
  const index = buildPlaceIndex(readKnownPlaces(db.read));
  held.set(db, { revision, index });
  index.catch(() => held.delete(db));
  return index;
}

const currentIndex = async ({ db }: Reader) => indexAt(db, (await lastChange(db.read))?.key);

/** Nearest first. */
export const placesNear = async (ctx: Reader, point: Point, wanted: Wanted & { withinM: number }) =>
  (await currentIndex(ctx)).near(point, wanted.withinM, wanted);

/** False for a dropped pin, which may be someone's home. */
export const isKnownPlace = async (ctx: Reader, point: Point) =>
  (await placesNear(ctx, point, { withinM: 1, limit: 1 })).length > 0;

/** How many times further away a name counts for not being just what was typed. */
function looseness(typed: string[], name: string[]) {
  if (typed.join(' ') === name.join(' ')) return 1;
  return typed.every((word) => name.includes(word)) ? 3 : 6;
}

export async function searchPlaces(
  ctx: Reader,
  typed: string[],
  near: Point | undefined,
  wanted: Wanted,
): Promise<KnownPlace[]> {
  const found = (await currentIndex(ctx)).named(typed, near, wanted).map((place) => {
    const words = foldWords(place.name);
    const metres = near ? distance(place, near) : 0;
    return {
      place,
      name: words.join(' '),
      cost: (metres + SHORT_WALK_M) * looseness(typed, words),
    };
  });
  return found
    .filter(
      (one) =>
        one ===
        found.find(
          ({ name, place }) => name === one.name && distance(place, one.place) < SAME_PLACE_M,
        ),
    )
    .sort((a, b) => a.cost - b.cost)
    .map(({ place }) => place);
}
