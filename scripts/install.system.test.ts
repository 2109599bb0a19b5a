import { execFile } from 'node:child_process';
import { existsSync, globSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { HOUR } from '#core/time.ts';
import * as acts from '#dev/testing/acts.ts';
import { eventually } from '#dev/testing/eventually.ts';
import { startMachine } from '#dev/testing/machine.ts';
import { scratchFolder } from '#dev/testing/scratch.ts';
import { openSocket } from '#dev/testing/socket.ts';
import { PARIS } from '#dev/testing/world.ts';
import { ROOT } from '../bin/paths.js';

const npm = (cwd, ...args) => promisify(execFile)('npm', args, { cwd });

async function releaseTarball(folder) {
  await npm(ROOT, 'run', 'package', '--', folder);
  return globSync(join(folder, '*.tgz'))[0];
}

async function expectWebApp({ url }) {
  const page = await (await fetch(url)).text();
  const scripts = [...page.matchAll(/<script[^>]* src="([^"]+)"/g)].map(([, path]) => path);
  expect(scripts).toContainEqual(expect.stringContaining('/_expo/'));
  for (const path of scripts) {
    const { headers } = await fetch(url + path, { method: 'HEAD' });
    expect(headers.get('content-type')).toContain('javascript');
  }
}

async function expectSignUpToChat(town) {
  const [ana, ben] = [await town.member(), await town.member()];
  const { threadId } = await acts.join(ben, await acts.host(ana, Date.now() + HOUR));
  const socket = await openSocket(town.url, ana);
  await socket.subscribe(`thread:${threadId}`);
  await acts.say(ben, threadId, 'Hello');
  await eventually(() => expect(socket.messages()).toMatchObject([{ body: 'Hello' }]));
}

async function expectCrossingAmongResidents(demo) {
  const [ana, ben] = [await demo.member(), await demo.member()];
  for (const member of [ana, ben]) await acts.ping(member, await demo.now());
  await demo.advance(5);
  await eventually(async () => {
    expect(await ana.call('GET /people/:id', { params: { id: ben.id } })).toMatchObject({
      tier: 1,
    });
    expect((await ana.call('GET /map', { query: PARIS })).moments).not.toEqual([]);
  });
}

/** Enough places that the crossing job needs its worker thread. */
const PLACES = [
  'name,lat,lng',
  ...Array.from({ length: 4000 }, (_, n) => `Place ${n},45.5,${n / 1000}`),
];

test.each([
  ['the release tarball', releaseTarball, false],
  ['a git URL', () => `git+${pathToFileURL(ROOT)}`, true],
])('installed from %s, serve and demo run with the web app', async (_from, source, builds) => {
  await using folder = await scratchFolder();
  const { path } = folder;
  await npm(path, 'install', '--global', '--prefix', path, '--prefer-offline', await source(path));
  expect(existsSync(join(path, 'lib/node_modules/proximity/node_modules/fastify'))).toBe(true);
  expect(existsSync(join(path, 'lib/node_modules/proximity/node_modules/expo'))).toBe(false);

  await using machine = await startMachine({
    command: [join(path, 'bin/proximity')],
    env: { WEB_ROOT: undefined, XDG_CACHE_HOME: path },
  });
  const town = await machine.serve();
  expect(town.printed.stderr.includes('Building the web app')).toBe(builds);
  await expectWebApp(town);
  await expectSignUpToChat(town);

  await writeFile(join(machine.folder, 'places.csv'), PLACES.join('\n'));
  expect(
    await machine.run(['places', 'import', 'places.csv'], { DATA_DIR: '.demo' }),
  ).toMatchObject({ code: 0 });
  const demo = await machine.demo({}, []);
  expect(demo.printed.stderr).toBe('');
  await expectWebApp(demo);
  await expectCrossingAmongResidents(demo);
});
