import type { Point } from '#core/geo.ts';

/** Where a member starts who has neither a position nor a saved city. */
export const PARIS: Point = { lat: 48.8566, lng: 2.3522 };
