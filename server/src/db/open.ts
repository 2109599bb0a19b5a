import type { LogEvent } from 'kysely';
import type { Settings } from '#server/settings.ts';
import type { Database } from './database.ts';

export type DatabaseSettings = Pick<Settings, 'DATA_DIR' | 'DATABASE_URL'>;

/** Connects, loading only the driver in use. `migrate` brings the tables up to date. */
export async function openDatabase(
  { DATA_DIR, DATABASE_URL }: DatabaseSettings,
  onQuery?: (text: string) => void,
): Promise<Database> {
  const log = onQuery && ((event: LogEvent) => onQuery(event.query.sql));
  return DATABASE_URL
    ? (await import('./postgres.ts')).openPostgres(DATABASE_URL, log)
    : (await import('./sqlite.ts')).openSqlite(DATA_DIR, log);
}
