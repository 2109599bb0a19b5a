import { MINUTE } from '../time.ts';

/** A dot shows this long after its ping. */
export const DOT_LIFE_MS = 15 * MINUTE;

/** One answer holds the nearest dots, up to this many and this far from the map's centre. */
export const MAP_DOTS = { most: 200, radiusM: 5000 } as const;
