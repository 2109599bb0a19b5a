import { hkdfSync } from 'node:crypto';
import type { Database, Sql } from './db/database.ts';
import { OperatorError } from './operator-error.ts';
import { unseal } from './seal.ts';
import { digestOf, findSecret, loadSecret, type SecretSources } from './secret.ts';

/** One key for each use, all from the `SECRET` setting. */
export type Keyring = Record<'tokens' | 'codes' | 'addresses' | 'cursors', Buffer>;

export function deriveKeys(secret: string): Keyring {
  const derive = (use: keyof Keyring) => Buffer.from(hkdfSync('sha256', secret, '', use, 32));
  return {
    tokens: derive('tokens'),
    codes: derive('codes'),
    addresses: derive('addresses'),
    cursors: derive('cursors'),
  };
}

export const WRONG_SECRET =
  'This town has another secret. Set SECRET to it: it is in the .env that the town ran with, or in the file "secret" of its DATA_DIR. To change it, or if it is lost, see "proximity rekey --help".';

/** What the database knows of the town's secret. Nothing, before its first start. */
export const recordedSecret = (sql: Sql) => sql.selectFrom('secret').selectAll().executeTakeFirst();

/** The first secret to be recorded is the town's. */
export const recordSecret = (sql: Sql, digest: string) =>
  sql
    .insertInto('secret')
    .values({ key: 1, digest })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

/** The town's keys, or null if this is not its secret. */
export async function keysOf(sql: Sql, secret: string | undefined): Promise<Keyring | null> {
  const recorded = await recordedSecret(sql);
  if (!secret || digestOf(secret) !== recorded?.digest) return null;
  const keys = deriveKeys(secret);
  // A suspension knows an address only by its hash, so that key outlives a change of secret.
  const { sealedAddressKey: sealed } = recorded;
  return sealed ? { ...keys, addresses: unseal(keys.addresses, sealed) } : keys;
}

export async function openKeyring(db: Database, sources: SecretSources): Promise<Keyring> {
  if (!(await recordedSecret(db.read))) {
    await db.write((sql) => recordSecret(sql, digestOf(loadSecret(sources))));
  }
  const keys = await keysOf(db.read, findSecret(sources));
  if (!keys) throw new OperatorError(WRONG_SECRET);
  return keys;
}
