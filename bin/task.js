import { spawn } from 'node:child_process';
import { once } from 'node:events';

/**
 * Runs a slow command behind a line of progress, and shows its output only if it fails.
 * @param {string} label
 * @param {string[]} command
 * @param {import('node:child_process').SpawnOptions} [options]
 */
export async function task(label, [program = '', ...args], options = {}) {
  const started = Date.now();
  process.stderr.write(`${label} `);
  const dots = setInterval(() => process.stderr.write('.'), 2000);

  // On Windows npm is a batch file, which only a shell can start.
  const shell = process.platform === 'win32' && program === 'npm';
  const child = spawn(program, args, { ...options, shell, stdio: ['ignore', 'pipe', 'pipe'] });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  await once(child, 'close').finally(() => clearInterval(dots));

  if (child.exitCode !== 0) throw new Error(`\n${output}\n${label} failed.`);
  process.stderr.write(` done in ${Math.round((Date.now() - started) / 1000)} s\n`);
}
