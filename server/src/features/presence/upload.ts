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
import { currentVisibility, type Visibility } from '#core/presence/visibility.ts';
import type { Sql } from '#server/db/database.ts';
import { prepared, type Slots } from '#server/db/prepared.ts';
import { sideBySide, transactTogether } from '#server/events/shared-change.ts';
import { moveDot } from './dots.ts';
import { FIRST_ROUND, holdRoundOpen } from './rounds.ts';
import type { PresenceTables } from './tables.ts';
import { slotOf, slotsBetween } from './tracks.ts';

interface Upload {
  memberKey: number;
  offered: OfferedPing[];
}

type Track = PresenceTables['tracks'];
type TrackKey = Pick<Track, 'slot' | 'memberKey'>;
const TRACK_KEY = { slot: 'integer', memberKey: 'bigint' } as const;

/** A member's uploads and changes of visibility take turns. On SQLite, all writes do. */
const takeTurns = prepared((sql, $: Slots<{ keys: number[] }>) =>
  sql
    .selectFrom('members')
    .select(['key', 'visibility', 'openUntil'])
    .where($.includes('keys', 'members.key'))
    .$if($.engine === 'postgres', (members) =>
      members.select(holdRoundOpen.as('held')).orderBy('key').forNoKeyUpdate(),
    ),
);

const selectRound = prepared((sql, _: Slots<null>) =>
  sql.selectFrom('pingRounds').select('current'),
);

const selectTracks = prepared((sql, $: Slots<{ wanted: TrackKey[] }>) =>
  sql.selectFrom($.table('wanted', TRACK_KEY).as('wanted')).select(
    raw<Track['pings'] | null>`(
      select pings from tracks where slot = wanted.slot and "memberKey" = wanted."memberKey"
    )`.as('pings'),
  ),
);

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

const byTime = (a: Ping, b: Ping) => a.recordedAt - b.recordedAt;
const byMember = <Item extends { memberKey: number }>(items: Item[]) =>
  Map.groupBy(items, ({ memberKey }) => memberKey);

const slotsAround = ({ recordedAt }: Ping) =>
  slotsBetween(recordedAt - PING_RULES.speedWindowMs, recordedAt + PING_RULES.speedWindowMs);

/** By member, the stored pings that these could be too soon or too fast for. */
async function loadNeighbours(sql: Sql, uploads: Upload[]) {
  const wanted = [...byMember(uploads)].flatMap(([memberKey, own]) => {
    const slots = new Set(own.flatMap(({ offered }) => offered.flatMap(slotsAround)));
    return [...slots].map((slot) => ({ slot, memberKey }));
  });
  const rows = await selectTracks(sql, { wanted });
  return byMember(rows.flatMap(({ pings }) => (pings ? new PackedPings(pings).toArray() : [])));
}

interface Uploader {
  memberKey: number;
  round: number;
  visibility: Visibility;
  /** Grows with each ping accepted. */
  stored: StoredPing[];
  accepted: StoredPing[];
}

async function lockUploaders(sql: Sql, uploads: Upload[], now: number) {
  // The three leave together and run in this order, so the last two read under the first's locks.
  const [members, [rounds], neighbours] = await Promise.all([
    takeTurns(sql, { keys: uploads.map(({ memberKey }) => memberKey) }),
    selectRound(sql, null),
    loadNeighbours(sql, uploads),
  ]);
  const toUploader = (member: (typeof members)[number]): Uploader => ({
    memberKey: member.key,
    round: rounds?.current ?? FIRST_ROUND,
    visibility: currentVisibility(member, now),
    stored: neighbours.get(member.key) ?? [],
    accepted: [],
  });
  return new Map(members.map((member) => [member.key, toUploader(member)]));
}

function judge(uploader: Uploader, offered: OfferedPing[], now: number) {
  const { memberKey, round, visibility, stored, accepted } = uploader;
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
  return refusals.sort((a, b) => a.index - b.index);
}

const changedTracks = ({ memberKey, round, stored, accepted }: Uploader) =>
  [...new Set(accepted.map(({ recordedAt }) => slotOf(recordedAt)))].map((slot): Track => {
    const track = stored.filter(({ recordedAt }) => slotOf(recordedAt) === slot).sort(byTime);
    return { slot, memberKey, round, pings: PackedPings.of(track).bytes };
  });

/** Stores each ping that the rules allow, and gives the reason for each of the others. */
export const storePings = transactTogether(async ({ sql, now }, uploads: Upload[]) => {
  const uploaders = await lockUploaders(sql, uploads, now);
  const refusals = uploads.map(({ memberKey, offered }) => {
    const uploader = uploaders.get(memberKey);
    if (!uploader) throw refusal('signed_out');
    return judge(uploader, offered, now);
  });

  const tracks = [...uploaders.values()].flatMap(changedTracks);
  const writes: Promise<unknown>[] = [upsertTracks(sql, { tracks })];
  for (const { memberKey, visibility, accepted } of uploaders.values()) {
    const latest = accepted.sort(byTime).at(-1);
    if (latest && visibility === 'open') writes.push(moveDot(sql, memberKey, latest));
  }
  await sideBySide(writes);
  return refusals;
});
