import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Database } from '#server/db/database.ts';
import { migrate } from '#server/db/migrate.ts';
import { openDatabase } from '#server/db/open.ts';
import { OperatorError } from '#server/operator-error.ts';
import { loadSecret } from '#server/secret.ts';
import type { Settings } from '#server/settings.ts';

export async function withDatabase<T>(settings: Settings, work: (db: Database) => Promise<T>) {
  const db = await openDatabase(settings);
  try {
    await migrate(db);
    return await work(db);
  } finally {
    await db.close();
  }
}

/**
 * Marks the data folder and the database as the demo's or a real town's, and refuses the other's:
 * the demo shows anyone's sign-in code and moves the clock. The first to claim makes the secret.
 */
export async function claimData(settings: Settings, purpose: 'demo' | 'serve') {
  function check(marked: string | undefined, what: string, setting: string) {
    if (!marked || marked === purpose) return;
    throw new OperatorError(
      `${what} belongs to "proximity ${marked}". Give "proximity ${purpose}" another ${setting}.`,
    );
  }

  const mark = join(settings.DATA_DIR, 'purpose');
  await mkdir(settings.DATA_DIR, { recursive: true, mode: 0o700 });
  const folders = await readFile(mark, { encoding: 'utf8', flag: 'a+' });
  check(folders, `The folder ${settings.DATA_DIR}`, 'DATA_DIR');

  await withDatabase(settings, async ({ read, write }) => {
    const databases = await read.selectFrom('purpose').select('name').executeTakeFirst();
    check(databases?.name, 'This database', settings.DATABASE_URL ? 'DATABASE_URL' : 'DATA_DIR');
    await write(async (sql) => {
      const first = await sql
        .insertInto('purpose')
        .values({ name: purpose })
        .onConflict((conflict) => conflict.doNothing())
        .returning('name')
        .executeTakeFirst();
      // Before the commit, so that a node starting alongside in the same folder finds the secret.
      if (first) loadSecret(settings);
    });
  });
  if (!folders) await writeFile(mark, purpose);
}
