import { CROSSING_GAP_MS } from './rules.ts';
import type { Period } from './scene.ts';

/** A pair's count, and the times of their last two crossings. */
export interface Tally {
  count: number;
  lastAt: number;
  previousAt: number;
}

export const NEVER_CROSSED: Tally = { count: 0, lastAt: 0, previousAt: 0 };

/**
 * Applies a pair's new matches, which lie within 3 hours of each other. A late one moves the last
 * crossing earlier, as if it had come in time. Applying the same matches again changes nothing.
 */
export function recount<Match extends { at: number }>(
  { count, lastAt, previousAt }: Tally,
  earliestMatch: (from: number, before: number) => Match | undefined,
): (Tally & { match: Match }) | undefined {
  const late = earliestMatch(previousAt + CROSSING_GAP_MS, lastAt);
  if (late) return { count, lastAt: late.at, previousAt, match: late };
  const next = earliestMatch(lastAt + CROSSING_GAP_MS, Infinity);
  return next && { count: count + 1, lastAt: next.at, previousAt: lastAt, match: next };
}

/** The last crossings that no match of a period could move or follow. */
export const unchangedBy = ({ from, to }: Period): Period => ({
  from: to - CROSSING_GAP_MS + 1,
  to: from,
});
