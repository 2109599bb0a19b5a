import { DAY, HOUR, MINUTE } from '../time.ts';

export const TIMING = {
  /** How far a device's clock may be from the server's. */
  skewMs: 5 * MINUTE,
  aheadMs: 14 * DAY,
  length: { minMs: 30 * MINUTE, defaultMs: 2 * HOUR, maxMs: 8 * HOUR },
  /** "Still coming?" is asked this long before the start. */
  reminderMs: 2 * HOUR,
  /** "I'm here" works from this long before the start. */
  earlyMs: 15 * MINUTE,
  chatAfterEndMs: 48 * HOUR,
  stayInTouch: { afterEndMs: HOUR, forMs: 72 * HOUR },
} as const;

export interface Span {
  startsAt: number;
  endsAt: number;
}

export function startProblem(startsAt: number, now: number) {
  if (startsAt < now - TIMING.skewMs) return 'in_the_past';
  return startsAt > now + TIMING.aheadMs + TIMING.skewMs ? 'too_far_ahead' : null;
}

export function endProblem({ startsAt, endsAt }: Span, now: number) {
  const lengthMs = endsAt - startsAt;
  if (lengthMs < TIMING.length.minMs || lengthMs > TIMING.length.maxMs) return 'bad_length';
  return endsAt < now - TIMING.skewMs ? 'in_the_past' : null;
}

export const remindAt = ({ startsAt }: Span) => startsAt - TIMING.reminderMs;

export const canSayHere = ({ startsAt, endsAt }: Span, now: number) =>
  now >= startsAt - TIMING.earlyMs && now < endsAt;

export const chatClosesAt = ({ endsAt }: Span) => endsAt + TIMING.chatAfterEndMs;

export function stayInTouchWindow({ endsAt }: Span) {
  const opensAt = endsAt + TIMING.stayInTouch.afterEndMs;
  return { opensAt, closesAt: opensAt + TIMING.stayInTouch.forMs };
}
