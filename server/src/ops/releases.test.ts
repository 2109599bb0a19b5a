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
  let folder, world;

  beforeEach(async () => {
    folder = await scratchFolder();
    cpSync(join(RELEASES, version), folder.path, { recursive: true });
    for (const file of globSync(join(folder.path, '*.gz'))) {
      writeFileSync(file.replace(/\.gz$/, ''), gunzipSync(readFileSync(file)));
    }
  });
  afterEach(async () => {
    await world.close();
    await folder.remove();
  });

  async function expectItWhole() {
    const ana = await world.member({ email: SAMPLE_MEMBER, onboarded: false });
    expect(await answersTo(ana)).toMatchObject(answers);
    const { items } = await ana.call('GET /acquaintances');
    expect(items.map(({ name, moment }) => [name, moment?.title])).toEqual([
      ['Zoé', 'Coffee by the river'],
      ['Zoé', undefined],
    ]);
  }

  test('its database opens, and gives the same answers', async () => {
    world = await startWorld({ startsAt: at, env: { DATA_DIR: folder.path, DATABASE_URL: '' } });
    await expectItWhole();
  });

  test('its backup restores, and gives the same answers', async () => {
    world = await startWorld({ startsAt: at });
    await world.server.jobs.stop();
    await restoreBackup({ ...world.ctx, progress() {} }, join(folder.path, 'town.backup'));
    await expectItWhole();
  });
});
