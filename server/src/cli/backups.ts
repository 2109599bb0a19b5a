import { existsSync, statSync } from 'node:fs';
import { dirname, join, sep } from 'node:path';
import { OperatorError } from '#server/operator-error.ts';
import { restoreBackup } from '#server/ops/backup/restore.ts';
import { saveBackup } from '#server/ops/backup/save.ts';
import type { Town } from '#server/ops/backup/town.ts';
import { secretFile } from '#server/secret.ts';
import type { Settings } from '#server/settings.ts';
import { requireTown, withDatabaseAsIs } from './database.ts';
import { ENV_FILE, loadTownSettings } from './env-file.ts';
import { lockTown } from './lock.ts';
import { photoStoreOf } from './ports.ts';
import { withProgress } from './progress.ts';

const withTown = <T>(settings: Settings, work: (town: Town) => Promise<T>) =>
  withDatabaseAsIs(settings, (db) =>
    withProgress((progress) => work({ db, settings, photos: photoStoreOf(settings), progress })),
  );

const describe = ({ members, photoFiles }: { members: number; photoFiles: number }) =>
  `${members} member${members === 1 ? '' : 's'} and ${photoFiles} photo files`;

export async function backup(target: string) {
  const settings = loadTownSettings();
  await requireTown(settings);

  const dated = `proximity-${new Date().toISOString().replace(/:|\.\d+/g, '')}.backup`;
  const inFolder =
    target.endsWith(sep) || statSync(target, { throwIfNoEntry: false })?.isDirectory();
  const file = inFolder ? join(target, dated) : target;
  if (!existsSync(dirname(file))) throw new OperatorError(`There is no folder ${dirname(file)}.`);
  const saved = await withTown(settings, (town) => saveBackup(town, file));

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
  using _lock = lockTown(settings);
  const restored = await withTown(settings, (town) => restoreBackup(town, file));
  console.log(`Restored ${describe(restored)}, as they were at ${restored.createdAt}.`);
  if (restored.sameSecret) return;
  const source = restored.holdsSecret ? secretFile(settings.DATA_DIR) : `its old ${ENV_FILE}`;
  console.error(
    `Before you serve it, set SECRET to the town's own, from ${source}. If that is lost, see "proximity rekey --help".`,
  );
}
