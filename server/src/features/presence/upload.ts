import { refusal } from '#core/contract/errors.ts';
import { byTime, pingRefusal, type OfferedPing, type PingRefusal } from '#core/presence/pings.ts';
import { currentVisibility, type Visibility } from '#core/presence/visibility.ts';
import type { Sql } from '#server/db/database.ts';
import { prepared, type Slots } from '#server/db/prepared.ts';
import { sideBySide, transactTogether } from '#server/events/shared-change.ts';
import { moveDot } from './dots.ts';
import { currentRound, holdRoundOpen } from './rounds.ts';
import { loadNeighbours, saveTracks, type HeldPings, type Upload } from './upload-tracks.ts';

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

interface Uploader extends HeldPings {
  visibility: Visibility;
}

async function lockUploaders(sql: Sql, uploads: Upload[], now: number) {
  // The three leave together and run in this order, so the last two read under the first's locks.
  const [members, round, neighbours] = await Promise.all([
    takeTurns(sql, { keys: uploads.map(({ memberKey }) => memberKey) }),
    currentRound(sql),
    loadNeighbours(sql, uploads),
  ]);
  const toUploader = (member: (typeof members)[number]): Uploader => ({
    memberKey: member.key,
    round,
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

/** Stores each ping that the rules allow, and gives the reason for each of the others. */
export const storePings = transactTogether(async ({ sql, now }, uploads: Upload[]) => {
  const uploaders = await lockUploaders(sql, uploads, now);
  const refusals = uploads.map(({ memberKey, offered }) => {
    const uploader = uploaders.get(memberKey);
    if (!uploader) throw refusal('signed_out');
    return judge(uploader, offered, now);
  });

  const writes: Promise<unknown>[] = [saveTracks(sql, [...uploaders.values()])];
  for (const { memberKey, visibility, accepted } of uploaders.values()) {
    const latest = accepted.sort(byTime).at(-1);
    if (latest && visibility === 'open') writes.push(moveDot(sql, memberKey, latest));
  }
  await sideBySide(writes);
  return refusals;
});
