import { setImmediate as breathe } from 'node:timers/promises';
import { distance, METRES_PER_DEGREE, type Point } from '#core/geo.ts';
import { searchableWords } from '#core/places/words.ts';
import type { KnownPlace } from './known-places.ts';
import { indexByPosition } from './position-index.ts';
import { WordIndex } from './word-index.ts';

export interface Wanted {
  limit: number;
  categories?: readonly KnownPlace['category'][];
}

/** Past this many candidates, looking around the member is quicker than reading them all. */
const COMMON = 500;
const TOWN_M = 10_000;

/** Every known place, in memory, by position and by the words of its name. */
export async function buildPlaceIndex(chunks: AsyncIterable<KnownPlace[]> | KnownPlace[][]) {
  const places: KnownPlace[] = [];
  const words = new WordIndex();
  for await (const chunk of chunks) {
    for (const place of chunk) words.add(searchableWords(place.name));
    places.push(...chunk);
    await breathe();
  }
  words.finish();
  const walkOutwards = indexByPosition(places);

  const at = (id: number) => places[id]!;
  const isWanted = (id: number, { categories }: Wanted) =>
    categories?.includes(at(id).category) ?? true;

  function nearestOf(ids: Int32Array, from: Point, limit: number) {
    const best: { id: number; metres: number }[] = [];
    for (const id of ids) {
      const worst = best[limit - 1]?.metres ?? Infinity;
      if (Math.abs(at(id).lat - from.lat) * METRES_PER_DEGREE >= worst) continue;
      const metres = distance(at(id), from);
      if (metres >= worst || best.some((other) => other.id === id)) continue;
      best.splice(best.findLastIndex((other) => other.metres <= metres) + 1, 0, { id, metres });
      best.splice(limit);
    }
    return best.map(({ id }) => at(id));
  }

  return {
    near: (point: Point, withinM: number, wanted: Wanted) =>
      walkOutwards(point, withinM, wanted.limit, (id) => isWanted(id, wanted)),

    /** The nearest places in whose name each typed word begins a word. */
    named(typed: string[], near: Point | undefined, wanted: Wanted): KnownPlace[] {
      const { candidates, includes } = words.match(typed);
      const accepts = (id: number) => includes(id) && isWanted(id, wanted);
      if (!near)
        return [...new Set(candidates.values().filter(accepts).take(wanted.limit))].map(at);
      if (candidates.length > COMMON) {
        const inTown = walkOutwards(near, TOWN_M, wanted.limit, accepts);
        if (inTown.length === wanted.limit) return inTown;
      }
      return nearestOf(candidates.filter(accepts), near, wanted.limit);
    },
  };
}

export type PlaceIndex = Awaited<ReturnType<typeof buildPlaceIndex>>;
