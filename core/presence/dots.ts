import { MINUTE } from '../time.ts';

/** A dot shows this long after its ping. */
export const DOT_LIFE_MS = 15 * MINUTE;
