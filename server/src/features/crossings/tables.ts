/** `memberA` is the smaller key. Days count from 1970, and places index `CROSSING_PLACES`. */
interface CrossedPair {
  memberA: number;
  memberB: number;
  count: number;
  lastDay: number;
  placeA: number;
  placeB: number;
}

/**
 * A pair's crossings are the sum of two rows. A run writes only the small recent table, so that its
 * cost does not grow with the years. About a day later they settle, and their times are forgotten.
 */
export interface CrossingsTables {
  recentCrossings: CrossedPair & { lastAt: number; previousAt: number };
  /** The recent pairs by their second member. An index would be written out of order, at thrice the cost. */
  recentPartners: { memberB: number; memberA: number };
  crossings: CrossedPair;
  /** One row each way. */
  meetups: { memberKey: number; day: number; otherKey: number };
  /** Deleted members whose crossings may remain: no transaction spans SQLite's two files. */
  erasedMembers: { memberKey: number };
}
