import { readdir, statfs, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { scratchFolder } from '#dev/testing/scratch.ts';
import { keepDaily } from './daily.ts';

let folder;
beforeEach(async () => void (folder = await scratchFolder()));
afterEach(() => folder.remove());

const save = (file) => writeFile(file, 'town', { flag: 'wx' });
const on = (day, saving = save) =>
  keepDaily({ folder: folder.path, days: 2, now: Date.parse(`2027-${day}T10:00Z`) }, saving);
const files = async () => (await readdir(folder.path)).sort();

test("one backup is made a day, and pushes out the oldest but none of the operator's", async () => {
  const own = ['daily-old.backup', 'proximity-2026-01-01T090000Z.backup'];
  const unfinished = 'daily-2027-02-28.backup.41.part';
  for (const name of [...own, unfinished]) await save(join(folder.path, name));

  for (const day of ['03-01', '03-01', '03-02', '09-30']) await on(day);
  expect(await files()).toEqual(['daily-2027-03-02.backup', 'daily-2027-09-30.backup', ...own]);
});

test('a backup that fails, or would fill the disk, costs no earlier one', async () => {
  await on('03-01');
  const latest = await on('03-02');
  await expect(on('03-03', () => Promise.reject(new Error('Down')))).rejects.toThrow('Down');

  const { bavail, bsize } = await statfs(folder.path);
  await truncate(latest, bavail * bsize);
  await expect(on('03-04')).rejects.toThrow('too little room');
  expect(await files()).toEqual(['daily-2027-03-01.backup', 'daily-2027-03-02.backup']);
});
