import type { Database, Sql } from '#server/db/database.ts';
import { hashAddress, hashMailbox } from '#server/features/auth/address.ts';
import { deriveKeys, type Keyring } from '#server/keyring.ts';
import { seal } from '#server/seal.ts';
import { digestOf } from '#server/secret.ts';

/** Hashes again every address that is still stored. Gives the number of suspensions that have none. */
async function rehashAddresses(sql: Sql, keys: Keyring) {
  const reported = await sql
    .selectFrom('reports')
    .leftJoin('members', 'members.key', 'targetKey')
    .select(({ fn }) => [
      'targetHash as hash',
      fn.coalesce('members.address', 'targetAddress').as('address'),
    ])
    .execute();
  const suspended = await sql
    .selectFrom('suspensions')
    .leftJoin('members', 'members.key', 'memberKey')
    .select(['addressHash as hash', 'members.address'])
    .execute();

  const done = new Set<string>();
  for (const { hash, address } of [...reported, ...suspended]) {
    if (!address || done.has(hash)) continue;
    done.add(hash);
    const fresh = hashAddress({ keys }, address);
    await sql
      .updateTable('reports')
      .set({ targetHash: fresh })
      .where('targetHash', '=', hash)
      .execute();
    await sql
      .updateTable('suspensions')
      .set({ addressHash: fresh, mailboxHash: hashMailbox({ keys }, address) })
      .where('addressHash', '=', hash)
      .execute();
  }
  return suspended.filter(({ hash }) => !done.has(hash)).length;
}

/** Gives a town another secret, and ends every sign-in. `old` is null if its keys are lost. */
export const changeSecret = (db: Database, secret: string, old: Keyring | null) =>
  db.write(async (sql) => {
    const keys = deriveKeys(secret);
    const sealedAddressKey = old && seal(keys.addresses, old.addresses);
    for (const table of ['secret', 'sessions', 'challenges'] as const) {
      await sql.deleteFrom(table).execute();
    }
    await sql
      .insertInto('secret')
      .values({ key: 1, digest: digestOf(secret), sealedAddressKey })
      .execute();
    return { liftedSuspensions: old ? 0 : await rehashAddresses(sql, keys) };
  });
