import { hashKey, type QueryKey } from '@tanstack/react-query';
import type { Page } from '#core/contract/types.ts';

export interface HeldPage<Item> extends Page<Item> {
  /** A refresh passed over it. Its items keep their places, but may have been hidden since. */
  outdated?: true;
}

/** Every refresh reads these, and they are stored for use offline. */
export const FIRST_PAGES = 3;

/** For each list that has been drawn, the pages that have a row in sight. */
const inSight = new Map<string, number[]>();

export function sightOf(list: QueryKey) {
  const hash = hashKey(list);
  const isWithin = (distance: number, at: number) =>
    !!inSight.get(hash)?.some((seen) => Math.abs(seen - at) <= distance);
  return {
    moveTo: (pages: number[]) => void inSight.set(hash, pages),
    isDue: (at: number) => isWithin(1, at),
    /** Wider than what is due, so that the next few rows of scrolling cost no further read. */
    isWorthReading: (at: number) => at < FIRST_PAGES || isWithin(2, at),
  };
}
