import {
  sql as raw,
  SqliteIntrospector,
  type Compilable,
  type CompiledQuery,
  type RawBuilder,
  type SqlBool,
} from 'kysely';
import type { Engine, Sql } from './database.ts';

/** Stands for the values that a prepared query gets at each run. */
export interface Slots<Values> {
  <Name extends keyof Values>(name: Name): RawBuilder<Values[Name]>;
  /** The condition that a column is in a list, of any length. */
  includes(name: keyof Values, column: string): RawBuilder<SqlBool>;
}

class Slot<Values> {
  readonly read: (values: Values) => unknown;

  constructor(read: (values: Values) => unknown) {
    this.read = read;
  }
}

function slotsFor<Values>(engine: Engine): Slots<Values> {
  const slot = <T>(read: (values: Values) => T) => raw<T>`${new Slot(read)}`;
  const value = <Name extends keyof Values>(name: Name) => slot((all) => all[name]);
  const includes = (name: keyof Values, column: string) =>
    engine === 'postgres'
      ? raw<SqlBool>`${raw.ref(column)} = any(${value(name)})`
      : raw<SqlBool>`${raw.ref(column)} in (select value from json_each(${slot((all) => JSON.stringify(all[name]))}))`;
  return Object.assign(value, { includes });
}

/** For a reader whose prepared queries have connections of their own. */
export const runPreparedOn = new WeakMap<Sql, Sql>();

/**
 * A query that Kysely builds once, not at each run. For busy paths, where building a query costs
 * more than SQLite takes to answer it.
 */
export function prepared<Values, Row>(build: (sql: Sql, slot: Slots<Values>) => Compilable<Row>) {
  const compiled: Partial<Record<Engine, CompiledQuery<Row>>> = {};
  return async (sql: Sql, values: Values): Promise<Row[]> => {
    const engine = sql.introspection instanceof SqliteIntrospector ? 'sqlite' : 'postgres';
    const query = (compiled[engine] ??= build(sql, slotsFor(engine)).compile());
    const parameters = query.parameters.map((parameter) =>
      parameter instanceof Slot ? parameter.read(values) : parameter,
    );
    const runner = runPreparedOn.get(sql) ?? sql;
    return (await runner.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
