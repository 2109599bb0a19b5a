import { Kysely, PostgresDialect, type KyselyConfig, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { SECOND } from '#core/time.ts';
import type { Database, Sql, Write } from './database.ts';
import { errorCode } from './faults.ts';

const DEADLOCK = '40P01';
const DEADLOCK_TRIES = 4;
/** Each named statement holds memory in every connection, so bulk inserts stay unnamed. */
const NAMED = { statements: 600, parameters: 100 };

const names = new Map<string, string>();

/** PostgreSQL plans a named statement once per connection. */
function nameOf(text: string, values: unknown[]) {
  const room = names.size < NAMED.statements && values.length <= NAMED.parameters;
  if (room && values.length > 0 && !names.has(text)) names.set(text, `s${names.size}`);
  return names.get(text);
}

const naming = (client: pg.PoolClient) =>
  ({
    query: (text: string, values: unknown[]) =>
      client.query({ name: nameOf(text, values), text, values }),
    release: (destroy?: boolean) => client.release(destroy),
  }) as unknown as PostgresPoolClient;

export function openPostgres(url: string, log: KyselyConfig['log']): Database {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const clients = new pg.Pool({
    connectionString: url,
    types,
    connectionTimeoutMillis: 10 * SECOND,
  });
  // A lost connection fails the query that was using it; unheard, it would also end the process.
  const ignore = () => undefined;
  clients.on('error', ignore).on('connect', (client) => client.on('error', ignore));

  const pool = {
    options: clients.options,
    connect: async () => naming(await clients.connect()),
    end: () => clients.end(),
  };
  const read: Sql = new Kysely({ dialect: new PostgresDialect({ pool }), log });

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
    close: () => read.destroy(),
  };
}
