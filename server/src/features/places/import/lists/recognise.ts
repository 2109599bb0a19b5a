import { distance, type Point } from '#core/geo.ts';
import { foldWords } from '#core/places/words.ts';
import { indexByPosition } from '../../position-index.ts';
import type { ListedPlace } from './entry.ts';

type Stored = Point & { ref: string; listId: string | null; name: string };

/** How far a corrected position may move. A namesake further off is another branch. */
const CORRECTION_M = 250;
/** A renamed place keeps its id and stays about where it was. */
const RENAMED_M = 25;

const nameOf = ({ name }: { name: string }) => foldWords(name).join() || name;

/** The refs of the stored places that a list's rows stand for. The surest matches are made first. */
export function recognise(places: ListedPlace[], stored: Stored[]): Map<ListedPlace, string> {
  const refs = new Map<ListedPlace, string>();
  const unmatched = new Set(stored);
  const byListId = Map.groupBy(stored, ({ listId }) => listId);
  const names = stored.map(nameOf);
  const around = indexByPosition(stored);

  // Two lists may both count from 1, so an id alone proves nothing.
  const byId = (place: ListedPlace) =>
    byListId
      .get(place.listId ?? '')
      ?.find(
        (row) =>
          unmatched.has(row) && (nameOf(row) === nameOf(place) || distance(row, place) < RENAMED_M),
      );
  const byName = (withinM: number) => (place: ListedPlace) => {
    const name = nameOf(place);
    return around(place, withinM, 1, (at) => names[at] === name && unmatched.has(stored[at]!))[0];
  };

  for (const find of [byName(1), byId, byName(CORRECTION_M)]) {
    for (const place of places) {
      const row = refs.has(place) ? undefined : find(place);
      if (!row) continue;
      refs.set(place, row.ref);
      unmatched.delete(row);
    }
  }
  return refs;
}
