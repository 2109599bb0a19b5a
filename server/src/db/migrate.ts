import { sql as raw } from 'kysely';
import { OperatorError } from '#server/operator-error.ts';
import type { Database, Engine, Sql } from './database.ts';
import { migrationKit, type Migration } from './migration.ts';
import { migrations } from './migrations/index.ts';

/** Any number will do, as long as every node asks for the same. */
const MIGRATION_LOCK = 7_769_001;

async function migrateFile(
  sql: Sql,
  engine: Engine,
  file: Migration['file'],
  wanted: typeof migrations,
) {
  if (engine === 'postgres')
    await raw`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(sql);
  await sql.schema
    .createTable('migrations')
    .ifNotExists()
    .addColumn('name', 'text', (column) => column.primaryKey())
    .execute();

  const done = (await sql.selectFrom('migrations').select('name').execute()).map((row) => row.name);
  const unknown = done.find((name) => !(name in migrations));
  if (unknown) {
    throw new OperatorError(
      `This database is from a newer release (it has ${unknown}). Upgrade Proximity.`,
    );
  }
  for (const [name, migration] of Object.entries(wanted)) {
    if (migration.file !== file || done.includes(name)) continue;
    for (const step of migration.steps(migrationKit(sql, engine))) await step.execute();
    await sql.insertInto('migrations').values({ name }).execute();
  }
}

/** Each SQLite file records its own migrations, in the transaction that applies them. */
export async function migrate(db: Database, wanted = migrations) {
  await db.write((sql) => migrateFile(sql, db.engine, undefined, wanted));
  await db.writeCrossings((sql) => migrateFile(sql, db.engine, 'crossings', wanted));
}
