import type { Place } from '#core/places/contract.ts';
import bundled from '#core/places/gazetteer.json' with { type: 'json' };
import type { Sql } from '#server/db/database.ts';

export type KnownPlace = Omit<Place, 'timeZone'>;

const CHUNK = 2000;

/** The bundled places, then the imported ones, in chunks small enough not to hold up a request. */
export async function* readKnownPlaces(sql: Sql): AsyncGenerator<KnownPlace[]> {
  yield bundled.places as KnownPlace[];
  for (let after = 0; ;) {
    const rows = await sql
      .selectFrom('places')
      .select(['key', 'name', 'category', 'address', 'lat', 'lng'])
      .where('key', '>', after)
      .orderBy('key')
      .limit(CHUNK)
      .execute();
    yield rows.map(({ name, category, address, lat, lng }) => ({
      name,
      category,
      address: address ?? undefined,
      lat,
      lng,
    }));
    const last = rows[CHUNK - 1];
    if (!last) return;
    after = last.key;
  }
}
