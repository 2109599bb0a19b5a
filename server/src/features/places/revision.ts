import type { Sql } from '#server/db/database.ts';

/** Tells running servers that the places and streets that they hold are stale. Call it last. */
export async function noteChange(sql: Sql) {
  const tile = await sql.selectFrom('mapTiles').select('z').limit(1).executeTakeFirst();
  await sql
    .insertInto('placeImports')
    .values({ hasTiles: tile ? 1 : 0 })
    .execute();
}

export const lastChange = (sql: Sql) =>
  sql.selectFrom('placeImports').selectAll().orderBy('key', 'desc').limit(1).executeTakeFirst();
