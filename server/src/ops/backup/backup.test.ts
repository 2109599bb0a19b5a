import { copyFile, readdir, stat, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { crc32 } from 'node:zlib';
import Sqlite from 'better-sqlite3';
import { fillSampleTown } from '#dev/testing/sample-town.ts';
import { startWorld, useWorld } from '#dev/testing/world.ts';
import { migrations } from '#server/db/migrations/index.ts';
import { restoreBackup } from './restore.ts';
import { LEFT_OUT, saveBackup } from './save.ts';
import { tablesOf } from './schema.ts';

const source = useWorld();
const target = useWorld();
const townOf = ({ ctx }) => ({ ...ctx, progress() {} });
const file = (name = 'town.backup') => join(source.ctx.settings.DATA_DIR, name);
const rowsOf = async ({ ctx }, table) =>
  (await ctx.db.read.selectFrom(table).selectAll().execute())
    .map((row) => JSON.stringify(row))
    .sort();

beforeAll(async () => {
  const ana = await fillSampleTown(source);
  await ana.call('PUT /me/visibility', { body: { mode: 'open' } });
  await ana.ping();
  const tiles = Array.from({ length: 2100 }, (_, x) => ({
    z: 14,
    x,
    y: 0,
    data: Buffer.of(x, 0, 255),
  }));
  await source.ctx.db.write((sql) => sql.insertInto('mapTiles').values(tiles).execute());
  await Promise.all([source, target].map(({ server }) => server.jobs.stop()));
  await saveBackup(townOf(source), file());
});

async function freshWorld() {
  const world = await startWorld();
  await world.server.jobs.stop();
  return { ...world, [Symbol.asyncDispose]: world.close };
}

function edit(path, statement, ...values) {
  const archive = new Sqlite(path);
  archive.prepare(statement).run(...values);
  archive.close();
}

const fromTheFuture = Buffer.from('{"migrations":["999-later"]}');

test.each([
  ['is cut short', (path) => truncate(path, 20_000), 'is damaged'],
  ['is something else', (path) => writeFile(path, 'name,lat,lng'), 'not a Proximity backup'],
  [
    'lacks a page',
    (path) => edit(path, "delete from sqlar where name like '%Tiles/1.json'"),
    'is missing',
  ],
  [
    'has a changed photo',
    (path) => edit(path, "update sqlar set data = zeroblob(sz) where name like '%.jpg'"),
    'has changed',
  ],
  [
    'is from a newer release',
    (path) =>
      edit(
        path,
        "update sqlar set sz = 0, data = ?, crc = ? where name = 'backup.json'",
        fromTheFuture,
        crc32(fromTheFuture),
      ),
    'Upgrade Proximity',
  ],
])('a backup that %s is refused, and nothing is restored', async (_flaw, spoil, message) => {
  await copyFile(file(), file('spoilt'));
  await spoil(file('spoilt'));
  await expect(restoreBackup(townOf(target), file('spoilt'))).rejects.toThrow(message);
  expect(await rowsOf(target, 'members')).toEqual([]);
});

describe('once restored', () => {
  beforeAll(() => restoreBackup(townOf(target), file()));

  test('every table has the same rows, but no ping and no dot is there', async () => {
    for (const table of ['tracks', 'dots']) expect(await rowsOf(source, table)).not.toEqual([]);
    for (const { name } of await tablesOf(migrations)) {
      const kept = LEFT_OUT.includes(name) ? [] : await rowsOf(source, name);
      expect({ [name]: await rowsOf(target, name) }).toEqual({ [name]: kept });
    }
  });

  test("a deleted member's key is not given to a new one", async () => {
    expect((await target.member()).key).toBe((await source.member()).key);
  });

  test('it is not overwritten by another restore', async () => {
    const before = await rowsOf(target, 'members');
    await expect(restoreBackup(townOf(target), file())).rejects.toThrow('has members');
    expect(await rowsOf(target, 'members')).toEqual(before);
  });
});

test('a backup is private, replaces no file, and leaves none behind when it fails', async () => {
  expect((await stat(file())).mode & 0o777).toBe(0o600);
  await expect(saveBackup(townOf(source), file())).rejects.toThrow('exists already');

  const photos = { get: () => Promise.reject(new Error('The store is down')) };
  await expect(saveBackup({ ...townOf(source), photos }, file('failed'))).rejects.toThrow(
    'is down',
  );
  expect(String(await readdir(file('.')))).not.toContain('failed');
});

test('a photo deleted while the backup runs is restored as neither a row nor a file', async () => {
  const rows = await rowsOf(source, 'photos');
  const { id, blurredId } = JSON.parse(rows[0]);
  const store = source.ctx.photos;
  const photos = { get: async (name) => (name === `${id}.jpg` ? null : store.get(name)) };
  const saved = await saveBackup({ ...townOf(source), photos }, file('raced'));
  expect(saved.missingFiles).toBe(3);

  await using restored = await freshWorld();
  await restoreBackup(townOf(restored), file('raced'));
  expect(await rowsOf(restored, 'photos')).toEqual(rows.slice(1));
  expect(await store.get(`${blurredId}.jpg`)).not.toBeNull();
  expect(await restored.ctx.photos.get(`${blurredId}.jpg`)).toBeNull();
});

test("a backup taken without the town's secret makes up none, and its restore says so", async () => {
  const settings = { ...source.ctx.settings, DATA_DIR: file('elsewhere') };
  await saveBackup({ ...townOf(source), settings }, file('secretless'));

  await using fresh = await freshWorld();
  const restored = await restoreBackup({ ...townOf(fresh), settings }, file('secretless'));
  expect(restored).toMatchObject({ sameSecret: false, holdsSecret: false });
  expect(await readdir(file('.'))).not.toContain('elsewhere');
});
