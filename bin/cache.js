import { existsSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { CACHE } from './paths.js';
import { task } from './task.js';

/**
 * Fills a folder of the cache once. One that was interrupted is filled afresh.
 * @param {string} name
 * @param {(folder: string) => Promise<unknown>} fill
 */
export async function cached(name, fill) {
  const folder = join(CACHE, name);
  const complete = join(folder, '.complete');
  if (existsSync(complete)) return folder;
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(CACHE, { recursive: true });
  await fill(folder);
  writeFileSync(complete, '');
  return folder;
}

/**
 * The folder that holds the programs of a conda-forge package.
 * @param {string} spec
 */
export async function fromCondaForge(spec) {
  const create = ['micromamba', 'create', '--yes', '--channel', 'conda-forge', spec];
  const prefix = await cached(spec.replace('=', '-'), (folder) =>
    task(`Getting ${spec} from conda-forge`, [...create, '--prefix', folder]),
  );
  return join(prefix, 'bin');
}
