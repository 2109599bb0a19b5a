import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdirSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { scratchFolder } from '#dev/testing/scratch.ts';
import { ROOT } from './paths.js';

const AS_NODE_20 = [
  '--import',
  "data:text/javascript,Object.defineProperty(process.versions,'node',{value:'20.0.0'});delete process.execve",
];

let folder;

function write(path, content) {
  mkdirSync(dirname(join(folder.path, path)), { recursive: true });
  writeFileSync(join(folder.path, path), content, { mode: 0o755 });
}

/** Stands in for a package manager, and notes that it was called. */
const standIn = (name, script) =>
  write(`path/${name}`, `#!/bin/sh\nPATH=/bin:/usr/bin\necho ${name} $1 >> calls\n${script}`);
const calls = () => readFileSync(join(folder.path, 'calls'), 'utf8').trim().split('\n');

const lock = (version, more) =>
  write(
    'package-lock.json',
    JSON.stringify({ packages: { 'node_modules/a': { version }, ...more } }),
  );

const options = () => ({
  cwd: folder.path,
  env: {
    PATH: join(folder.path, 'path'),
    XDG_CACHE_HOME: folder.path,
    NODE_OPTIONS: '--import ./node-alone.js',
    npm_config_offline: 'true',
  },
  encoding: 'utf8',
});
const run = (...args) => spawnSync(process.execPath, args, options());

beforeEach(async () => {
  folder = await scratchFolder();
  cpSync(join(ROOT, 'bin'), join(folder.path, 'bin'), { recursive: true });
  write('package.json', '{"type":"module"}');
  write(
    'server/src/cli/main.ts',
    'console.log(process.argv.slice(2) as string[]); process.exit(3)',
  );
  standIn('npm', 'mkdir -p node_modules; cp package-lock.json node_modules/.package-lock.json');
  lock('1.0.0');

  // The launcher puts Node's folder first on the PATH, and the real npm lives there.
  symlinkSync(process.execPath, join(folder.path, 'path/node'));
  write('node-alone.js', "process.execPath = import.meta.dirname + '/path/node'");
});
afterEach(() => folder.remove());

test('packages are installed at first, and again only when the lockfile changes', () => {
  expect(run('bin/proximity.js', 'a b')).toMatchObject({ status: 3, stdout: "[ 'a b' ]\n" });
  run('bin/proximity.js');
  expect(calls()).toEqual(['npm ci']);

  lock('1.0.1');
  run('bin/proximity.js');
  expect(calls()).toEqual(['npm ci', 'npm ci']);
});

test('the server does without the packages that only development needs', () => {
  run('bin/proximity.js');
  lock('1.0.0', { 'node_modules/expo': { version: '1.0.0', dev: true } });
  run('bin/proximity.js');
  expect(calls()).toHaveLength(1);
  run('bin/run.js', 'server/src/cli/main.ts');
  expect(calls()).toHaveLength(2);
});

test("a failed install shows npm's own words", () => {
  standIn('npm', 'echo No network; exit 1');
  expect(run('bin/proximity.js')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('No network'),
  });
});

test('an older Node fetches Node 24 once, and passes on signals and the exit code', async () => {
  standIn(
    'micromamba',
    `for last; do :; done; mkdir -p "$last/bin"; ln -s "${process.execPath}" "$last/bin/node"`,
  );
  expect(run(...AS_NODE_20, 'bin/proximity.js').status).toBe(3);

  write(
    'wait.js',
    "process.on('SIGTERM', () => process.exit(7)); setTimeout(() => {}, 60_000); console.log()",
  );
  const launcher = spawn(process.execPath, [...AS_NODE_20, 'bin/run.js', 'wait.js'], options());
  await once(launcher.stdout, 'data');
  launcher.kill('SIGTERM');
  expect(await once(launcher, 'exit')).toEqual([7, null]);
  expect(calls()).toEqual(['micromamba create', 'npm ci']);
});

test('the lockfile that ships is the current one, as `npm run dependencies` makes it', () => {
  // As committed, since every install refreshes the copy on disk.
  const [shipped, current] = ['deploy/build-lock.json', 'package-lock.json'].map((path) =>
    execFileSync('git', ['rev-parse', `HEAD:${path}`], { cwd: ROOT, encoding: 'utf8' }),
  );
  expect(shipped).toBe(current);
});
