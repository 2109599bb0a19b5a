import type { Place } from '#core/places/contract.ts';
import gazetteer from '#core/places/gazetteer.json' with { type: 'json' };
import { foldWords } from '#core/places/words.ts';
import type { Sql } from '#server/db/database.ts';

export type KnownPlace = Omit<Place, 'timeZone'>;

type StoredPlace = KnownPlace & { ref: string; imported: boolean };

/** The source of the places that a new server knows. */
export const BUNDLED = 'bundled';

const CHUNK = 2000;

export const bundledPlaces = () =>
  (gazetteer.places as KnownPlace[]).map((place): StoredPlace => ({
    ...place,
    ref: `${BUNDLED}/${foldWords(`${place.name} ${place.address}`).join('-')}`,
    imported: false,
  }));

/** The bundled places, then the imported ones, in chunks small enough not to hold up a request. */
export async function* readPlaces(sql: Sql): AsyncGenerator<StoredPlace[]> {
  yield bundledPlaces();
  for (let after = 0; ;) {
    const rows = await sql
      .selectFrom('places')
      .select(['key', 'ref', 'name', 'category', 'address', 'lat', 'lng'])
      .where('key', '>', after)
      .orderBy('key')
      .limit(CHUNK)
      .execute();
    yield rows.map((row) => ({ ...row, address: row.address ?? undefined, imported: true }));
    const last = rows[CHUNK - 1];
    if (!last) return;
    after = last.key;
  }
}

export async function removedRefs(sql: Sql) {
  const rows = await sql.selectFrom('removedPlaces').select('ref').execute();
  return new Set(rows.map(({ ref }) => ref));
}

/** The places that members can find: all but those that the operator has removed. */
export async function* readKnownPlaces(sql: Sql) {
  const removed = await removedRefs(sql);
  for await (const chunk of readPlaces(sql)) {
    yield chunk
      .filter(({ ref }) => !removed.has(ref))
      .map(({ name, category, address, lat, lng, imported }) => {
        return { name, category, address, lat, lng, imported };
      });
  }
}
