import * as fc from 'fast-check';
import { distance, offset } from '../geo.ts';
import { cellOf, cellsWithin, snap, squareOf, squaresAround } from './grid.ts';

const between = (min, max) =>
  fc.integer({ min: min * 1e5, max: max * 1e5 }).map((whole) => whole / 1e5);
const anywhere = fc.record({ lat: between(-90, 90), lng: between(-180, 180) });
const direction = fc.tuple(between(-1, 1), between(-1, 1));

const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 200, numRuns: 1500 });

test('a point snaps to the centre of its own cell, at most half a diagonal away', () =>
  holds(anywhere, (point) => {
    expect(cellOf(snap(point))).toBe(cellOf(point));
    expect(distance(point, snap(point))).toBeLessThan(Math.abs(point.lat) < 89 ? 142 : 175);
  }));

test('all points of a cell snap to the very same point', () =>
  holds(anywhere, direction, (point, [north, east]) => {
    const centre = snap({ ...point, lat: point.lat * 0.95 });
    expect(snap(offset(centre, north * 99, east * 99))).toEqual(centre);
  }));

test('the cells within 50 m of a point include that of every point within 50 m', () =>
  holds(anywhere, direction, (point, [north, east]) => {
    const centre = { ...point, lat: point.lat * 0.99 };
    expect(cellsWithin(centre, 50)).toContain(cellOf(offset(centre, north * 35, east * 35)));
  }));

test('the cells within 50 m are one at a centre and two by an edge', () => {
  const centre = snap({ lat: 48.8566, lng: 2.3522 });
  expect(cellsWithin(centre, 50)).toEqual([cellOf(centre)]);
  expect(cellsWithin(offset(centre, 0, 60), 50)).toEqual([cellOf(centre), cellOf(centre) + 1]);
});

test('the squares around a point include that of every point within 5 km', () =>
  holds(anywhere, direction, (point, [north, east]) => {
    const other = offset(point, north * 5000, east * 5000);
    fc.pre(distance(point, other) <= 5000);
    expect(squaresAround(point, 5000)).toContain(squareOf(other));
  }));
