import { setImmediate as breathe } from 'node:timers/promises';
import { distance, type Point } from '#core/geo.ts';
import { searchableWords } from '#core/places/words.ts';
import { heartOf } from './heart.ts';
import type { KnownPlace } from './known-places.ts';
import { indexByPosition } from './position-index.ts';
import { indexByWords } from './word-index.ts';

type Chunk = (KnownPlace & { imported?: boolean })[];

export interface Wanted {
  limit: number;
  categories?: readonly KnownPlace['category'][];
}

/** From this many matches on, looking around the member is quicker than sorting them all. */
const COMMON = 1000;

/** Every known place, in memory, by position and by the words of its name. */
export async function buildPlaceIndex(chunks: AsyncIterable<Chunk> | Chunk[]) {
  const places: Chunk = [];
  const placesOfWord = new Map<string, number[]>();
  for await (const chunk of chunks) {
    for (const place of chunk) {
      const id = places.push(place) - 1;
      for (const word of searchableWords(place.name)) {
        if (!placesOfWord.get(word)?.push(id)) placesOfWord.set(word, [id]);
      }
    }
    await breathe();
  }
  const match = indexByWords(placesOfWord, places.length);
  const walkOutwards = indexByPosition(places);
  const isWanted = (id: number, { categories }: Wanted) =>
    categories?.includes(places[id]!.category) ?? true;

  return {
    town: heartOf(places.filter(({ imported }) => imported)),

    near: (point: Point, withinM: number, wanted: Wanted) =>
      walkOutwards(point, withinM, wanted.limit, (id) => isWanted(id, wanted)),

    /** The nearest places in whose name each typed word begins a word. */
    named(typed: string[], near: Point | undefined, wanted: Wanted): KnownPlace[] {
      const matches = match(typed);
      const ids = [
        ...matches
          .values()
          .filter((id) => isWanted(id, wanted))
          .take(COMMON),
      ];
      if (near && ids.length === COMMON) {
        return walkOutwards(
          near,
          Infinity,
          wanted.limit,
          (id) => matches.has(id) && isWanted(id, wanted),
        );
      }
      return ids
        .map((id) => ({ id, metres: near ? distance(places[id]!, near) : 0 }))
        .sort((a, b) => a.metres - b.metres)
        .slice(0, wanted.limit)
        .map(({ id }) => places[id]!);
    },
  };
}

export type PlaceIndex = Awaited<ReturnType<typeof buildPlaceIndex>>;
