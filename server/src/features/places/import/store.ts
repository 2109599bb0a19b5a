import { randomUUID } from 'node:crypto';
import type { Insertable } from 'kysely';
import { chunks } from '#core/chunks.ts';
import type { Database, Sql } from '#server/db/database.ts';
import type { KnownPlace } from '../known-places.ts';
import { noteChange } from '../revision.ts';
import type { PlacesTables } from '../tables.ts';
import type { ListedPlace } from './lists/entry.ts';
import { recognise } from './lists/recognise.ts';

export type Tile = Omit<PlacesTables['mapTiles'], 'source'>;
export type MappedPlace = KnownPlace & { ref: string };

export interface Changes {
  added: number;
  updated: number;
  removed: number;
}

type PlaceRow = Insertable<PlacesTables['places']>;

async function upsertPlaces(sql: Sql, source: string, places: PlaceRow[]) {
  for (const chunk of chunks(places)) {
    await sql
      .insertInto('places')
      .values(
        chunk.map(
          ({ ref, extract = null, listId = null, name, category, address = null, lat, lng }) => {
            return { ref, extract, listId, name, category, address, lat, lng };
          },
        ),
      )
      .onConflict((conflict) =>
        conflict.column('ref').doUpdateSet((row) => ({
          extract: row.ref('excluded.extract'),
          listId: row.ref('excluded.listId'),
          name: row.ref('excluded.name'),
          category: row.ref('excluded.category'),
          address: row.ref('excluded.address'),
          lat: row.ref('excluded.lat'),
          lng: row.ref('excluded.lng'),
        })),
      )
      .execute();
    await sql
      .insertInto('placeSources')
      .values(chunk.map(({ ref }) => ({ ref, source })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

async function upsertTiles(sql: Sql, source: string, tiles: Tile[]) {
  for (const chunk of chunks(tiles, 50)) {
    await sql
      .insertInto('mapTiles')
      .values(chunk.map((tile) => ({ ...tile, source })))
      .onConflict((conflict) =>
        conflict
          .columns(['z', 'x', 'y'])
          .doUpdateSet((row) => ({ source, data: row.ref('excluded.data') })),
      )
      .execute();
  }
}

/** Adds a list's places, updating those that an earlier list held. It removes none. */
export const addPlaces = (db: Database, places: ListedPlace[], source: string): Promise<Changes> =>
  db.write(async (sql) => {
    const earlier = await sql
      .selectFrom('places')
      .select(['ref', 'listId', 'name', 'lat', 'lng'])
      .where('extract', 'is', null)
      .execute();
    const refs = recognise(places, earlier);
    await upsertPlaces(
      sql,
      source,
      places.map((place) => ({ ...place, ref: refs.get(place) ?? randomUUID() })),
    );
    await noteChange(sql);
    return { added: places.length - refs.size, updated: refs.size, removed: 0 };
  });

/** Stores an extract. Places that its last import held and this one lacks have closed, and go. */
export const replaceExtract = (
  db: Database,
  { area, places, tiles }: { area: string; places: MappedPlace[]; tiles: Tile[] },
  source: string,
): Promise<Changes> =>
  db.write(async (sql) => {
    const earlier = await sql.selectFrom('places').select(['ref', 'extract']).execute();
    const present = new Set(places.map(({ ref }) => ref));
    const closed = earlier.filter(({ ref, extract }) => extract === area && !present.has(ref));
    for (const chunk of chunks(closed.map(({ ref }) => ref))) {
      await sql.deleteFrom('places').where('ref', 'in', chunk).execute();
    }
    await upsertPlaces(
      sql,
      source,
      places.map((place) => ({ ...place, extract: area })),
    );
    await upsertTiles(sql, source, tiles);
    await noteChange(sql);
    const updated = earlier.filter(({ ref }) => present.has(ref)).length;
    return { added: places.length - updated, updated, removed: closed.length };
  });
