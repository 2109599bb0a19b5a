import { sql as raw, type RawBuilder } from 'kysely';
import { DAY, dayNumber, HOUR } from '#core/time.ts';
import type { Database, Sql } from '#server/db/database.ts';
import { numbers } from './seeded-members.ts';

/** Gives each member about so many partners, spread over all keys. The rows come in key order. */
const pairsOf = (members: number, each: number, shift: number) => {
  const stride = raw.lit(Math.floor(members / each));
  const partner = raw`a.n + step.n * ${stride} - ${raw.lit(shift)}`;
  return raw`(
    with recursive ${numbers('a', members)}, ${numbers('step', each)}
    select a.n as a, ${partner} as b from a cross join step where ${partner} <= ${raw.lit(members)}
  ) as pairs`;
};

/** Building an index afterwards is many times quicker than keeping it up. */
async function withoutIndexes(sql: Sql, table: string, fill: RawBuilder<unknown>) {
  const { rows } = await raw<{ name: string; sql: string }>`
    select name, sql from sqlite_schema where type = 'index' and tbl_name = ${table} and sql is not null
  `.execute(sql);
  for (const { name } of rows) await sql.schema.dropIndex(name).execute();
  await fill.execute(sql);
  await raw`pragma threads = 4`.execute(sql);
  for (const index of rows) await raw.raw(index.sql).execute(sql);
}

interface Past {
  members: number;
  /** Pairs per member over a year, and over the last two days. */
  settled: number;
  recent: number;
  now: number;
}

export async function seedCrossings(db: Database, { members, settled, recent, now }: Past) {
  await db.writeCrossings(async (sql) => {
    const year = raw`insert into crossings
      select a, b, 1 + b % 5, ${raw.lit(dayNumber(now) - 2)} - (a + b * 7) % 365, 0, 0
      from ${pairsOf(members, settled, 0)}`;
    await (db.engine === 'sqlite' ? withoutIndexes(sql, 'crossings', year) : year.execute(sql));
    const at = raw`(${raw.lit(now - 6 * HOUR)} - (a + b) % 42 * ${raw.lit(HOUR)})`;
    await raw`insert into "recentCrossings"
      select a, b, 1, ${at} / ${raw.lit(DAY)}, 0, 0, ${at}, 0 from ${pairsOf(members, recent, 1)}`.execute(
      sql,
    );
    await raw`insert into "recentPartners" select "memberB", "memberA" from "recentCrossings" order by 1, 2`.execute(
      sql,
    );
  });
  await db.scrub();
}
