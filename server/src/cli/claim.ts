import { existsSync, readFileSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Database } from '#server/db/database.ts';
import { hashAddress } from '#server/features/auth/address.ts';
import { deriveKeys, keysOf, recordedSecret, WRONG_SECRET } from '#server/keyring.ts';
import { OperatorError } from '#server/operator-error.ts';
import { migrationsNamed } from '#server/ops/backup/schema.ts';
import { appliedMigrations, hasTable } from '#server/ops/stored-schema.ts';
import { findSecret, loadSecret } from '#server/secret.ts';
import type { Settings } from '#server/settings.ts';
import { withDatabase, withDatabaseAsIs } from './database.ts';
import { lockTown } from './lock.ts';

/** They refuse each other's data, since the demo shows anyone's sign-in code and moves the clock. */
type Purpose = 'demo' | 'serve';

const markOf = ({ DATA_DIR }: Settings) => join(DATA_DIR, 'purpose');
const readMark = (file: string) => (existsSync(file) ? readFileSync(file, 'utf8') : undefined);

function checkPurpose(purpose: Purpose, marked: string | undefined, what: string, setting: string) {
  if (!marked || marked === purpose) return;
  throw new OperatorError(
    `${what} belongs to "proximity ${marked}". Give "proximity ${purpose}" another ${setting}.`,
  );
}

/** A town of release 0.1.0 has no record of its secret. Only a hash that it made can tell. */
async function couldBeItsSecret({ read }: Database, secret: string | undefined) {
  if (!secret) return false;
  const latest = await read
    .selectFrom('reports')
    .innerJoin('members', 'members.key', 'targetKey')
    .select(['address', 'targetHash'])
    .orderBy('reports.key', 'desc')
    .limit(1)
    .executeTakeFirst();
  return !latest || latest.targetHash === hashAddress({ keys: deriveKeys(secret) }, latest.address);
}

/** Refuses the data of the other command, of a later release or of another secret. Changes none. */
export async function checkData(settings: Settings, purpose: Purpose) {
  checkPurpose(purpose, readMark(markOf(settings)), `The folder ${settings.DATA_DIR}`, 'DATA_DIR');

  await withDatabaseAsIs(settings, async (db) => {
    if (!(await hasTable(db, 'purpose'))) return;
    migrationsNamed(await appliedMigrations(db.read, db), 'database');
    const claimed = await db.read.selectFrom('purpose').select('name').executeTakeFirst();
    const setting = settings.DATABASE_URL ? 'DATABASE_URL' : 'DATA_DIR';
    checkPurpose(purpose, claimed?.name, 'This database', setting);

    const secret = findSecret(settings);
    const recorded = (await hasTable(db, 'secret')) && (await recordedSecret(db.read));
    const fits = recorded
      ? await keysOf(db.read, secret)
      : !claimed || (await couldBeItsSecret(db, secret));
    if (!fits) throw new OperatorError(WRONG_SECRET);
  });
}

/** Marks the folder and the database as this command's, and gives their lock. */
export async function claimData(settings: Settings, purpose: Purpose) {
  await checkData(settings, purpose);
  // Before migrating, which must not happen under an older release that still runs.
  const lock = lockTown(settings);
  await withDatabase(settings, ({ write }) =>
    write(async (sql) => {
      const first = await sql
        .insertInto('purpose')
        .values({ name: purpose })
        .onConflict((conflict) => conflict.doNothing())
        .returning('name')
        .executeTakeFirst();
      // Before the commit, so that a node starting alongside in the same folder finds the secret.
      if (first) loadSecret(settings);
    }),
  );
  await mkdir(settings.DATA_DIR, { recursive: true, mode: 0o700 });
  if (!readMark(markOf(settings))) await writeFile(markOf(settings), purpose);
  return lock;
}
