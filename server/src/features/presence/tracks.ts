import { sql as raw, type SqlBool } from 'kysely';
import { PackedPings, type StoredPing } from '#core/presence/packed-pings.ts';
import { MINUTE } from '#core/time.ts';
import { upTo } from '#core/up-to.ts';
import type { Sql } from '#server/db/database.ts';
import { prepared, type Slots } from '#server/db/prepared.ts';

/**
 * Pings are filed by slot of time, then by member. So an upload writes a row or two, while the
 * crossing job and the purge each read one stretch of the table, with no index to keep up.
 */
const SLOT_MS = 10 * MINUTE;

export const slotOf = (at: number) => Math.floor(at / SLOT_MS);
export const slotsBetween = (from: number, to: number) => upTo(slotOf(from), slotOf(to));

const selectTracks = prepared((sql, $: Slots<{ slots: number[]; memberKeys: number[] }>) =>
  sql
    .selectFrom('tracks')
    .select('pings')
    .where($.includes('slots', 'slot'))
    .where($.includes('memberKeys', 'memberKey'))
    .orderBy('slot'),
);

/** These members' pings from one time to another, both included. Each member's come in order. */
export async function pingsOf(sql: Sql, memberKeys: number[], from: number, to: number) {
  const tracks = await selectTracks(sql, { slots: slotsBetween(from, to), memberKeys });
  return tracks
    .flatMap(({ pings }) => new PackedPings(pings).toArray())
    .filter(({ recordedAt }) => recordedAt >= from && recordedAt <= to);
}

/** Hops from slot to slot, so that one member's rows are found without reading the others'. */
const inAnySlot = raw<SqlBool>`slot in (
  with recursive hops (slot) as (
    select min(slot) from tracks
    union all
    select (select min(slot) from tracks where slot > hops.slot) from hops where slot is not null
  )
  select slot from hops
)`;

export async function allPingsOf(sql: Sql, memberKey: number): Promise<StoredPing[]> {
  const tracks = await sql
    .selectFrom('tracks')
    .select('pings')
    .where(inAnySlot)
    .where('memberKey', '=', memberKey)
    .orderBy('slot')
    .execute();
  return tracks.flatMap(({ pings }) => new PackedPings(pings).toArray());
}

export async function erasePings(sql: Sql, memberKey: number) {
  await sql.deleteFrom('tracks').where(inAnySlot).where('memberKey', '=', memberKey).execute();
}
