import { Kysely, PostgresDialect, type KyselyConfig, type PostgresPool } from 'kysely';
import type { Database, Sql, Write } from './database.ts';
import { errorCode } from './faults.ts';
import { exclusivePool, sharedPool } from './postgres-pools.ts';
import { runPreparedOn } from './prepared.ts';

const DEADLOCK = '40P01';
const DEADLOCK_TRIES = 4;

export function openPostgres(url: string, log: KyselyConfig['log']): Database {
  const kyselyOn = (pool: PostgresPool): Sql =>
    new Kysely({ dialect: new PostgresDialect({ pool }), log });
  const read = kyselyOn(exclusivePool(url));
  const busyRead = kyselyOn(sharedPool(url));
  runPreparedOn.set(read, busyRead);

  const write: Write = async (work) => {
    for (let tries = 1; ; tries++) {
      try {
        return await read.transaction().execute(work);
      } catch (error) {
        if (errorCode(error) !== DEADLOCK || tries === DEADLOCK_TRIES) throw error;
      }
    }
  };

  return {
    engine: 'postgres',
    read,
    write,
    writeCrossings: write,
    scrub: () => Promise.resolve(),
    close: async () => void (await Promise.all([read.destroy(), busyRead.destroy()])),
  };
}
