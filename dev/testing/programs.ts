import { spawnSync } from 'node:child_process';
import { existsSync, globSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fromCondaForge } from '../../bin/cache.js';
import { findOnPath } from '../../bin/paths.js';
import { task } from '../../bin/task.js';

export const isRoot = process.getuid?.() === 0;

const hasDebian = () => isRoot && findOnPath('apt-get') !== undefined;
const hasCondaForge = () => findOnPath('micromamba') !== undefined;

async function fromDebian(...packages: string[]) {
  const env = { ...process.env, DEBIAN_FRONTEND: 'noninteractive' };
  await task("Reading Debian's package list", ['apt-get', 'update'], { env });
  const install = ['apt-get', 'install', '--yes', '--no-install-recommends', ...packages];
  await task(`Getting ${packages.join(', ')} from Debian`, install, { env });
}

/** The folder of PostgreSQL's server programs, installed if need be; undefined if they cannot be. */
export async function findPostgres(): Promise<string | undefined> {
  const installed = () => globSync('/usr/lib/postgresql/*/bin/initdb')[0] ?? findOnPath('initdb');
  if (!installed() && hasDebian()) await fromDebian('postgresql');
  const initdb = installed();
  if (initdb) return dirname(initdb);
  return hasCondaForge() ? fromCondaForge('postgresql') : undefined;
}

/** SeaweedFS, an S3-compatible store, installed if need be; undefined if it cannot be. */
export async function findSeaweed(): Promise<string | undefined> {
  const installed = findOnPath('weed');
  if (installed || !hasCondaForge()) return installed;
  return join(await fromCondaForge('seaweedfs'), 'weed');
}

/** Runs a command with mounts of its own, which end with it. Linux only. */
export const WITH_OWN_MOUNTS = ['unshare', '--map-root-user', '--mount'];

export const canMount = () =>
  spawnSync('env', [...WITH_OWN_MOUNTS, 'mount', '-t', 'tmpfs', 'tmpfs', '.']).status === 0;

/** Chromium, installed if need be. */
export async function findChromium(): Promise<string> {
  const installed = () => process.env.CHROMIUM_PATH ?? findOnPath('chromium');
  if (!installed() && hasDebian()) await fromDebian('chromium', 'fonts-noto-color-emoji');
  const found = installed();
  if (found) return found;

  const playwrights = (await import('@playwright/test')).chromium.executablePath();
  if (!existsSync(playwrights)) {
    await task('Getting Chromium', ['npm', 'exec', 'playwright', 'install', 'chromium']);
  }
  return playwrights;
}
