import { sql as raw } from 'kysely';
import type { Context } from '#server/context.ts';
import type { Tables } from '#server/db/tables.ts';

/** Small enough that other writes hardly wait. */
const ROWS_PER_DELETE = 2000;

const PRIMARY_KEYS = {
  challenges: ['id'],
  dots: ['memberKey'],
  mapSquares: ['day', 'memberKey', 'square'],
  notifications: ['key'],
  pushTickets: ['createdAt', 'ticket'],
  rateLimits: ['subject', 'name'],
  sessions: ['key'],
  tracks: ['slot', 'memberKey'],
  unlockRequests: ['key'],
} satisfies { [Name in keyof Tables]?: (keyof Tables[Name])[] };

/** Deletes the rows whose `column` is under the cutoff, a few at a time. With none, it writes nothing. */
export async function deleteBelow<Name extends keyof typeof PRIMARY_KEYS>(
  { db }: Pick<Context, 'db'>,
  name: Name,
  column: keyof Tables[Name] & string,
  cutoff: number,
) {
  const [table, age] = [raw.table(name), raw.ref(column)];
  const key = raw.join(PRIMARY_KEYS[name].map((part) => raw.ref(part)));
  const old = raw`select ${key} from ${table} where ${age} < ${cutoff}`;
  // Asked twice, to spare a row that PostgreSQL renews meanwhile. `+ 0` keeps that off the index.
  const deleteSome = raw`delete from ${table}
    where (${key}) in (${old} limit ${raw.lit(ROWS_PER_DELETE)}) and ${age} + 0 < ${cutoff}`;
  while ((await raw`${old} limit 1`.execute(db.read)).rows.length > 0) {
    await db.write((sql) => deleteSome.execute(sql));
  }
}
