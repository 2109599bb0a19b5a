import { CompiledQuery, SqliteIntrospector, type Compilable } from 'kysely';
import type { Engine, Sql } from './database.ts';
import { Slot, slotsFor, type Slots } from './slots.ts';

export type { Slots };

interface Runner {
  engine: Engine;
  rowsOf: (text: string, values: unknown[]) => unknown[] | Promise<unknown[]>;
}

/** The way from a reader or writer straight to its driver, past Kysely's chain of promises. */
export const runners = new WeakMap<Sql, Runner>();

export const engineOf = (sql: Sql): Engine =>
  sql.introspection instanceof SqliteIntrospector ? 'sqlite' : 'postgres';

const throughKysely = (sql: Sql): Runner => ({
  engine: engineOf(sql),
  rowsOf: async (text, values) => (await sql.executeQuery(CompiledQuery.raw(text, values))).rows,
});

/**
 * A query that Kysely builds once, not at each run. For busy paths, where building a query costs
 * more than SQLite takes to answer it.
 */
export function prepared<Values, Row>(build: (sql: Sql, slot: Slots<Values>) => Compilable<Row>) {
  const compiled: Partial<Record<Engine, CompiledQuery<Row>>> = {};
  return async (sql: Sql, values: Values): Promise<Row[]> => {
    const { engine, rowsOf } = runners.get(sql) ?? throughKysely(sql);
    const query = (compiled[engine] ??= build(sql, slotsFor(engine)).compile());
    const parameters = query.parameters.map((parameter) =>
      parameter instanceof Slot ? parameter.read(values) : parameter,
    );
    return (await rowsOf(query.sql, parameters)) as Row[];
  };
}
