import { existsSync, statSync } from 'node:fs';
import { dirname, join, sep } from 'node:path';
import { openDatabase } from '#server/db/open.ts';
import { sqliteFiles } from '#server/db/sqlite.ts';
import { OperatorError } from '#server/operator-error.ts';
import { restoreBackup } from '#server/ops/backup/restore.ts';
import { saveBackup } from '#server/ops/backup/save.ts';
import { hasTables, type Town } from '#server/ops/backup/town.ts';
import { secretFile } from '#server/secret.ts';
import type { Settings } from '#server/settings.ts';
import { ENV_FILE, loadTownSettings } from './env-file.ts';
import { photosOf } from './ports.ts';
import { withProgress } from './progress.ts';

/** Runs no migration, so that a backup before an upgrade changes nothing. */
async function withTown<T>(settings: Settings, work: (town: Town) => Promise<T>) {
  const db = await openDatabase(settings);
  try {
    return await withProgress((progress) =>
      work({ db, settings, photos: photosOf(settings), progress }),
    );
  } finally {
    await db.close();
  }
}

const describe = ({ members, photoFiles }: { members: number; photoFiles: number }) =>
  `${members} member${members === 1 ? '' : 's'} and ${photoFiles} photo files`;

export async function backup(target: string) {
  const settings = loadTownSettings();
  const { DATABASE_URL, DATA_DIR } = settings;
  const noTown = new OperatorError(
    `There is no town to back up ${DATABASE_URL ? 'at DATABASE_URL' : `in DATA_DIR (${DATA_DIR})`}.`,
  );
  if (!DATABASE_URL && !existsSync(sqliteFiles(DATA_DIR).main)) throw noTown;

  const dated = `proximity-${new Date().toISOString().replace(/:|\.\d+/g, '')}.backup`;
  const inFolder =
    target.endsWith(sep) || statSync(target, { throwIfNoEntry: false })?.isDirectory();
  const file = inFolder ? join(target, dated) : target;
  if (!existsSync(dirname(file))) throw new OperatorError(`There is no folder ${dirname(file)}.`);
  const saved = await withTown(settings, async (town) => {
    if (!(await hasTables(town))) throw noTown;
    return saveBackup(town, file);
  });

  console.log(`Saved ${describe(saved)} to ${file}`);
  if (saved.missingFiles > 0) {
    console.error(`${saved.missingFiles} photo files were not found: deleted meanwhile, or lost.`);
  }
  if (saved.missingFiles > saved.photoFiles) {
    throw new OperatorError('That is most of them. Check DATA_DIR and S3_URL.');
  }
}

export async function restore(file: string) {
  const settings = loadTownSettings();
  const restored = await withTown(settings, (town) => restoreBackup(town, file));
  console.log(`Restored ${describe(restored)}, as they were at ${restored.createdAt}.`);
  if (restored.sameSecret || restored.members === 0) return;
  const source = restored.holdsSecret ? secretFile(settings.DATA_DIR) : `its old ${ENV_FILE}`;
  console.error(
    `This backup was not taken with the SECRET that is set here. Copy the town's from ${source}, or everyone is signed out and suspended addresses can register again.`,
  );
}
