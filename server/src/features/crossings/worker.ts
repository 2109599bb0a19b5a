import { parentPort, workerData } from 'node:worker_threads';
import { sql as raw } from 'kysely';
import { openDatabase, type DatabaseSettings } from '#server/db/open.ts';
import type { Run } from '#server/features/presence/rounds.ts';
import { examine } from './examine.ts';

export interface Assignment {
  settings: DatabaseSettings;
  run: Run;
}

const { settings, run } = workerData as Assignment;
const db = await openDatabase(settings);
try {
  // The index on the second member is written out of order, so it must fit in memory: up to 256 MB.
  if (db.engine === 'sqlite')
    await db.writeCrossings((sql) => raw`pragma cache_size = -262144`.execute(sql));
  parentPort?.postMessage(await examine(db, run));
} catch (error) {
  // The drivers' own errors would lose their message on the way to the main thread.
  throw new Error(String(error), { cause: error });
} finally {
  await db.close();
}
