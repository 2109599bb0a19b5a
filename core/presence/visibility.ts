import { HOUR } from '../time.ts';

export const VISIBILITY_MODES = ['invisible', 'discreet', 'open'] as const;
export type Visibility = (typeof VISIBILITY_MODES)[number];

/** How long one tap on Open lasts. */
export const OPEN_FOR_MS = 3 * HOUR;

export interface VisibilityFacts {
  /** The lasting mode, which a timed Open returns to. */
  visibility: Visibility;
  openUntil: number | null;
}

export const isOpenForNow = ({ openUntil }: VisibilityFacts, now: number) =>
  openUntil !== null && openUntil > now;

export const currentVisibility = (facts: VisibilityFacts, now: number): Visibility =>
  isOpenForNow(facts, now) ? 'open' : facts.visibility;
