// Keeps a database and a backup made by this release, which the tests of every later one must open.
import { existsSync } from 'node:fs';
import { cp, mkdir, readFile, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { toInstant } from '#core/time.ts';
import { answersTo, fillSampleTown } from '#dev/testing/sample-town.ts';
import { scratchFolder } from '#dev/testing/scratch.ts';
import { startWorld } from '#dev/testing/world.ts';
import { sqliteFiles } from '#server/db/sqlite.ts';
import { saveBackup } from '#server/ops/backup/save.ts';
import { secretFile } from '#server/secret.ts';
import manifest from '../package.json' with { type: 'json' };

const release = join('dev/testing/releases', manifest.version);
if (existsSync(release)) throw new Error(`${release} exists. Raise the version, or delete it.`);

await using data = await scratchFolder();
const backup = join(data.path, 'town.backup');
const world = await startWorld({ env: { DATA_DIR: data.path, DATABASE_URL: '' } });
const answers = await answersTo(await fillSampleTown(world));
await saveBackup({ ...world.ctx, progress: () => undefined }, backup);
await world.close();

await mkdir(release, { recursive: true });
await cp(join(data.path, 'photos'), join(release, 'photos'), { recursive: true });
for (const file of [...Object.values(sqliteFiles(data.path)), secretFile(data.path), backup]) {
  await writeFile(join(release, `${basename(file)}.gz`), gzipSync(await readFile(file)));
}
await writeFile(
  join(release, 'answers.json'),
  JSON.stringify({ at: toInstant(world.clock.now()), answers }, null, 2),
);
console.log(`Wrote ${release}`);
