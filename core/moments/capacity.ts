import { isOver, type MomentState, type ParticipationState } from './lifecycle.ts';

/** The host takes one of the spots. */
export const SPOTS = { min: 2, max: 20, default: 4 } as const;

/** Requests and the waitlist of one Moment together; and, apart from them, its open invitations. */
export const MOST_WAITING = 100;

export const ACCEPTANCES = ['auto', 'manual'] as const;
export type Acceptance = (typeof ACCEPTANCES)[number];

export const AUDIENCES = ['public', 'invite'] as const;
export type Audience = (typeof AUDIENCES)[number];

/**
 * The host's last word on a member: an invitation welcomes, and a decline or a removal bars. Moving
 * an invite-only Moment shuts those barred out, so that they no longer see it.
 */
export const STANDINGS = ['welcome', 'barred', 'shut_out'] as const;
export type Standing = (typeof STANDINGS)[number];

export interface Door {
  state: MomentState;
  spotsLeft: number;
  acceptance: Acceptance;
  audience: Audience;
}

/** What asking to join gives: a Participation state, or the code of the refusal. */
export function admission(door: Door, standing: Standing | null | undefined) {
  const welcome = standing === 'welcome';
  const direct = welcome || door.acceptance === 'auto';
  if (isOver(door.state)) return 'moment_over';
  if (!welcome && (standing || door.audience === 'invite')) return 'not_invited';
  if (door.state === 'started' && !direct) return 'moment_started';
  if (door.spotsLeft <= 0) return 'moment_full';
  return direct ? 'accepted' : 'requested';
}

interface InLine {
  state: ParticipationState;
  standing: Standing | null;
}

/**
 * Who moves up next among those waiting, given in the order they came. Under manual acceptance
 * the host is shown one request for each free spot, so that the waitlist keeps its order.
 */
export function nextPromotion<Member extends InLine>(door: Door, line: Member[]) {
  if (door.state !== 'open') return null;
  const requests = line.filter(({ state }) => state === 'requested').length;
  for (const member of line) {
    const to = admission({ ...door, audience: 'public' }, member.standing);
    if (to === 'accepted') return { member, to } as const;
    if (member.state !== 'waitlisted') continue;
    return requests < door.spotsLeft ? ({ member, to: 'requested' } as const) : null;
  }
  return null;
}
