import { sql as raw } from 'kysely';
import { refusal } from '#core/contract/errors.ts';
import { PackedPings, type StoredPing } from '#core/presence/packed-pings.ts';
import {
  PING_RULES,
  pingRefusal,
  type OfferedPing,
  type Ping,
  type PingRefusal,
} from '#core/presence/pings.ts';
import { currentVisibility } from '#core/presence/visibility.ts';
import type { Context } from '#server/context.ts';
import type { Sql } from '#server/db/database.ts';
import { prepared, type Slots } from '#server/db/prepared.ts';
import { transact } from '#server/events/change.ts';
import { moveDot } from './dots.ts';
import { FIRST_ROUND, holdRoundOpen } from './rounds.ts';
import type { PresenceTables } from './tables.ts';
import { slotOf, slotsBetween } from './tracks.ts';

const selectMember = (sql: Sql, $: Slots<{ memberKey: number }>) =>
  sql.selectFrom('members').select(['visibility', 'openUntil']).where('key', '=', $('memberKey'));

/** A member's uploads and changes of visibility take turns. On SQLite, all writes do. */
const takeTurn = {
  sqlite: prepared(selectMember),
  postgres: prepared((sql, $: Slots<{ memberKey: number }>) =>
    selectMember(sql, $).select(holdRoundOpen.as('held')).forNoKeyUpdate(),
  ),
};

/** The round rides along, even when there is no track, to spare a trip to the database. */
const selectRoundAndTracks = prepared((sql, $: Slots<{ memberKey: number; slots: number[] }>) =>
  sql
    .selectFrom(
      raw<{ round: number | null }>`(select max("current") as round from "pingRounds")`.as('now'),
    )
    .leftJoin('tracks', (join) =>
      join.on($.includes('slots', 'slot')).on('memberKey', '=', $('memberKey')),
    )
    .select(['now.round', 'pings']),
);

const upsertTrack = prepared((sql, $: Slots<PresenceTables['tracks']>) =>
  sql
    .insertInto('tracks')
    .values({ slot: $('slot'), memberKey: $('memberKey'), round: $('round'), pings: $('pings') })
    .onConflict((conflict) =>
      conflict
        .columns(['slot', 'memberKey'])
        .doUpdateSet(({ ref }) => ({ round: ref('excluded.round'), pings: ref('excluded.pings') })),
    ),
);

const byTime = (a: Ping, b: Ping) => a.recordedAt - b.recordedAt;

/** The stored pings that these could be too soon or too fast for. */
async function loadNeighbours(sql: Sql, memberKey: number, pings: Ping[]) {
  const { speedWindowMs } = PING_RULES;
  const slots = new Set(
    pings.flatMap(({ recordedAt }) =>
      slotsBetween(recordedAt - speedWindowMs, recordedAt + speedWindowMs),
    ),
  );
  const rows = await selectRoundAndTracks(sql, { memberKey, slots: [...slots] });
  return {
    round: rows[0]?.round ?? FIRST_ROUND,
    stored: rows.flatMap((row) => (row.pings ? new PackedPings(row.pings).toArray() : [])),
  };
}

/** Stores each ping that the rules allow, and gives the reason for each of the others. */
export const storePings = (ctx: Context, memberKey: number, offered: OfferedPing[]) =>
  transact(ctx, async ({ sql, now }) => {
    const [member] = await takeTurn[ctx.db.engine](sql, { memberKey });
    if (!member) throw refusal('signed_out');
    const visibility = currentVisibility(member, now);
    const { round, stored } = await loadNeighbours(sql, memberKey, offered);

    const accepted: StoredPing[] = [];
    const refusals: { index: number; reason: PingRefusal }[] = [];
    for (const [index, ping] of [...offered.entries()].sort(([, a], [, b]) => byTime(a, b))) {
      const reason = visibility === 'invisible' ? 'invisible' : pingRefusal(ping, stored, now);
      if (reason) {
        refusals.push({ index, reason });
        continue;
      }
      const { nearHome, recordedAt, lat, lng } = ping;
      const kept = { memberKey, round, nearHome, recordedAt, lat, lng };
      accepted.push(kept);
      stored.push(kept);
    }

    for (const slot of new Set(accepted.map(({ recordedAt }) => slotOf(recordedAt)))) {
      const track = stored.filter(({ recordedAt }) => slotOf(recordedAt) === slot).sort(byTime);
      await upsertTrack(sql, { slot, memberKey, round, pings: PackedPings.of(track).bytes });
    }
    const latest = accepted.at(-1);
    if (latest && visibility === 'open') await moveDot(sql, memberKey, latest);
    return refusals.sort((a, b) => a.index - b.index);
  });
