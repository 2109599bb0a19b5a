import { mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { SECOND } from '#core/time.ts';
import { errorCode } from '#server/db/faults.ts';
import type { DatabaseSettings } from '#server/db/open.ts';
import { OperatorError } from '#server/operator-error.ts';

/** It stops a second server, and is no fault to `doctor`. */
export class AlreadyRunning extends OperatorError {}

/**
 * Null if another process holds the file. Node has no file lock, so this takes SQLite's. The system
 * lifts it even after `kill -9`, and so does the garbage collector: keep hold of it.
 */
export function tryLock(file: string, waitMs = 0): Disposable | null {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  const lock = new Sqlite(file, { timeout: waitMs });
  try {
    lock.exec('pragma journal_mode = memory; begin exclusive');
    return { [Symbol.dispose]: () => void lock.close() };
  } catch (error) {
    lock.close();
    if (errorCode(error) === 'SQLITE_BUSY') return null;
    throw error;
  }
}

/** Two servers on one SQLite folder would hear none of each other's events, and send each mail twice. */
export function lockTown({ DATA_DIR, DATABASE_URL }: DatabaseSettings) {
  if (DATABASE_URL) return null;
  const lock = tryLock(join(DATA_DIR, 'serve.lock'), 2 * SECOND);
  if (lock) return lock;
  throw new AlreadyRunning(
    `Proximity is running on the folder ${DATA_DIR}. Stop it before you start another, restore or rekey.`,
  );
}
