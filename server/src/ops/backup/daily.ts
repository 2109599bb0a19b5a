import { globSync } from 'node:fs';
import { rm, stat, statfs } from 'node:fs/promises';
import { join } from 'node:path';
import { toDay } from '#core/time.ts';
import { OperatorError } from '#server/operator-error.ts';

const NAME = 'daily-????-??-??.backup';

const filesIn = (folder: string, pattern: string) =>
  globSync(pattern, { cwd: folder })
    .sort()
    .map((name) => join(folder, name));

const remove = (files: string[]) => Promise.all(files.map((file) => rm(file, { force: true })));

export async function latestDaily(folder: string) {
  const file = filesIn(folder, NAME).at(-1);
  if (!file) return undefined;
  const { size, mtimeMs } = await stat(file);
  return { file, size, ageMs: Date.now() - mtimeMs };
}

/** A backup that filled the disk would stop the town's writes. */
export async function checkRoom(folder: string) {
  const { bavail, bsize } = await statfs(folder);
  if (bavail * bsize >= 2 * ((await latestDaily(folder))?.size ?? 0)) return;
  throw new OperatorError(`${folder} has too little room for another backup.`);
}

/**
 * Saves the day's backup unless it is there, and gives its file. Only a new one pushes an old one
 * out, so neither failures nor weeks of downtime leave a town with none.
 */
export async function keepDaily(
  { folder, days, now }: { folder: string; days: number; now: number },
  save: (file: string) => Promise<unknown>,
) {
  const file = join(folder, `daily-${toDay(now)}.backup`);
  const earlier = filesIn(folder, NAME);
  if (earlier.includes(file)) return undefined;

  await remove(filesIn(folder, `${NAME}.*.part*`));
  await checkRoom(folder);
  await save(file);
  await remove(earlier.toReversed().slice(days - 1));
  return file;
}
