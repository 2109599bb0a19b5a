import { sql as raw } from 'kysely';
import type { Database } from '#server/db/database.ts';
import { signToken } from '#server/features/auth/tokens.ts';
import type { Keyring } from '#server/keyring.ts';

/** A table of the whole numbers `n` from 1 up, for `with recursive`. */
export const numbers = (name: string, last: number) =>
  raw`${raw.id(name)} (n) as (select cast(1 as bigint) union all select n + 1 from ${raw.id(name)} where n < ${raw.lit(last)})`;

/** Seeded rows have uuids that follow from their kind and key. */
const KINDS = {
  member: 1,
  session: 2,
  photo: 3,
  blurred: 4,
  moment: 5,
  thread: 6,
  message: 7,
  other: 8,
};
const prefixOf = (kind: keyof typeof KINDS) => `0000000${KINDS[kind]}-0000-4000-8000-`;
const TWELVE_DIGITS = 1e11;

export const seededId = (kind: keyof typeof KINDS, key: number) =>
  prefixOf(kind) + (TWELVE_DIGITS + key);
export const seededIdSql = (kind: keyof typeof KINDS, key: string) =>
  raw.raw(`'${prefixOf(kind)}' || (${TWELVE_DIGITS} + ${key})`);

/** Fills an empty database with signed-in Discreet members, keyed from 1. Their photos have no files. */
export async function seedMembers(db: Database, count: number, now: number) {
  const about = raw.lit(
    JSON.stringify({ firstName: 'Alex', bio: 'New here, and up for a coffee.' }),
  );
  const at = raw.lit(now);
  const inserts = [
    raw`members (id, address, language, about, "birthDate", "termsAcceptedAt", "onboardedAt", "createdAt")
      select ${seededIdSql('member', 'n')}, 'seeded' || n || '@example.org', 'en', ${about}, '1990-04-23', ${at}, ${at}, ${at}`,
    raw`photos (id, "blurredId", "memberKey", position)
      select ${seededIdSql('photo', 'n')}, ${seededIdSql('blurred', 'n')}, n, 0`,
    raw`sessions (id, "memberKey", device, "createdAt", "lastUsedAt")
      select ${seededIdSql('session', 'n')}, n, 'ios', ${at}, ${at}`,
  ];
  for (const insert of inserts) {
    await db.write((sql) =>
      raw`with recursive ${numbers('keys', count)} insert into ${insert} from keys`.execute(sql),
    );
  }
}

export const tokenOfSeeded = (keys: Keyring, memberKey: number) =>
  signToken(keys, seededId('member', memberKey), seededId('session', memberKey));
