import type { Clock } from '#server/ports/clock.ts';

export interface MovableClock extends Clock {
  advance(ms: number): void;
  /** How far it has been moved in all. */
  offset(): number;
}

/** Runs with real time, or stands still at `frozenAt` until it is moved. */
export function movableClock({
  offset = 0,
  frozenAt,
}: { offset?: number; frozenAt?: number } = {}): MovableClock {
  return {
    now: () => (frozenAt ?? Date.now()) + offset,
    advance: (ms) => void (offset += ms),
    offset: () => offset,
  };
}
