import { sql as raw } from 'kysely';
import type { Database, Engine, Sql } from '#server/db/database.ts';
import type { Row } from './format.ts';
import type { Table } from './schema.ts';

const ROWS_PER_PAGE = 2000;

/** What a backup must ask of each engine in its own words. */
interface Dialect {
  placeholder(position: number): string;
  /** Makes the rest of a transaction see one instant, without holding up writers. */
  freeze(sql: Sql): Promise<unknown>;
  pages(sql: Sql, table: Table): AsyncIterable<Row[]>;
  lastKey(sql: Sql, table: string): Promise<{ rows: { key: number | null }[] }>;
  setLastKey(sql: Sql, table: string, key: number): Promise<unknown>;
  /** Work that fails leaves no table changed. */
  writeAll<T>(db: Database, work: (main: Sql, crossings: Sql) => Promise<T>): Promise<T>;
}

function allRows({ name, primaryKey }: Table) {
  const order = primaryKey.map((column) => raw.id(column));
  return raw`select * from ${raw.id(name)} order by ${order[0] ? raw.join(order) : raw`1`}`;
}

const counter = (table: string) => raw`pg_get_serial_sequence(quote_ident(${table}), 'key')`;

export const DIALECTS: Record<Engine, Dialect> = {
  sqlite: {
    placeholder: () => '?',
    // The crossings' file first, so that they name no member who came after the other's snapshot.
    async freeze(sql) {
      await raw`select 1 from crossed.migrations`.execute(sql);
      await raw`select 1 from main.migrations`.execute(sql);
    },
    async *pages(sql, table) {
      const page: Row[] = [];
      const rows = sql.selectFrom(raw<Row>`(${allRows(table)})`.as('rows')).selectAll();
      for await (const row of rows.stream())
        if (page.push(row) === ROWS_PER_PAGE) yield page.splice(0);
      if (page.length > 0) yield page;
    },
    lastKey: (sql, table) =>
      raw<{ key: number }>`select seq as key from sqlite_sequence where name = ${table}`.execute(
        sql,
      ),
    async setLastKey(sql, table, key) {
      await raw`delete from sqlite_sequence where name = ${table}`.execute(sql);
      await raw`insert into sqlite_sequence values (${table}, ${BigInt(key)})`.execute(sql);
    },
    writeAll: (db, work) =>
      db.write((main) => db.writeCrossings((crossings) => work(main, crossings))),
  },

  postgres: {
    placeholder: (position) => `$${position}`,
    freeze: (sql) => raw`set transaction isolation level repeatable read, read only`.execute(sql),
    async *pages(sql, table) {
      await raw`declare backup no scroll cursor for ${allRows(table)}`.execute(sql);
      const next = async () =>
        (await raw<Row>`fetch ${raw.lit(ROWS_PER_PAGE)} backup`.execute(sql)).rows;
      for (let page = await next(); page.length > 0; page = await next()) yield page;
      await raw`close backup`.execute(sql);
    },
    lastKey: (sql, table) =>
      raw<{ key: number }>`select pg_sequence_last_value(${counter(table)}) as key`.execute(sql),
    setLastKey: (sql, table, key) => raw`select setval(${counter(table)}, ${key})`.execute(sql),
    writeAll: (db, work) => db.write((sql) => work(sql, sql)),
  },
};
