import { HOUR, MINUTE } from '../time.ts';

export const FREE = {
  minutes: { min: 30, max: 180, default: 60 },
  /** Between snapped points. */
  radiusM: 2000,
  mostListed: 50,
  /** A friend counts as nearby by a ping at most this old. */
  friendSeenMs: HOUR,
  /** Friends hear that a member is free at most once in this long. */
  friendsQuietMs: 3 * HOUR,
} as const;

export const MEET_NOW = {
  startsInMs: 15 * MINUTE,
  /** So that it starts at 14:35, and not 14:37. */
  roundMs: 5 * MINUTE,
  lengthMs: HOUR,
  /** After a decline, the same sender's invitations are dropped in silence for this long. */
  declineHoldsMs: 12 * HOUR,
} as const;
