import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import type { Sql } from '#server/db/database.ts';
import { migrationKit, type Migration } from '#server/db/migration.ts';
import { migrations } from '#server/db/migrations/index.ts';
import { OperatorError } from '#server/operator-error.ts';

export interface Table {
  name: string;
  file: Migration['file'];
  primaryKey: string[];
  /** Its `key` comes from a counter. */
  counted: boolean;
}

export function migrationsNamed(names: string[], what: string): Record<string, Migration> {
  if (names.some((name) => !(name in migrations))) {
    throw new OperatorError(`This ${what} is from a newer release. Upgrade Proximity.`);
  }
  return Object.fromEntries(Object.entries(migrations).filter(([name]) => names.includes(name)));
}

/**
 * The tables that these migrations make, each after those it refers to. They are found by running
 * the migrations in memory, so a new table is backed up with no change here.
 */
export async function tablesOf(wanted: Record<string, Migration>): Promise<Table[]> {
  const database = new Sqlite(':memory:');
  await using sql: Sql = new Kysely({ dialect: new SqliteDialect({ database }) });
  const column = (query: string, ...values: string[]) =>
    database
      .prepare<string[], string>(query)
      .pluck()
      .all(...values);
  const names = (definition = '%') =>
    column(
      "select name from sqlite_schema where type = 'table' and name not like 'sqlite%' and sql like ?",
      definition,
    );

  const files = new Map<string, Migration['file']>();
  for (const migration of Object.values(wanted)) {
    for (const step of migration.steps(migrationKit(sql, 'sqlite'))) await step.execute();
    for (const name of names()) if (!files.has(name)) files.set(name, migration.file);
  }

  const counted = names('%autoincrement%');
  const unvisited = new Set(names());
  const withParents = (name: string): Table[] => {
    if (!unvisited.delete(name)) return [];
    const parents = column('select "table" from pragma_foreign_key_list(?)', name);
    const primaryKey = column('select name from pragma_table_info(?) where pk order by pk', name);
    const table = { name, file: files.get(name), primaryKey, counted: counted.includes(name) };
    return [...parents.flatMap(withParents), table];
  };
  return names().flatMap(withParents);
}
