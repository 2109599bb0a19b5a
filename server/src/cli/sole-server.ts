import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { SECOND } from '#core/time.ts';
import { errorCode } from '#server/db/faults.ts';
import { OperatorError } from '#server/operator-error.ts';

/**
 * Two servers on one SQLite folder would hear none of each other's events, and send each mail twice.
 * Node has no file lock, so this takes SQLite's. The system lifts it even after `kill -9`.
 */
export function becomeSoleServer(dataDir: string) {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const lock = new Sqlite(join(dataDir, 'serve.lock'), { timeout: 2 * SECOND });
  try {
    lock.exec('pragma journal_mode = memory; begin exclusive');
  } catch (error) {
    if (errorCode(error) !== 'SQLITE_BUSY') throw error;
    throw new OperatorError(
      `Another "proximity serve" is running on the folder ${dataDir}. Stop it first: several servers need PostgreSQL.`,
    );
  }
  return { release: () => void lock.close() };
}
