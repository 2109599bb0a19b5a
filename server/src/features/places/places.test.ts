import { glob, stat } from 'node:fs/promises';
import * as fc from 'fast-check';
import { distance, offset } from '#core/geo.ts';
import { PARIS, useWorld } from '#dev/testing/world.ts';
import { loadCategoryLookup } from './category-lookup.ts';
import { openCityIndex } from './cities/city-index.ts';
import { isKnownPlace } from './gazetteer.ts';
import { addPlaces } from './import/store.ts';

const world = useWorld();
const NANTES = { lat: 47.2184, lng: -1.5536 };
let ana;
beforeAll(async () => {
  ana = await world.member({ language: 'fr', onboarded: false });
});

const search = async (query) => (await ana.call('GET /places', { query })).items;
const cities = async (query) => (await ana.call('GET /cities', { query })).items;

describe('place search', () => {
  test.each([
    ['sacre coeur', 'Sacré-Cœur'],
    ['  SACRÉ-CŒUR! ', 'Sacré-Cœur'],
    ["musee d'orsay", 'Musée d’Orsay'],
    ['dorsay', 'Musée d’Orsay'],
    ['luxem jar', 'Jardin du Luxembourg'],
    ['canal st martin', 'Canal Saint-Martin'],
    ['st pauls', 'St Paul’s Cathedral'],
  ])('"%s" finds %s', async (q, name) => {
    expect((await search({ q, ...PARIS }))[0].name).toBe(name);
  });

  test.each(['ouvre', '%', "' or 1=1 --"])('"%s" begins no word, and finds nothing', async (q) => {
    expect(await search({ q, ...PARIS })).toEqual([]);
  });

  test('of namesakes, the nearer comes first', async () => {
    const cityOrder = async (near) =>
      (await search({ q: 'jardin des plantes', ...near })).map(({ address }) => address);
    expect(await cityOrder(PARIS)).toEqual(['Paris', 'Nantes']);
    expect(await cityOrder(NANTES)).toEqual(['Nantes', 'Paris']);
  });

  test('with no text, it lists what is within 5 km, nearest first', async () => {
    const parks = await search({ ...NANTES, category: 'park' });
    expect(parks.map(({ name }) => name)).toEqual(['Île de Versailles', 'Jardin des Plantes']);
  });

  test('a place and a dropped pin both have their time zone', async () => {
    const [{ lat, lng, timeZone }] = await search({ q: 'central park' });
    expect(timeZone).toBe('America/New_York');
    expect(await ana.call('GET /time-zone', { query: { lat, lng } })).toEqual({ timeZone });
  });

  test('a point a few metres off a known place is a dropped pin', async () => {
    const [louvre] = await search({ q: 'louvre' });
    expect(await isKnownPlace(world.ctx, louvre)).toBe(true);
    expect(await isKnownPlace(world.ctx, offset(louvre, 5, 0))).toBe(false);
  });
});

describe('city search', () => {
  test.each([
    ['par', 'Paris', 'France'],
    ['geneva', 'Genève', 'Suisse'],
    ['Londres', 'London', 'Royaume-Uni'],
    ['st etienne', 'Saint-Étienne', 'France'],
    ['Paris, TX', 'Paris', 'États-Unis'],
    ['"lyon*', 'Lyon', 'France'],
    ['valence france', 'Valence', 'France'],
  ])('"%s" finds %s, with its country in the member’s language', async (q, name, countryName) => {
    expect((await cities({ q }))[0]).toMatchObject({ name, countryName });
  });

  test('with no text, it offers the city that the point is in', async () => {
    expect((await cities(offset(NANTES, 1500, 0)))[0].name).toBe('Nantes');
  });

  test('a later start reuses the list that the first search wrote', async () => {
    await cities({ q: 'lyon' });
    const folder = world.ctx.settings.DATA_DIR;
    const [file] = await Array.fromAsync(glob(`${folder}/cities-*.cache`));
    const written = await stat(file);
    const index = await openCityIndex(folder);
    expect(index.named(['lyon'])[0].name).toBe('Lyon');
    index[Symbol.dispose]();
    expect((await stat(file)).mtimeMs).toBe(written.mtimeMs);
  });
});

test('a crossing takes the category of the nearest place within 40 m, anywhere on Earth', async () => {
  const corners = [
    { lat: 10, lng: -0.0001 },
    { lat: -16.5, lng: 179.9999 },
    { lat: 78.2, lng: 15.6 },
  ];
  const places = corners.flatMap((corner) =>
    ['cafe', 'gym', 'park'].map((category, step) => ({
      name: category,
      category,
      ...offset(corner, step * 25, step * 35 - 30),
    })),
  );
  await addPlaces(world.ctx.db, places, 'a.csv');
  const categoryAt = await loadCategoryLookup(world.ctx.db.read);

  const metres = fc.integer({ min: -900, max: 900 }).map((tenths) => tenths / 10 + 0.01);
  await fc.assert(
    fc.property(fc.constantFrom(...corners), metres, metres, (corner, north, east) => {
      const point = offset(corner, north, east);
      const [nearest] = places.toSorted((a, b) => distance(a, point) - distance(b, point));
      const expected =
        distance(nearest, point) > 40 ? 'street' : nearest.category.replace('park', 'other');
      expect(categoryAt(point.lat, point.lng)).toBe(expected);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
