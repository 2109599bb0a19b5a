import { basename } from 'node:path';
import { foldWords, matchesWords, searchableWords } from '#core/places/words.ts';
import type { Database, Sql } from '#server/db/database.ts';
import { OperatorError } from '#server/operator-error.ts';
import { BUNDLED, bundledPlaces, readPlaces, removedRefs } from './known-places.ts';
import { noteChange } from './revision.ts';

/** The places whose name has these words, removed ones included. */
export async function listPlaces({ read }: Database, name = '') {
  const typed = foldWords(name);
  const removed = await removedRefs(read);
  const held = await read.selectFrom('placeSources').selectAll().orderBy('source').execute();
  const files = Map.groupBy(held, ({ ref }) => ref);
  return (await Array.fromAsync(readPlaces(read)))
    .flat()
    .filter((place) => matchesWords(typed, searchableWords(place.name)))
    .map((place) => ({
      ...place,
      sources: files.get(place.ref)?.map(({ source }) => source) ?? [BUNDLED],
      removed: removed.has(place.ref),
    }));
}

/** One place, or all the bundled ones, which have no rows to delete. */
async function placesCalled(sql: Sql, id: string) {
  const places = [
    ...bundledPlaces().filter(({ ref }) => id === ref || id === BUNDLED),
    ...(await sql.selectFrom('places').select(['ref', 'name']).where('ref', '=', id).execute()),
  ];
  if (places.length > 0) return places;
  throw new OperatorError(
    `No place has the id "${id}". Find one with "proximity places list NAME". Without a name, that lists the imports.`,
  );
}

/** Deletes the places that no other file holds. Gives nothing if no import has this name. */
async function deleteImport(sql: Sql, source: string) {
  const held = await sql.deleteFrom('placeSources').where('source', '=', source).executeTakeFirst();
  const drawn = await sql.deleteFrom('mapTiles').where('source', '=', source).executeTakeFirst();
  if (!held.numDeletedRows && !drawn.numDeletedRows) return undefined;
  return sql
    .deleteFrom('places')
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('placeSources')
            .select('source')
            .whereRef('placeSources.ref', '=', 'places.ref'),
        ),
      ),
    )
    .returning('name')
    .execute();
}

/** Deletes an import, or marks a place so that no later import brings it back. Gives what went. */
export const removePlaces = (db: Database, id: string) =>
  db.write(async (sql): Promise<{ name: string }[]> => {
    const deleted = await deleteImport(sql, basename(id));
    await noteChange(sql);
    if (deleted) return deleted;
    const places = await placesCalled(sql, id);
    await sql
      .insertInto('removedPlaces')
      .values(places.map(({ ref }) => ({ ref })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return places;
  });

export const restorePlaces = (db: Database, id: string) =>
  db.write(async (sql): Promise<{ name: string }[]> => {
    const places = await placesCalled(sql, id);
    const refs = places.map(({ ref }) => ref);
    await sql.deleteFrom('removedPlaces').where('ref', 'in', refs).execute();
    await noteChange(sql);
    return places;
  });
