import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect, SqliteQueryCompiler, type SqliteStatement } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Database, OnQuery, Sql } from './database.ts';
import { groupCommit } from './group-commit.ts';
import { runners } from './prepared.ts';

export const sqliteFiles = (folder: string) => ({
  main: join(folder, 'proximity.db'),
  crossings: join(folder, 'crossings.db'),
});

function connect(file: string) {
  const connection = new Sqlite(file);
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  // Deleted pings and profiles are overwritten, not only unlinked.
  connection.pragma('secure_delete = ON');
  connection.pragma('temp_store = MEMORY');
  return connection;
}

/** better-sqlite3 binds arguments twice as fast as the array that Kysely would give it. */
const spreading = (statement: Sqlite.Statement): SqliteStatement => ({
  reader: statement.reader,
  all: (values) => statement.all(...values),
  run: (values) => statement.run(...values),
  iterate: (values) => statement.iterate(...values),
});

/** SQLite plans a statement again whenever a bare `?` gets a new value. With `+?` it plans once. */
class PlanOnceCompiler extends SqliteQueryCompiler {
  protected override getCurrentParameterPlaceholder() {
    return '+?';
  }
}

class PlanOnceDialect extends SqliteDialect {
  override createQueryCompiler() {
    return new PlanOnceCompiler();
  }
}

function kyselyOn(connection: Sqlite.Database, onQuery?: OnQuery): Sql {
  const statements = new LRUCache<string, SqliteStatement>({
    max: 500,
    memoMethod: (text) => spreading(connection.prepare(text)),
  });
  function prepare(text: string) {
    onQuery?.(text);
    return statements.memo(text);
  }
  function rowsOf(text: string, values: unknown[]) {
    const statement = prepare(text);
    if (statement.reader) return statement.all(values);
    statement.run(values);
    return [];
  }
  const database = { prepare, close: () => undefined };
  const sql: Sql = new Kysely({ dialect: new PlanOnceDialect({ database }) });
  runners.set(sql, { engine: 'sqlite', rowsOf });
  return sql;
}

export function openSqlite(folder: string, onQuery?: OnQuery): Database {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const files = sqliteFiles(folder);
  const writerOf = (file: string) => {
    const connection = connect(file);
    return groupCommit(connection, kyselyOn(connection, onQuery));
  };
  const main = writerOf(files.main);
  const crossings = writerOf(files.crossings);

  const reader = connect(files.main);
  reader.prepare('attach ? as crossed').run(files.crossings);
  reader.pragma('query_only = ON');

  return {
    engine: 'sqlite',
    read: kyselyOn(reader, onQuery),
    write: main.write,
    writeCrossings: crossings.write,
    async scrub() {
      await Promise.all([main.emptyLog(), crossings.emptyLog()]);
    },
    async close() {
      reader.close();
      await Promise.all([main.close(), crossings.close()]);
    },
  };
}
