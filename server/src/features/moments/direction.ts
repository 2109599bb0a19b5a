import { sql as raw, type Expression, type SqlBool } from 'kysely';
import { EARTH_RADIUS_M, RADIANS, type Point } from '#core/geo.ts';
import type { Direction } from './tables.ts';

export const directionOf = ({ lat, lng }: Point): Direction => ({
  x: Math.cos(lat * RADIANS) * Math.cos(lng * RADIANS),
  y: Math.cos(lat * RADIANS) * Math.sin(lng * RADIANS),
  z: Math.sin(lat * RADIANS),
});

/** The condition that a row's direction is within so many metres of another, on a great circle. */
export const within = (
  metres: number,
  { x, y, z }: Record<keyof Direction, number | Expression<number>>,
) => raw<SqlBool>`x * ${x} + y * ${y} + z * ${z} >= ${Math.cos(metres / EARTH_RADIUS_M)}`;
