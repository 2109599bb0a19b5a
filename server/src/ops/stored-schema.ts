// What a database holds before this release has migrated it.
import { sql as raw } from 'kysely';
import type { Database, Sql } from '#server/db/database.ts';
import type { Tables } from '#server/db/tables.ts';

export async function hasTable({ engine, read }: Database, name: keyof Tables) {
  const { rows } = await (
    engine === 'sqlite'
      ? raw`select 1 from sqlite_schema where name = ${name}`
      : raw`select 1 where to_regclass(quote_ident(${name})) is not null`
  ).execute(read);
  return rows.length > 0;
}

export async function appliedMigrations(sql: Sql, { engine }: Database) {
  const others = engine === 'sqlite' ? raw`union select name from crossed.migrations` : raw``;
  const { rows } = await raw<{ name: string }>`select name from migrations ${others}`.execute(sql);
  return rows.map(({ name }) => name);
}
