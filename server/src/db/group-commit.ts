import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import type Sqlite from 'better-sqlite3';
import { SECOND } from '#core/time.ts';
import type { Sql, Write } from './database.ts';
import { errorCode } from './faults.ts';

const MOST_PER_COMMIT = 256;
const LOCK_WAIT_MS = 30 * SECOND;
const EMPTY_LOG_WAIT_MS = 2 * SECOND;

interface Waiting {
  /** Does the work, and gives what to call once it is committed. */
  run: () => Promise<() => void>;
  reject: (error: unknown) => void;
}

/** Another thread or process may hold the file. SQLite's own wait would stop the event loop. */
async function retry(attempt: () => boolean, forMs: number): Promise<boolean> {
  for (const until = performance.now() + forMs; !attempt(); await sleep(1)) {
    if (performance.now() > until) return false;
  }
  return true;
}

/** One file's writer. Writes that wait together share a transaction, and so one sync to disk. */
export function groupCommit(connection: Sqlite.Database, sql: Sql) {
  const statement = (text: string) => connection.prepare(text);
  const begin = statement('begin immediate');
  const commit = statement('commit');
  const savepoint = statement('savepoint write');
  const release = statement('release write');
  const undo = statement('rollback to write');
  // Loads the schema while SQLite still waits for locks by itself.
  connection.pragma('table_list');
  connection.pragma('busy_timeout = 0');

  const queue: Waiting[] = [];
  let draining: Promise<void> | undefined;

  function tryBegin() {
    try {
      begin.run();
    } catch (error) {
      if (!errorCode(error).startsWith('SQLITE_BUSY')) throw error;
    }
    return connection.inTransaction;
  }

  async function inSavepoint({ run, reject }: Waiting) {
    savepoint.run();
    const answer = await run().catch((error: unknown) => {
      // A full disk ends the whole transaction, and with it the writes before this one.
      if (!connection.inTransaction) throw error;
      undo.run();
      return () => reject(error);
    });
    release.run();
    return answer;
  }

  async function commitTogether(batch: Waiting[]) {
    try {
      if (!(await retry(tryBegin, LOCK_WAIT_MS))) begin.run();
      const answers = [];
      for (const waiting of batch) answers.push(await inSavepoint(waiting));
      commit.run();
      for (const answer of answers) answer();
    } catch (error) {
      if (connection.inTransaction) connection.exec('rollback');
      for (const { reject } of batch) reject(error);
    }
  }

  async function drain() {
    while (queue.length > 0) {
      await nextTurn();
      await commitTogether(queue.splice(0, MOST_PER_COMMIT));
    }
    draining = undefined;
  }

  const write: Write = (work) =>
    new Promise((resolve, reject) => {
      const run = async () => {
        const result = await work(sql);
        return () => resolve(result);
      };
      queue.push({ run, reject });
      draining ??= drain();
    });

  const tryEmptyLog = () =>
    !connection.inTransaction &&
    connection.pragma('wal_checkpoint(TRUNCATE)', { simple: true }) === 0;

  return {
    write,
    emptyLog: () => retry(tryEmptyLog, EMPTY_LOG_WAIT_MS),
    async close() {
      await draining;
      connection.close();
    },
  };
}
