import { sql as raw } from 'kysely';
import { DOT_LIFE_MS } from '#core/presence/dots.ts';
import { PING_RULES } from '#core/presence/pings.ts';
import { DAY, MINUTE } from '#core/time.ts';
import type { Context } from '#server/context.ts';
import type { Job } from '#server/jobs/job.ts';
import type { PresenceTables } from './tables.ts';
import { slotOf } from './tracks.ts';
import { endTimedOpens } from './visibility.ts';

/** Small enough that other writes hardly wait. */
const ROWS_PER_DELETE = 2000;

const PRIMARY_KEYS = {
  tracks: ['slot', 'memberKey'],
  dots: ['memberKey'],
  mapSquares: ['day', 'memberKey', 'square'],
};

async function deleteBelow<Table extends keyof typeof PRIMARY_KEYS>(
  { db }: Context,
  name: Table,
  column: keyof PresenceTables[Table] & string,
  cutoff: number,
) {
  const key = raw.join(PRIMARY_KEYS[name].map((part) => raw.ref(part)));
  const old = raw`select ${key} from ${raw.table(name)} where ${raw.ref(column)} < ${cutoff}`;
  const deleteSome = raw`delete from ${raw.table(name)} where (${key}) in (${old} limit ${raw.lit(ROWS_PER_DELETE)})`;
  while ((await raw`${old} limit 1`.execute(db.read)).rows.length > 0) {
    await db.write((sql) => deleteSome.execute(sql));
  }
}

export const purgePresence: Job = {
  name: 'purge-presence',
  everyMs: MINUTE,
  async run(ctx) {
    const now = ctx.clock.now();
    await endTimedOpens(ctx);
    // A slot goes whole, as soon as its first moment is a day old.
    await deleteBelow(ctx, 'tracks', 'slot', slotOf(now - PING_RULES.keptMs) + 1);
    await deleteBelow(ctx, 'dots', 'seenAt', now - DOT_LIFE_MS);
    await deleteBelow(ctx, 'mapSquares', 'day', Math.floor(now / DAY));
    // Also for the pings of those who went Invisible in the last minute.
    await ctx.db.scrub();
  },
};
