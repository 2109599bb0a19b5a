import { rename } from 'node:fs/promises';
import { CompiledQuery, sql as raw } from 'kysely';
import { chunks } from '#core/chunks.ts';
import type { Database, Engine, Sql } from '#server/db/database.ts';
import { migrate } from '#server/db/migrate.ts';
import { migrations } from '#server/db/migrations/index.ts';
import { requireFile } from '#server/given-file.ts';
import { keysOf, recordSecret } from '#server/keyring.ts';
import { OperatorError } from '#server/operator-error.ts';
import { findSecret, keepSecret, secretFile } from '#server/secret.ts';
import { openArchive, type Archive } from './archive.ts';
import { DIALECTS } from './engines.ts';
import { decodePage, MANIFEST, pageName, PHOTOS, type Manifest } from './format.ts';
import { migrationsNamed, tablesOf } from './schema.ts';
import { eachPhoto, type Town } from './town.ts';

/** The placeholders are plain text: a query builder would spend longer on them than the database. */
async function insertPage(sql: Sql, engine: Engine, table: string, page: Buffer) {
  const { columns, rows } = decodePage(page);
  const names = raw.join(columns.map((column) => raw.id(column)));
  const insert = raw`insert into ${raw.id(table)} (${names}) values`.compile(sql).sql;
  const { placeholder } = DIALECTS[engine];
  for (const chunk of chunks(rows)) {
    const values: unknown[] = [];
    const tuples = chunk.map(
      (row) => `(${row.map((value) => placeholder(values.push(value))).join()})`,
    );
    await sql.executeQuery(CompiledQuery.raw(`${insert} ${tuples.join()}`, values));
  }
}

const countMembers = async (sql: Sql) =>
  (await raw<{ count: number }>`select count(*) as count from members`.execute(sql)).rows[0]!.count;

async function restorePhotos({ photos, progress }: Town, archive: Archive) {
  let restored = 0;
  await eachPhoto(archive.list(PHOTOS), async (name) => {
    await photos.put(name, archive.read(PHOTOS + name));
    progress(`Restoring photo files: ${++restored}`);
  });
  return restored;
}

async function restoreSecret(dataDir: string, secret: string) {
  const kept = findSecret({ DATA_DIR: dataDir });
  if (kept === secret) return;
  // It may be that of another town, whose SQLite files are in this folder.
  if (kept) await rename(secretFile(dataDir), `${secretFile(dataDir)}.before-restore`);
  keepSecret(dataDir, secret);
}

/** Loads the rows at the schema that they were saved in, then migrates them to this release's. */
async function restoreTables(
  town: Town,
  archive: Archive,
  manifest: Manifest,
  [main, crossings]: [Sql, Sql],
) {
  const saved = migrationsNamed(manifest.migrations, 'backup');
  const sqlOf = ({ file }: { file?: string }) => (file ? crossings : main);
  const db: Database = {
    ...town.db,
    write: (work) => work(main),
    writeCrossings: (work) => work(crossings),
  };

  await migrate(db);
  if ((await countMembers(main)) > 0) {
    throw new OperatorError(
      'This database has members, and was left as it is. Restore into a new DATA_DIR or DATABASE_URL.',
    );
  }
  for (const table of (await tablesOf(migrations)).reverse()) {
    await sqlOf(table).schema.dropTable(table.name).execute();
  }
  for (const sql of [main, crossings]) await sql.deleteFrom('migrations').execute();
  await migrate(db, saved);

  for (const table of await tablesOf(saved)) {
    const { name } = table;
    if (!manifest.tables[name]) continue;
    const { pages, lastKey } = manifest.tables[name];
    // A migration may have put rows there.
    await raw`delete from ${raw.id(name)}`.execute(sqlOf(table));
    for (let page = 0; page < pages; page++) {
      town.progress(`Restoring ${name}, page ${page + 1} of ${pages}`);
      await insertPage(sqlOf(table), db.engine, name, archive.read(pageName(name, page)));
    }
    if (lastKey) await DIALECTS[db.engine].setLastKey(sqlOf(table), name, lastKey);
  }
  await migrate(db);
}

/** Fills a database that has no members. If anything fails, the database stays as it was. */
export async function restoreBackup(town: Town, file: string) {
  requireFile(file);
  const { db, settings } = town;
  using archive = openArchive(file);
  const manifest = JSON.parse(archive.read(MANIFEST).toString()) as Manifest;

  return await DIALECTS[db.engine].writeAll(db, async (main, crossings) => {
    await restoreTables(town, archive, manifest, [main, crossings]);
    const photoFiles = await restorePhotos(town, archive);
    if (manifest.secret) await restoreSecret(settings.DATA_DIR, manifest.secret);
    // Release 0.1.0 recorded its secret only in the manifest.
    if (manifest.secretDigest) await recordSecret(main, manifest.secretDigest);
    return {
      createdAt: manifest.createdAt,
      members: await countMembers(main),
      photoFiles,
      sameSecret: (await keysOf(main, findSecret(settings))) !== null,
      holdsSecret: manifest.secret !== undefined,
    };
  });
}
