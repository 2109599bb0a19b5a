import { existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { OperatorError } from '#server/operator-error.ts';
import { digestOf, findSecret } from '#server/secret.ts';
import { appliedMigrations } from '../stored-schema.ts';
import { createArchive, type NewArchive } from './archive.ts';
import { DIALECTS } from './engines.ts';
import { encodePage, MANIFEST, pageName, type Manifest } from './format.ts';
import { FILES_OF, savePhotos, type PhotoPage } from './save-photos.ts';
import { migrationsNamed, tablesOf } from './schema.ts';
import type { Town } from './town.ts';

/** Where members have been or have looked, and codes that expire in minutes. */
export const LEFT_OUT = ['tracks', 'pingRounds', 'dots', 'mapSquares', 'challenges'];

const saveTables = ({ db, progress }: Town, archive: NewArchive) =>
  db.read.transaction().execute(async (sql) => {
    const dialect = DIALECTS[db.engine];
    await dialect.freeze(sql);
    const migrations = await appliedMigrations(sql, db);
    const tables: Manifest['tables'] = {};
    const photoPages: PhotoPage[] = [];
    let members = 0;

    for (const table of await tablesOf(migrationsNamed(migrations, 'database'))) {
      const { name } = table;
      if (LEFT_OUT.includes(name)) continue;
      let pages = 0;
      for await (const rows of dialect.pages(sql, table)) {
        const page = pageName(name, pages++);
        // These wait for their files, which are copied once the snapshot has been let go.
        if (FILES_OF[name]) photoPages.push({ name: page, rows, filesOf: FILES_OF[name] });
        else archive.add(page, encodePage(rows));
        progress(`Saving ${name}, page ${pages}`);
        if (name === 'members') members += rows.length;
      }
      const last = table.counted ? await dialect.lastKey(sql, name) : undefined;
      tables[name] = { pages, lastKey: last?.rows[0]?.key ?? null };
    }
    return { migrations, tables, photoPages, members };
  });

async function saveTo(town: Town, file: string) {
  using archive = createArchive(file);
  const createdAt = new Date().toISOString();
  const { migrations, tables, photoPages, members } = await saveTables(town, archive);
  const counts = await savePhotos(town, archive, photoPages);

  const secret = findSecret(town.settings);
  const manifest: Manifest = {
    createdAt,
    migrations,
    tables,
    secret: town.settings.SECRET ? undefined : secret,
    secretDigest: secret && digestOf(secret),
  };
  archive.add(MANIFEST, Buffer.from(JSON.stringify(manifest)));
  archive.commit();
  return { members, ...counts };
}

/** Saves one instant of a town that may be running. The file appears only once it is whole. */
export async function saveBackup(town: Town, file: string) {
  if (existsSync(file)) throw new OperatorError(`${file} exists already. Name a new file.`);
  const draft = `${file}.${process.pid}.part`;
  try {
    const contents = await saveTo(town, draft);
    await rename(draft, file);
    return contents;
  } finally {
    await rm(draft, { force: true });
  }
}
