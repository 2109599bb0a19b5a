import type { Point } from '#core/geo.ts';
import { LIMITS } from '#core/limits.ts';
import { fitsLength } from '#core/text.ts';
import type { KnownPlace } from '../../known-places.ts';
import { tidy } from '../text.ts';
import { BadRow, readDegrees, readPair } from './degrees.ts';
import { readCategory, type Field } from './vocabulary.ts';

export type ListedPlace = KnownPlace & { listId?: string };

/** A row of a file. Reading it throws a `BadRow` if it is not a place. */
export interface Entry {
  line: number;
  read(): ListedPlace;
}

/** What spreadsheets and databases write in an empty cell. */
const NOTHING = /^(-|—|#?n\/a|null|nan)$/i;

export function readPlace(
  cells: string[],
  fields: Partial<Record<Field, number>>,
  shape?: Point,
): ListedPlace {
  const cell = (field: Field) =>
    tidy(cells[fields[field] ?? -1] ?? '')
      .replace(/^="(.*)"$/, '$1')
      .replace(NOTHING, '');

  const name = cell('name');
  if (!name) throw new BadRow('the name is missing');
  if (!fitsLength(name, LIMITS.text.placeName)) {
    throw new BadRow(`the name is longer than ${LIMITS.text.placeName} characters`);
  }
  const { lat, lng } =
    shape ??
    (cell('position') && !cell('lat')
      ? readPair(cell('position'))
      : { lat: readDegrees(cell('lat'), 'latitude'), lng: readDegrees(cell('lng'), 'longitude') });
  if (lat === 0 && lng === 0) throw new BadRow('the position is 0, 0, which is in the ocean');
  return {
    name,
    lat,
    lng,
    category: readCategory(cell('category')),
    address: cell('address') || undefined,
    listId: cell('id') || undefined,
  };
}
