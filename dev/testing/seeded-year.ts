import { sql as raw } from 'kysely';
import { offset } from '#core/geo.ts';
import { DAY, HOUR, MINUTE } from '#core/time.ts';
import { transact, type Change } from '#server/events/change.ts';
import { relist } from '#server/features/moments/listings.ts';
import { moveDot } from '#server/features/presence/dots.ts';
import { ROUTE_KEYS } from './route-inputs.ts';
import { seedCrossings } from './seeded-crossings.ts';
import { numbers, seededIdSql } from './seeded-members.ts';
import { PARIS, type World } from './world.ts';

/** Each count but `members` is per member. */
export interface Year {
  members: number;
  sideM: number;
  crossings: number;
  connections: number;
  /** Each has a host and three guests. */
  hosted: number;
  messagesPerThread: number;
}

/** One member in so many is Open, is free, and hosts a coming Moment. */
const ONE_IN = { open: 4, free: 8, hosting: 8 };

function statementsOf({ members, connections, hosted, messagesPerThread }: Year, now: number) {
  const n = raw.lit;
  const coming = Math.floor(members / ONE_IN.hosting);
  const sometime = (key: string) =>
    raw`${n(now - 7 * DAY)} - ${raw.ref(key)} * 7919 % 8500 * ${n(HOUR)}`;
  return [
    raw`with recursive ${numbers('keys', coming + members * hosted)}, starts as (
        select n, case when n <= ${n(coming)} then ${n(now + 3 * HOUR)} + n % 300 * ${n(HOUR)} else ${sometime('n')} end as at from keys
      )
      insert into moments (id, "hostKey", "meetNow", activity, title, "placeName", lat, lng, "droppedPin",
        "timeZone", day, "startsAt", "endsAt", spots, acceptance, audience, revision)
      select ${seededIdSql('moment', 'n')}, n % ${n(members)} + 1, 0, 'coffee', 'Coffee ' || n, 'Corner Café',
        ${n(PARIS.lat)}, ${n(PARIS.lng)}, 0, 'Europe/Paris', at / ${n(DAY)}, at, at + ${n(HOUR)}, 6, 'auto', 'public', 0
      from starts`,
    raw`with recursive ${numbers('seats', 4)}
      insert into participations ("momentKey", "memberKey", id, state, turn, "updatedAt")
      select key, ("hostKey" - 1 + (n - 1) * 7) % ${n(members)} + 1, ${seededIdSql('other', 'key * 4 + n')},
        'accepted', n, "startsAt"
      from moments cross join seats`,
    raw`with recursive ${numbers('steps', connections / 2)}, sides (way) as (values (1), (-1))
      insert into connections ("memberKey", "otherKey", source, "createdAt")
      select key, (key - 1 + ${n(members)} + way * n) % ${n(members)} + 1, 'unlock', ${sometime('n')}
      from members cross join steps cross join sides`,
    raw`insert into threads (id, "momentKey", "closesAt", "lastSentAt")
      select ${seededIdSql('other', 'key')}, key, "endsAt" + ${n(2 * DAY)}, ${sometime('key')} from moments`,
    raw`insert into threads (id, "memberA", "memberB", "lastSentAt")
      select ${seededIdSql('thread', 'row_number() over ()')}, "memberKey", "otherKey", "createdAt"
      from connections where "memberKey" < "otherKey"`,
    raw`insert into "threadMembers" ("threadKey", "memberKey", "readUpTo", "activeAt")
      select key, member, "lastSentAt" - ${n(2 * MINUTE)}, "lastSentAt" from (
        select key, "lastSentAt", "memberKey" as member from threads join participations using ("momentKey")
        union all select key, "lastSentAt", "memberA" from threads where "momentKey" is null
        union all select key, "lastSentAt", "memberB" from threads where "momentKey" is null
      ) as seated`,
    raw`insert into "threadSpells" (id, "threadKey", "memberKey", "joinedAt")
      select ${seededIdSql('other', 'row_number() over ()')}, "threadKey", "memberKey", "activeAt"
      from "threadMembers"`,
    raw`with recursive ${numbers('turns', messagesPerThread)}
      insert into messages (id, "threadKey", "senderKey", body, "sentAt")
      select ${seededIdSql('message', `threads.key * ${messagesPerThread} + n`)}, threads.key,
        coalesce("hostKey", case when n % 2 = 0 then "memberA" else "memberB" end),
        'Shall we meet at the usual place at seven?', "lastSentAt" - (${n(messagesPerThread)} - n) * ${n(MINUTE)}
      from threads left join moments on moments.key = "momentKey" cross join turns`,
    raw`insert into notifications (id, kind, "memberKey", "actorKey", read, "createdAt")
      select ${seededIdSql('other', 'row_number() over ()')}, 'connection', "memberKey", "otherKey", 0, ${n(now - HOUR)}
      from connections`,
    raw`update members set visibility = 'open' where key % ${n(ONE_IN.open)} = 0`,
    raw`insert into "freeMembers" ("memberKey", activity, until, announced)
      select key, 'coffee', ${n(now + 3 * HOUR)}, 1 from members where key % ${n(ONE_IN.free)} = 0`,
  ];
}

async function placeOnTheMap(change: Change, sideM: number) {
  const { sql, now } = change;
  // Multiples of two irrational numbers cover a square evenly.
  const spotOf = (key: number) =>
    offset(PARIS, (((key * 0.754878) % 1) - 0.5) * sideM, (((key * 0.56984) % 1) - 0.5) * sideM);
  for (const { key } of await sql
    .selectFrom('members')
    .select('key')
    .where('visibility', '=', 'open')
    .execute()) {
    await moveDot(sql, key, { ...spotOf(key / ONE_IN.open), recordedAt: now, nearHome: false });
  }
  for (const moment of await sql
    .selectFrom('moments')
    .selectAll()
    .where('startsAt', '>', now)
    .execute()) {
    await sql
      .updateTable('moments')
      .set(spotOf(moment.key))
      .where('key', '=', moment.key)
      .execute();
    await relist(change, { ...moment, ...spotOf(moment.key) });
  }
}

/** Gives a world's seeded members a year of history around Paris. */
export async function seedYear({ ctx }: World, year: Year) {
  const now = ctx.clock.now();
  await seedCrossings(ctx.db, { members: year.members, settled: year.crossings, recent: 4, now });
  for (const statement of statementsOf(year, now))
    await ctx.db.write((sql) => statement.execute(sql));
  await transact(ctx, (change) => placeOnTheMap(change, year.sideM));
}

/** Signs a seeded member in through the API, with a real photo in place of the seeded one. */
export async function signInSeeded(world: World, key: number) {
  await world.ctx.db.write((sql) =>
    sql.deleteFrom('photos').where('memberKey', '=', key).execute(),
  );
  return world.member({ email: `seeded${key}@example.org` });
}

/** Reads are measured first, since the writes' set-up changes what they would show. */
export const READS = ROUTE_KEYS.filter((route) => route.startsWith('GET'));
export const WRITES = ROUTE_KEYS.filter((route) => !READS.includes(route));
