import {
  sql,
  type ColumnDefinitionBuilder,
  type CreateTableBuilder,
  type RawBuilder,
} from 'kysely';
import type { Engine, Sql } from './database.ts';

type Column = ColumnDefinitionBuilder;

export const required = (column: Column) => column.notNull();
export const unique = (column: Column) => column.notNull().unique();

/** A key of another table, whose deletion takes this row with it. Index the column. */
export const ownedBy = (table: string) => (column: Column) =>
  column.notNull().references(`${table}.key`).onDelete('cascade');

/** A key of another table, whose deletion leaves this row with a null. Index the column. */
export const pointsTo = (table: string) => (column: Column) =>
  column.references(`${table}.key`).onDelete('set null');

/** The few places where the two engines' DDL differs. */
export function migrationKit(db: Sql, engine: Engine) {
  const { schema } = db;
  const sqlite = engine === 'sqlite';
  return {
    schema,
    /** A statement that fills or changes rows. */
    run: (statement: RawBuilder<unknown>) => ({ execute: () => statement.execute(db) }),
    /** A table whose integer `key` is never used twice. */
    keyedTable: (name: string) =>
      schema
        .createTable(name)
        .addColumn('key', sqlite ? 'integer' : 'bigint', (key) =>
          sqlite
            ? key.primaryKey().autoIncrement()
            : key.primaryKey().generatedByDefaultAsIdentity(),
        ),
    /** A table that SQLite stores in the order of its primary key. */
    orderedTable: (name: string, primaryKey: string[]) => {
      const table: CreateTableBuilder<string, string> = schema.createTable(name);
      const keyed = table.addPrimaryKeyConstraint(`${name}_pk`, primaryKey);
      return sqlite ? keyed.modifyEnd(sql`without rowid`) : keyed;
    },
    index: (table: string, ...columns: string[]) =>
      schema
        .createIndex([table, ...columns].join('_'))
        .on(table)
        .columns(columns),
  };
}

export interface Migration {
  /** Set for the tables that `writeCrossings` writes. */
  file?: 'crossings';
  steps(kit: ReturnType<typeof migrationKit>): { execute(): Promise<unknown> }[];
}
