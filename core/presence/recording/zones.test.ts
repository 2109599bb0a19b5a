import { offset } from '../../geo.ts';
import { snap } from '../grid.ts';
import { askedPoint, zoneAround } from './zones.ts';

test('the map asks about the same point from homes in different cells', () => {
  const corner = { lat: 48.86, lng: 2.35 };
  const homes = [offset(corner, 400, 200), offset(corner, -400, -200)];
  expect(homes.map((home) => askedPoint([], home))).toEqual(homes.map(snap));
  expect(homes.map((home) => askedPoint([zoneAround(home, 'home')], home))).toEqual([
    corner,
    corner,
  ]);
});
