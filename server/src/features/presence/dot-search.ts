import { sql as raw, type SqlBool } from 'kysely';
import {
  boxAround,
  distance,
  METRES_PER_DEGREE,
  RADIANS,
  type Box,
  type Point,
} from '#core/geo.ts';
import { DOT_LIFE_MS } from '#core/presence/dots.ts';
import { rowsOf } from '#core/presence/grid.ts';
import type { Slots } from '#server/db/prepared.ts';

/** Other members' nearest dots, up to so many and so far from a point. */
interface DotSearch extends Point {
  viewerKey: number;
  now: number;
  most: number;
  radiusM: number;
}

export interface Ring extends DotSearch {
  seenSince: number;
  rows: number[];
  west: number;
  east: number;
  /** The squares, in degrees of latitude, of a degree of longitude and of the ring's radii. */
  eastWeight: number;
  inner: number;
  outer: number;
}

/** Orders dots from the nearest. */
export function fromCentre($: Slots<Ring>) {
  const [north, east] = [raw`(dots.lat - ${$('lat')})`, raw`(dots.lng - ${$('lng')})`];
  return raw<number>`${north} * ${north} + ${east} * ${east} * ${$('eastWeight')}`;
}

export const isInRing = ($: Slots<Ring>) => raw<SqlBool>`
  ${$.includes('rows', 'dots.gridRow')} and dots.lng between ${$('west')} and ${$('east')}
  and ${fromCentre($)} >= ${$('inner')} and ${fromCentre($)} < ${$('outer')}
  and dots."seenAt" >= ${$('seenSince')} and dots."memberKey" != ${$('viewerKey')}`;

/** A box across the date line is searched in two halves, each with the centre brought to its side. */
const halvesOf = ({ west, east }: Box, lng: number) =>
  west <= east
    ? [{ west, east, lng }]
    : [
        { west, east: 180, lng: lng < 0 ? lng + 360 : lng },
        { west: -180, east, lng: lng < 0 ? lng : lng - 360 },
      ];

const FIRST_RING_M = 600;

/** The radius that would fill the answer at the density seen so far. */
const widened = (radiusM: number, filled: number) =>
  radiusM * Math.max(1.2, Math.min(3, 1.1 / Math.sqrt(filled)));

const squareDegrees = (metres: number) => (metres / METRES_PER_DEGREE) ** 2;

/** Searches ring by ring until the answer is full, so that a city's costs no more than a town's. */
export async function nearestDots<Dot extends Point>(
  search: DotSearch,
  select: (ring: Ring) => Promise<Dot[]>,
) {
  const { most, radiusM } = search;
  const fixed = {
    ...search,
    seenSince: search.now - DOT_LIFE_MS,
    eastWeight: Math.cos(search.lat * RADIANS) ** 2,
  };
  const dots: Dot[] = [];
  for (let innerM = 0, outerM = FIRST_RING_M; innerM < radiusM && dots.length < most;) {
    const box = boxAround(search, Math.min(outerM, radiusM));
    // The last ring has no outer edge, since the exact distance is what decides there.
    const outer = outerM < radiusM ? squareDegrees(outerM) : Number.MAX_VALUE;
    const ring = { ...fixed, rows: rowsOf(box), inner: squareDegrees(innerM), outer };
    for (const half of halvesOf(box, search.lng))
      dots.push(...(await select({ ...ring, ...half })));
    [innerM, outerM] = [outerM, widened(outerM, dots.length / most)];
  }
  return dots
    .map((dot) => ({ dot, metres: distance(search, dot) }))
    .filter(({ metres }) => metres <= radiusM)
    .sort((a, b) => a.metres - b.metres)
    .slice(0, most)
    .map(({ dot }) => dot);
}
