import { createHash } from 'node:crypto';
import { existsSync, globSync, readFileSync } from 'node:fs';
import { cp, mkdtempDisposable, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { OperatorError } from '#server/operator-error.ts';
import type { Settings } from '#server/settings.ts';
import { cached } from '../../../bin/cache.js';
import { CACHE, INSTALLED, ROOT } from '../../../bin/paths.js';
import { task } from '../../../bin/task.js';

const BUILD = 'dist/web';
const LOCKFILE = 'deploy/build-lock.json';
const SOURCES = [
  '{app,client,core,public,scripts/web-app}/**/*.*',
  'scripts/{export-web,map-worker}.ts',
  '{app,babel,metro}.config.*',
  LOCKFILE,
];

function sourceDigest() {
  const digest = createHash('sha256');
  for (const file of globSync(SOURCES, { cwd: ROOT, exclude: ['**/*.test.*'] }).sort()) {
    digest.update(file.replaceAll('\\', '/')).update(readFileSync(join(ROOT, file)));
  }
  return digest.digest('hex').slice(0, 16);
}

const exportIn = (cwd: string) =>
  task('Building the web app', [process.execPath, 'bin/run.js', 'scripts/export-web.ts', BUILD], {
    cwd,
  });

/** An installed package may be read-only, and has no Expo: it builds in a copy of itself. */
async function buildInCopy(destination: string) {
  await using copy = await mkdtempDisposable(join(CACHE, 'build-'));
  const packages = join(ROOT, 'node_modules');
  await cp(ROOT, copy.path, { recursive: true, filter: (path) => path !== packages });
  await cp(join(ROOT, LOCKFILE), join(copy.path, 'package-lock.json'));
  await task(
    'Getting the tools that build the web app',
    ['npm', 'ci', '--include=dev', '--prefer-offline'],
    {
      cwd: copy.path,
    },
  );
  await exportIn(copy.path);
  await rename(join(copy.path, BUILD), destination);
}

/** The folder of the web app, which is built first if its source has changed. */
export async function currentWebApp(): Promise<string> {
  const digest = sourceDigest();
  const folder = join(ROOT, BUILD);
  const stamp = join(folder, `source-${digest}`);
  if (existsSync(stamp)) return folder;
  if (INSTALLED) return cached(`web-${digest}`, buildInCopy);

  await exportIn(ROOT);
  await writeFile(stamp, '');
  return folder;
}

export async function webRootOf({ WEB_ROOT }: Settings) {
  if (!WEB_ROOT) return currentWebApp();
  if (existsSync(join(WEB_ROOT, 'index.html'))) return WEB_ROOT;
  throw new OperatorError(
    `WEB_ROOT must hold a build of the web app. ${WEB_ROOT} has no index.html.`,
  );
}
