import { admission, type Door, type Standing } from './capacity.ts';
import { isOver, type ParticipationState } from './lifecycle.ts';

/**
 * `join` takes a spot at once, `request` asks the host and `accept` answers an invitation: all
 * three call the same route. `waitlist` is "Full" with the offer to wait, `full` is without it.
 */
export type MomentAction =
  | 'join'
  | 'request'
  | 'accept'
  | 'waitlist'
  | 'full'
  | 'pending'
  | 'waiting'
  | 'chat'
  | 'stay_in_touch'
  | 'none';

interface Seen extends Door {
  myState: ParticipationState | null;
  myStanding?: Standing;
  prompt?: string;
}

/** The one main action that a Moment offers its viewer. */
export function mainAction(moment: Seen): MomentAction {
  const { myState, state } = moment;
  if (myState === 'accepted') return moment.prompt === 'stay_in_touch' ? 'stay_in_touch' : 'chat';
  if (isOver(state)) return 'none';
  if (myState === 'requested') return 'pending';
  if (myState === 'waitlisted') return 'waiting';
  const outcome = admission(moment, moment.myStanding);
  if (outcome === 'accepted') return myState === 'invited' ? 'accept' : 'join';
  if (outcome === 'moment_full') return state === 'full' ? 'waitlist' : 'full';
  return outcome === 'requested' ? 'request' : 'none';
}
