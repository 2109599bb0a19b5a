import { chunks } from '#core/chunks.ts';
import { findMeetup, MEETUP_MARGIN_MS } from '#core/crossings/meetups.ts';
import { widen, type Period } from '#core/crossings/scene.ts';
import type { Database, Sql } from '#server/db/database.ts';
import { pingsOf } from '#server/features/presence/tracks.ts';
import { bulk } from './bulk.ts';
import { localDays } from './local-day.ts';

const PAIRS_PER_CHUNK = 256;

export type Meetup = [memberKey: number, otherKey: number, day: number];

/** The meetups of Connections whose pings matched in a period. */
export async function detectMeetups(sql: Sql, friends: [number, number][], period: Period) {
  const { from, to } = widen(period, MEETUP_MARGIN_MS);
  const dayAt = localDays();
  const meetups: Meetup[] = [];
  for (const chunk of chunks(friends, PAIRS_PER_CHUNK)) {
    const tracks = Map.groupBy(
      await pingsOf(sql, chunk.flat(), from, to),
      (ping) => ping.memberKey,
    );
    for (const [a, b] of chunk) {
      const met = findMeetup(tracks.get(a) ?? [], tracks.get(b) ?? []);
      if (met) meetups.push([a, b, dayAt(met.lat, met.lng, met.recordedAt)]);
    }
  }
  return meetups;
}

// Through `connections`, so that a pair parted or deleted during the run is left out.
const insertMeetups = bulk<{ memberKey: number }>(
  ['a', 'b', 'day'],
  `insert into meetups ("memberKey", "otherKey", day)
   select a, b, day from given cross join connections where "memberKey" = a and "otherKey" = b
   on conflict do nothing returning "memberKey"`,
);

/** Keeps one meetup per pair per day, and gives the members who have a new one. */
export async function storeMeetups(db: Database, meetups: Meetup[]) {
  const members = [];
  for (const chunk of chunks(meetups, PAIRS_PER_CHUNK)) {
    const bothWays = chunk.flatMap(([a, b, day]) => [a, b, day, b, a, day]);
    const added = await db.write((sql) => insertMeetups(sql, bothWays));
    members.push(...added.map(({ memberKey }) => memberKey));
  }
  return members;
}
