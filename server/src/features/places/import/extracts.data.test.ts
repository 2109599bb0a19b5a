import { join } from 'node:path';
import { useWorld } from '#dev/testing/world.ts';
import { importPlaces } from './index.ts';

const world = useWorld();

test.each([
  ['helsinki-centre', { cafe: 85, bar: 74, restaurant: 213, gym: 7, park: 12, museum: 6 }],
  ['monaco', { cafe: 18, bar: 16, restaurant: 95, gym: 8, park: 7, museum: 8 }],
  ['nantes-centre', { cafe: 11, bar: 31, restaurant: 50, gym: 1, park: 1, museum: 0 }],
  ['geneva', { cafe: 136, bar: 100, restaurant: 495, gym: 33, park: 45, museum: 16 }],
])('%s imports as many named places as osmium counts', async (town, expected) => {
  const file = join(process.env.PROXIMITY_TEST_DATA, 'osm', `${town}.osm.pbf`);
  expect((await importPlaces(world.ctx.db, file)).counts).toEqual({ ...expected, other: 0 });
});
