import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './paths.js';
import { task } from './task.js';

/**
 * @param {string} lockfile
 * @returns {Record<string, { version: string, dev?: true, optional?: true, devOptional?: true }>}
 */
function packagesIn(lockfile) {
  const path = join(ROOT, lockfile);
  return existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')).packages : {};
}

/**
 * Installs the packages unless npm's own record of node_modules agrees with the lockfile.
 * @param {{ devPackages: boolean }} needs
 */
export async function installPackages({ devPackages }) {
  const installed = packagesIn('node_modules/.package-lock.json');
  const current = Object.entries(packagesIn('package-lock.json'))
    .filter(([path, { optional, devOptional }]) => path && !optional && !devOptional)
    .filter(([, { dev }]) => devPackages || !dev)
    .every(([path, { version }]) => installed[path]?.version === version);
  if (current) return;
  await task('Installing packages', ['npm', 'ci', '--include=dev', '--prefer-offline'], {
    cwd: ROOT,
  });
}
