import { distance, offset } from '#core/geo.ts';
import { toSpot } from '@/platform/map/projection';
import { arrange } from './arrange';

const centre = { lat: 48.8566, lng: 2.3522 };
const dotAt = (point, n) => ({
  id: (Math.imul(n + 1, 0x9e3779b1) >>> 0).toString(16).padStart(8, '0'),
  ...point,
});
const crowd = Array.from({ length: 200 }, (_, n) =>
  dotAt(offset(centre, (n % 7) * 200, (n % 5) * 200), n),
);

test.each([9, 14, 18])(
  'at zoom %d, each dot and each Moment is under exactly one marker',
  (zoom) => {
    const { dots, pins } = arrange({ people: crowd, moments: crowd }, centre, { centre, zoom });
    for (const groups of [dots, pins]) {
      const ids = groups.flatMap(({ items }) => items).map(({ id }) => id);
      expect(ids.sort()).toEqual(crowd.map(({ id }) => id).sort());
    }
  },
);

test('dots of one cell share a marker from afar, and part inside the cell close up', () => {
  const nearby = { people: [0, 1, 2].map((n) => dotAt(centre, n)), moments: [] };
  expect(arrange(nearby, null, { centre, zoom: 13 }).dots).toHaveLength(1);
  const { dots } = arrange(nearby, null, { centre, zoom: 18 });
  expect(dots.map(({ point }) => distance(point, centre) < 100)).toEqual([true, true, true]);
});

test('a dot steps out from under a pin, which stays where it is', () => {
  const camera = { centre, zoom: 11 };
  const { dots, pins } = arrange({ people: [dotAt(centre, 0)], moments: [centre] }, null, camera);
  expect(distance(pins[0].point, centre)).toBeLessThan(1);
  const { x, y } = toSpot(camera, dots[0].point);
  expect(Math.abs(x) >= 44 || y >= 18).toBe(true);
});
