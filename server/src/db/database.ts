import type { Kysely } from 'kysely';
import type { Tables } from './tables.ts';

export type Sql = Kysely<Tables>;
export type Engine = 'sqlite' | 'postgres';

/** Of an `integer` column, on PostgreSQL. */
export const LARGEST_INTEGER = 2 ** 31 - 1;

/** Hears the text of every statement. */
export type OnQuery = (text: string) => void;

/** Runs `work` in a transaction and resolves once that is durable. `work` awaits only its own SQL. */
export type Write = <T>(work: (sql: Sql) => Promise<T>) => Promise<T>;

export interface Database {
  engine: Engine;
  /** Sees every table, and only what is committed. */
  read: Sql;
  write: Write;
  /**
   * For the tables that the crossing job fills. SQLite has one writer per file, so there they have
   * a file of their own, which `write` cannot see.
   */
  writeCrossings: Write;
  /** Drops the copies of deleted rows that SQLite's log still holds. */
  scrub(): Promise<void>;
  close(): Promise<void>;
}
