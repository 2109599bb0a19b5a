import type { Settings } from '#server/settings.ts';
import type { Database, OnQuery } from './database.ts';

export type DatabaseSettings = Pick<Settings, 'DATA_DIR' | 'DATABASE_URL'>;

/** Connects, loading only the driver in use. `migrate` brings the tables up to date. */
export async function openDatabase(
  { DATA_DIR, DATABASE_URL }: DatabaseSettings,
  onQuery?: OnQuery,
): Promise<Database> {
  return DATABASE_URL
    ? (await import('./postgres.ts')).openPostgres(DATABASE_URL, onQuery)
    : (await import('./sqlite.ts')).openSqlite(DATA_DIR, onQuery);
}
