// This folder is plain JavaScript with no packages, since it runs on whatever Node is at hand.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { delimiter, dirname, join } from 'node:path';
import { findNode } from './node.js';
import { installPackages } from './packages.js';
import { CACHE, INSTALLED, ROOT } from './paths.js';
import { stopWithNpm } from './stop-with-npm.js';

/**
 * Gets Node 24 and the packages if they are missing, then hands over to a TypeScript file.
 * @param {string} entry
 * @param {string[]} args
 * @param {{ devPackages: boolean }} needs
 */
export async function launch(entry, args, needs) {
  try {
    const node = await findNode();
    process.env.PATH = dirname(node) + delimiter + process.env.PATH;
    process.env.NODE_COMPILE_CACHE ??= join(CACHE, 'compiled');
    if (!INSTALLED && !process.env.PROXIMITY_NO_INSTALL) await installPackages(needs);
    await become(node, [
      '--disable-warning=ExperimentalWarning',
      '--expose-gc',
      ...(INSTALLED ? ['--import', new URL('strip-types.js', import.meta.url).href] : []),
      join(ROOT, entry),
      ...args,
    ]);
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  }
}

/**
 * @param {string} program
 * @param {string[]} args
 */
async function become(program, args) {
  if (process.platform !== 'win32') process.execve?.(program, [program, ...args], process.env);

  // Where a process cannot be replaced, it stays to pass on signals and the exit code.
  const child = spawn(program, args, { stdio: 'inherit' });
  for (const signal of /** @type {const} */ (['SIGINT', 'SIGTERM', 'SIGHUP'])) {
    process.on(signal, () => child.kill(signal));
  }
  stopWithNpm();
  await once(child, 'exit');
  process.exit(child.exitCode ?? 1);
}
