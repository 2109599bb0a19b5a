import { cpSync, globSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { answersTo, SAMPLE_MEMBER } from '#dev/testing/sample-town.ts';
import { scratchFolder } from '#dev/testing/scratch.ts';
import { startWorld } from '#dev/testing/world.ts';
import { restoreBackup } from './backup/restore.ts';

const RELEASES = join(import.meta.dirname, '../../../dev/testing/releases');

describe.each(readdirSync(RELEASES))('what release %s made', (version) => {
  const { at, answers } = JSON.parse(readFileSync(join(RELEASES, version, 'answers.json')));
  const worlds = [];
  let folder;

  beforeEach(async () => {
    folder = await scratchFolder();
    cpSync(join(RELEASES, version), folder.path, { recursive: true });
    for (const file of globSync(join(folder.path, '*.gz'))) {
      writeFileSync(file.replace(/\.gz$/, ''), gunzipSync(readFileSync(file)));
    }
  });
  afterEach(async () => {
    while (worlds.length > 0) await worlds.pop().close();
    await folder.remove();
  });

  async function start(env) {
    worlds.push(await startWorld({ startsAt: at, env }));
    return worlds.at(-1);
  }

  async function expectItWhole(world) {
    const ana = await world.member({ email: SAMPLE_MEMBER, onboarded: false });
    expect(await answersTo(ana)).toMatchObject(answers);
    const { items } = await ana.call('GET /acquaintances');
    expect(items.map(({ name, moment }) => [name, moment?.title])).toEqual([
      ['Zoé', 'Coffee by the river'],
      ['Zoé', undefined],
    ]);
  }

  test('its database opens, and gives the same answers', async () => {
    await expectItWhole(await start({ DATA_DIR: folder.path, DATABASE_URL: '' }));
  });

  test('its backup restores, and gives the same answers', async () => {
    const { server, ctx } = await start();
    await server.jobs.stop();
    await restoreBackup({ ...ctx, progress() {} }, join(folder.path, 'town.backup'));
    // The backup brings the town's secret, which a server reads as it starts.
    const { DATA_DIR, DATABASE_URL } = ctx.settings;
    await expectItWhole(await start({ DATA_DIR, DATABASE_URL }));
  });
});
