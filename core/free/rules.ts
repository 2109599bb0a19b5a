import { HOUR, MINUTE } from '../time.ts';

export const FREE = {
  minutes: { min: 30, max: 180, default: 60 },
  /** Between snapped points. */
  radiusM: 2000,
  /** Friends hear that a member is free at most once in this long. */
  friendsQuietMs: 3 * HOUR,
} as const;

export const MEET_NOW = {
  startsInMs: 15 * MINUTE,
  lengthMs: HOUR,
  /** After a decline, the same sender's invitations are dropped in silence for this long. */
  declineHoldsMs: 12 * HOUR,
} as const;
