import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { useWorld } from '#dev/testing/world.ts';
import { listPlaces, removePlaces, restorePlaces } from '../removal.ts';
import { importPlaces } from './index.ts';
import { tileAt } from './osm/cut-tiles.ts';
import { encloses } from './shapes.ts';

const world = useWorld();
const SEASIDE = join(import.meta.dirname, 'fixtures/seaside.osm.pbf');
let ana;
beforeAll(async () => {
  ana = await world.member({ onboarded: false });
});

const search = async (q) => (await ana.call('GET /places', { query: { q } })).items;
const stored = () => world.ctx.db.read.selectFrom('places').selectAll().orderBy('key').execute();

async function importFile(name, content) {
  const file = join(world.ctx.settings.DATA_DIR, name);
  await writeFile(file, content);
  return importPlaces(world.ctx.db, file);
}

async function featuresAt(layerName, [lng, lat]) {
  const { x, y } = tileAt(14, lng, lat);
  const { tiles } = await ana.call('GET /basemap');
  const answer = await fetch(world.url + tiles.replace('{z}/{x}/{y}', `14/${x}/${y}`));
  const layer = new VectorTile(new PbfReader(await answer.bytes())).layers[layerName];
  return Array.from({ length: layer?.length ?? 0 }, (_, at) =>
    layer.feature(at).toGeoJSON(x, y, 14),
  );
}

const covers = async (layer, position) =>
  (await featuresAt(layer, position)).some(({ geometry }) =>
    encloses(geometry.coordinates, position),
  );

describe('an OpenStreetMap extract', () => {
  test('gives a running server its named places and its own streets', async () => {
    expect(await search('marees')).toEqual([]);
    expect(await ana.call('GET /basemap')).toEqual({
      kind: 'hosted',
      url: expect.stringContaining('openfreemap'),
    });

    const { counts } = await importPlaces(world.ctx.db, SEASIDE);

    expect(counts).toMatchObject({ cafe: 1, bar: 1, park: 1, museum: 1, other: 0 });
    expect(await search('marees')).toMatchObject([
      { name: 'Café des Marées', address: '3 Rue du Port', lat: 48.6491 },
    ]);
    expect((await ana.call('GET /basemap')).town.lat).toBeCloseTo(48.65, 1);
    const streets = await featuresAt('transportation_name', [-2.02, 48.649]);
    expect(streets.map(({ properties }) => properties.name)).toContain('Rue du Port');
  });

  test('draws the sea beyond the coastline, and not over the town', async () => {
    expect(await covers('water', [-2.02, 48.654])).toBe(true);
    expect(await covers('water', [-2.02, 48.65])).toBe(false);
  });

  test('puts a park with a hole on its grass, not in the hole', async () => {
    const [{ lng, lat }] = await search('parc des dunes');
    expect(await covers('landcover', [lng, lat])).toBe(true);
    expect(await covers('landcover', [-2.024, 48.6455])).toBe(false);
  });

  test('imported again, updates its places and drops those that have closed', async () => {
    const before = await stored();
    const { extract, category, lat, lng } = before[0];
    await world.ctx.db.write(async (sql) => {
      await sql.updateTable('places').set({ name: 'An older name' }).execute();
      await sql
        .insertInto('places')
        .values({ ref: 'node/9', name: 'Closed', extract, category, lat, lng })
        .execute();
    });
    expect(await importPlaces(world.ctx.db, SEASIDE)).toMatchObject({
      added: 0,
      updated: 4,
      removed: 1,
    });
    expect(await stored()).toEqual(before);
  });

  test('is clipped around a city or a position', async () => {
    const around = (place, radiusKm) =>
      importPlaces(world.ctx.db, SEASIDE, { around: place, radiusKm });
    expect(await around('48.649,-2.02', 0.1)).toMatchObject({ updated: 1, removed: 0 });
    expect(await around('st malo')).toMatchObject({ updated: 4 });
    await expect(around('Lyon')).rejects.toThrow('within 10 km of Lyon, FR');
    await expect(around('Xyzzy')).rejects.toThrow('No city is called "Xyzzy"');
  });
});

describe('a list imported again', () => {
  test('updates a corrected place, and keeps namesakes apart', async () => {
    await importFile('a.csv', 'name,lat,lng\nKiosk,50,8\nKiosk,50.002,8');
    const changes = await importFile(
      'b.csv',
      'name,lat,lng,type\nKIOSK,50.0004,8,bar\nKiosk,50.002,8,cafe\nKiosk,50.1,8,',
    );
    expect(changes).toMatchObject({ added: 1, updated: 2 });
    expect(await search('kiosk')).toMatchObject([
      { lat: 50.0004, category: 'bar' },
      { lat: 50.002, category: 'cafe' },
      { lat: 50.1 },
    ]);
  });

  test('follows an id through a new name, but not into another list', async () => {
    await importFile('a.csv', 'id,name,lat,lng\n1,Zum Anker,51,8');
    await importFile('a.csv', 'id,name,lat,lng\n1,Zum Hafen,51,8');
    await importFile('b.csv', 'id,name,lat,lng\n1,Zum Berg,52,8');
    expect((await search('zum')).map(({ name }) => name).sort()).toEqual(['Zum Berg', 'Zum Hafen']);
  });
});

test('a failed import changes nothing', async () => {
  const before = await stored();
  await expect(importFile('a.csv', 'name,lat,lng\nGood,1,2\nBad,north,2')).rejects.toThrow(
    'Line 3',
  );
  const whole = await readFile(SEASIDE);
  await expect(importFile('cut.osm.pbf', whole.subarray(0, -20))).rejects.toThrow('cut short');
  await expect(importFile('page.osm.pbf', '<html>Not found</html>')).rejects.toThrow(
    'not an .osm.pbf',
  );
  await expect(importPlaces(world.ctx.db, 'missing.csv')).rejects.toThrow(
    'There is no file at missing.csv',
  );
  expect(await stored()).toEqual(before);
});

describe('removing', () => {
  const idOf = async (name) => (await listPlaces(world.ctx.db, name))[0].ref;
  const namedOnMap = async () =>
    (await featuresAt('poi', [-2.0201, 48.6491])).map(({ properties }) => properties.name);

  test('a place holds through the next import, until it is restored', async () => {
    expect(await namedOnMap()).toContain('Café des Marées');
    await removePlaces(world.ctx.db, await idOf('marees'));
    expect(await search('marees')).toEqual([]);
    await importPlaces(world.ctx.db, SEASIDE);
    expect(await search('marees')).toEqual([]);
    expect(await namedOnMap()).not.toContain('Café des Marées');
    await restorePlaces(world.ctx.db, await idOf('marees'));
    expect(await search('marees')).toHaveLength(1);
  });

  test('works on one bundled place or on all, and refuses an unknown id', async () => {
    expect(await removePlaces(world.ctx.db, await idOf('tour eiffel'))).toHaveLength(1);
    expect(await search('tour eiffel')).toEqual([]);
    expect(await search('louvre')).not.toEqual([]);
    await removePlaces(world.ctx.db, 'bundled');
    expect(await search('louvre')).toEqual([]);
    await expect(removePlaces(world.ctx.db, 'Kiosk')).rejects.toThrow('No place has the id');
  });

  test('an import takes its places and streets, and leaves what another file holds', async () => {
    await removePlaces(world.ctx.db, 'b.csv');
    expect(await search('zum')).toMatchObject([{ name: 'Zum Hafen' }]);
    expect(await search('kiosk')).toMatchObject([{ lat: 50.0004 }, { lat: 50.002 }]);
    expect(await ana.call('GET /basemap')).toMatchObject({ kind: 'own' });
    await removePlaces(world.ctx.db, 'seaside.osm.pbf');
    expect(await search('marees')).toEqual([]);
    expect(await ana.call('GET /basemap')).toMatchObject({ kind: 'hosted', town: { lat: 50.002 } });
  });
});
