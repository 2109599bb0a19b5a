import { sql as raw } from 'kysely';
import { PackedPings, type StoredPing } from '#core/presence/packed-pings.ts';
import { byTime, PING_RULES, type OfferedPing, type Ping } from '#core/presence/pings.ts';
import type { Sql } from '#server/db/database.ts';
import { prepared, type Slots } from '#server/db/prepared.ts';
import type { PresenceTables } from './tables.ts';
import { slotOf, slotsBetween } from './tracks.ts';

export interface Upload {
  memberKey: number;
  offered: OfferedPing[];
}

/** A member's pings around those that they are uploading. */
export interface HeldPings {
  memberKey: number;
  round: number;
  /** Whole tracks, and each ping accepted since. */
  stored: StoredPing[];
  accepted: StoredPing[];
}

type Track = PresenceTables['tracks'];
type TrackKey = Pick<Track, 'slot' | 'memberKey'>;
const TRACK_KEY = { slot: 'integer', memberKey: 'bigint' } as const;

const selectWanted = prepared((sql, $: Slots<{ wanted: TrackKey[] }>) =>
  sql.selectFrom($.table('wanted', TRACK_KEY).as('wanted')).select(
    raw<Track['pings'] | null>`(
      select pings from tracks where slot = wanted.slot and "memberKey" = wanted."memberKey"
    )`.as('pings'),
  ),
);

const byMember = <Item extends { memberKey: number }>(items: Item[]) =>
  Map.groupBy(items, ({ memberKey }) => memberKey);

const slotsAround = ({ recordedAt }: Ping) =>
  slotsBetween(recordedAt - PING_RULES.speedWindowMs, recordedAt + PING_RULES.speedWindowMs);

/** By member, the stored pings that these could be too soon or too fast for. */
export async function loadNeighbours(sql: Sql, uploads: Upload[]) {
  const wanted = [...byMember(uploads)].flatMap(([memberKey, own]) => {
    const slots = new Set(own.flatMap(({ offered }) => offered.flatMap(slotsAround)));
    return [...slots].map((slot) => ({ slot, memberKey }));
  });
  const rows = await selectWanted(sql, { wanted });
  return byMember(rows.flatMap(({ pings }) => (pings ? new PackedPings(pings).toArray() : [])));
}

const upsertTracks = prepared((sql, $: Slots<{ tracks: Track[] }>) => {
  const tracks = $.table('tracks', { ...TRACK_KEY, round: 'integer', pings: 'bytea' });
  return (
    sql
      .insertInto('tracks')
      .columns(['slot', 'memberKey', 'round', 'pings'])
      // Without a `where`, SQLite takes `on conflict` for the start of a join's condition.
      .expression(raw`select * from ${tracks} as given where true`)
      .onConflict((conflict) =>
        conflict.columns(['slot', 'memberKey']).doUpdateSet(({ ref }) => ({
          round: ref('excluded.round'),
          pings: ref('excluded.pings'),
        })),
      )
  );
});

const changedTracks = ({ memberKey, round, stored, accepted }: HeldPings) =>
  [...new Set(accepted.map(({ recordedAt }) => slotOf(recordedAt)))].map((slot): Track => {
    const track = stored.filter(({ recordedAt }) => slotOf(recordedAt) === slot).sort(byTime);
    return { slot, memberKey, round, pings: PackedPings.of(track).bytes };
  });

/** Writes again, in one statement, each track that has gained a ping. */
export const saveTracks = (sql: Sql, members: HeldPings[]) =>
  upsertTracks(sql, { tracks: members.flatMap(changedTracks) });
