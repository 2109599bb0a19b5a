import { HOUR, MINUTE } from '../time.ts';

/** Two pings match when they are this near in place and in time. */
export const MATCH = { metres: 50, ms: 10 * MINUTE } as const;

/** A pair's next crossing is their earliest match at least this long after the last. */
export const CROSSING_GAP_MS = 3 * HOUR;

/** A ping matches nothing when more members than this pinged its cell within `MATCH.ms` of it. */
export const CROWD_LIMIT = 1000;

export const CROSSING_JOB_MS = 5 * MINUTE;

/** The database holds a place's position in this list, so add only at its end. */
export const CROSSING_PLACES = ['street', 'cafe', 'gym', 'other', 'home_area'] as const;
