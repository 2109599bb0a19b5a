import { existsSync } from 'node:fs';
import type { Database } from '#server/db/database.ts';
import { migrate } from '#server/db/migrate.ts';
import { openDatabase } from '#server/db/open.ts';
import { sqliteFiles } from '#server/db/sqlite.ts';
import { OperatorError } from '#server/operator-error.ts';
import { hasTable } from '#server/ops/stored-schema.ts';
import type { Settings } from '#server/settings.ts';

type Work<T> = (db: Database) => Promise<T>;

/** Runs no migration, so that a backup or a check before an upgrade changes nothing. */
export async function withDatabaseAsIs<T>(settings: Settings, work: Work<T>) {
  const db = await openDatabase(settings);
  return work(db).finally(() => db.close());
}

export const withDatabase = <T>(settings: Settings, work: Work<T>) =>
  withDatabaseAsIs(settings, async (db) => {
    await migrate(db);
    return work(db);
  });

export async function requireTown(settings: Settings) {
  const { DATABASE_URL, DATA_DIR } = settings;
  const opens = Boolean(DATABASE_URL) || existsSync(sqliteFiles(DATA_DIR).main);
  if (opens && (await withDatabaseAsIs(settings, (db) => hasTable(db, 'members')))) return;
  throw new OperatorError(
    `There is no town ${DATABASE_URL ? 'at DATABASE_URL' : `in DATA_DIR (${DATA_DIR})`}.`,
  );
}
