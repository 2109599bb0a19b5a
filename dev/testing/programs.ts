import { spawnSync } from 'node:child_process';
import { existsSync, globSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fromCondaForge } from '../../bin/cache.js';
import { findOnPath } from '../../bin/paths.js';
import { task } from '../../bin/task.js';

export const isRoot = process.getuid?.() === 0;

const hasApt = () => isRoot && findOnPath('apt-get') !== undefined;

/** Ubuntu has apt too, but its Chromium is a snap. */
const isDebian = () => hasApt() && /^ID=debian$/m.test(readFileSync('/etc/os-release', 'utf8'));

/** A machine that has just started may be installing its own updates, hence the wait. */
const apt = (label: string, ...words: string[]) =>
  task(label, ['apt-get', '--yes', '--option', 'DPkg::Lock::Timeout=300', ...words], {
    env: { ...process.env, DEBIAN_FRONTEND: 'noninteractive' },
  });

let listRead: Promise<void> | undefined;

async function fromDebian(...packages: string[]) {
  await (listRead ??= apt("Reading Debian's package list", 'update'));
  const label = `Getting ${packages.join(', ')} from Debian`;
  await apt(label, 'install', '--no-install-recommends', ...packages);
}

/** A program's path, after installing it if need be. Undefined where neither source is at hand. */
async function obtain(program: string, from: { debian?: string; condaForge: string }) {
  // Debian keeps PostgreSQL's programs off the PATH.
  const installed = () =>
    findOnPath(program) ?? globSync(`/usr/lib/postgresql/*/bin/${program}`)[0];
  if (!installed() && from.debian && hasApt()) await fromDebian(from.debian);
  if (installed() || !findOnPath('micromamba')) return installed();
  return join(await fromCondaForge(from.condaForge), program);
}

/** The folder of PostgreSQL's server programs. */
export async function findPostgres() {
  const initdb = await obtain('initdb', { debian: 'postgresql', condaForge: 'postgresql' });
  return initdb && dirname(initdb);
}

/** SeaweedFS, an S3-compatible store. */
export const findSeaweed = () => obtain('weed', { condaForge: 'seaweedfs' });

export const findOsmium = () =>
  obtain('osmium', { debian: 'osmium-tool', condaForge: 'osmium-tool' });

/** Runs a command with mounts of its own, which end with it. Linux only. */
export const WITH_OWN_MOUNTS = ['unshare', '--map-root-user', '--mount'];

export const canMount = () =>
  spawnSync('env', [...WITH_OWN_MOUNTS, 'mount', '-t', 'tmpfs', 'tmpfs', '.']).status === 0;

/** Chromium, installed if need be. */
export async function findChromium(): Promise<string> {
  const installed = () => process.env.CHROMIUM_PATH ?? findOnPath('chromium');
  if (!installed() && isDebian()) await fromDebian('chromium', 'fonts-noto-color-emoji');
  const found = installed();
  if (found) return found;

  const playwrights = (await import('@playwright/test')).chromium.executablePath();
  if (!existsSync(playwrights)) {
    await task('Getting Chromium', ['npm', 'exec', 'playwright', 'install', 'chromium']);
  }
  return playwrights;
}

/** Chromium with no window of its own, which opens a page for a third less. Failing that, Chromium. */
export async function findHeadlessShell(): Promise<string> {
  const name = 'chromium-headless-shell';
  const installed = () => process.env.CHROMIUM_PATH ?? findOnPath(name);
  if (!installed() && isDebian()) await fromDebian(name);
  return installed() ?? findChromium();
}
