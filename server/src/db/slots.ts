import { sql as raw, type RawBuilder, type SqlBool } from 'kysely';
import type { Engine } from './database.ts';

type Columns = Record<string, 'integer' | 'bigint' | 'bytea'>;
type Row = Record<string, number | Uint8Array>;

/** Stands for the values that a prepared query gets at each run. */
export interface Slots<Values> {
  <Name extends keyof Values>(name: Name): RawBuilder<Values[Name]>;
  engine: Engine;
  /** The condition that a column is in a list, of any length. */
  includes(name: keyof Values, column: string): RawBuilder<SqlBool>;
  /** A list of objects, of any length, as a table with these columns. */
  table(name: keyof Values, columns: Columns): RawBuilder<unknown>;
}

export class Slot<Values> {
  readonly read: (values: Values) => unknown;

  constructor(read: (values: Values) => unknown) {
    this.read = read;
  }
}

const inJson = (cell: Row[string] | undefined) =>
  cell instanceof Uint8Array ? Buffer.from(cell).toString('hex') : cell;

export function slotsFor<Values>(engine: Engine): Slots<Values> {
  const slot = <T>(read: (values: Values) => T) => raw<T>`${new Slot(read)}`;
  const value = <Name extends keyof Values>(name: Name) => slot((all) => all[name]);
  const jsonEach = (read: (values: Values) => unknown) =>
    raw`json_each(${slot((all) => JSON.stringify(read(all)))})`;

  const includes = (name: keyof Values, column: string) =>
    engine === 'postgres'
      ? raw<SqlBool>`${raw.ref(column)} = any(${value(name)})`
      : raw<SqlBool>`${raw.ref(column)} in (select value from ${jsonEach((all) => all[name])})`;

  function table(name: keyof Values, types: Columns) {
    const columns = Object.entries(types);
    const rowsIn = (all: Values) => all[name] as Row[];
    if (engine === 'postgres') {
      const arrays = columns.map(([column, type]) => {
        const cells = slot((all) => rowsIn(all).map((row) => row[column]));
        return raw`unnest(cast(${cells} as ${raw.raw(type)}[])) as ${raw.id(column)}`;
      });
      return raw`(select ${raw.join(arrays)})`;
    }
    const cells = columns.map(([column, type], at) => {
      const cell = raw`value ->> ${raw.lit(at)}`;
      return raw`${type === 'bytea' ? raw`unhex(${cell})` : cell} as ${raw.id(column)}`;
    });
    const toList = (row: Row) => columns.map(([column]) => inJson(row[column]));
    return raw`(select ${raw.join(cells)} from ${jsonEach((all) => rowsIn(all).map(toList))})`;
  }

  return Object.assign(value, { engine, includes, table });
}
