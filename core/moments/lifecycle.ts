import { stayInTouchWindow, type Span } from './timing.ts';

export const MOMENT_STATES = ['open', 'full', 'started', 'ended', 'cancelled'] as const;
export type MomentState = (typeof MOMENT_STATES)[number];

// prettier-ignore
export const PARTICIPATION_STATES = [
  'requested', 'waitlisted', 'invited', 'accepted', 'declined', 'left', 'removed',
] as const;
export type ParticipationState = (typeof PARTICIPATION_STATES)[number];

/** Those who hold a spot, or still may. */
export const INVOLVED = ['requested', 'waitlisted', 'invited', 'accepted'] as const;

export const isInvolved = (state: ParticipationState | null | undefined) =>
  INVOLVED.some((involved) => involved === state);

export const isWaiting = (state: ParticipationState | null | undefined) =>
  state === 'requested' || state === 'waitlisted';

export interface Schedule extends Span {
  cancelledAt: number | null;
}

export function momentState(moment: Schedule, spotsLeft: number, now: number): MomentState {
  if (moment.cancelledAt !== null) return 'cancelled';
  if (now >= moment.endsAt) return 'ended';
  if (now >= moment.startsAt) return 'started';
  return spotsLeft > 0 ? 'open' : 'full';
}

export const isOver = (state: MomentState) => state === 'ended' || state === 'cancelled';

/** Whoever still waits at the start is declined, even before a job has written that down. */
export const participationState = (stored: ParticipationState, moment: Span, now: number) =>
  isWaiting(stored) && now >= moment.startsAt ? 'declined' : stored;

export function isStayInTouchOpen(moment: Schedule, now: number) {
  const { opensAt, closesAt } = stayInTouchWindow(moment);
  return moment.cancelledAt === null && now >= opensAt && now < closesAt;
}
