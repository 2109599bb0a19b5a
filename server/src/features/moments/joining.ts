import { refusal } from '#core/contract/errors.ts';
import { admission, MOST_WAITING } from '#core/moments/capacity.ts';
import type { Said } from '#core/moments/contract.ts';
import { isInvolved, isWaiting, participationState } from '#core/moments/lifecycle.ts';
import { canSayHere } from '#core/moments/timing.ts';
import { spend } from '#server/db/rate-limits.ts';
import { assertNotOver } from './act.ts';
import type { Roster } from './roster.ts';

async function enter(roster: Roster, memberKey: number, willWait: boolean) {
  const { change, moment, door } = roster;
  assertNotOver(roster);
  const mine = roster.of(memberKey);
  const state = mine && participationState(mine.state, moment, change.now);
  if (state === 'accepted' || state === 'requested') return;
  if (state === 'waitlisted' && willWait) return;

  const outcome = admission(door, mine?.standing);
  const to =
    willWait && outcome === 'moment_full' && door.state === 'full' ? 'waitlisted' : outcome;
  if (to !== 'accepted' && to !== 'requested' && to !== 'waitlisted') throw refusal(to);
  if (isWaiting(to) && roster.all('requested', 'waitlisted').length >= MOST_WAITING) {
    throw refusal('too_many_waiting');
  }
  await spend(change, 'joins', memberKey);
  await (to === 'waitlisted' ? roster.move(memberKey, to) : roster.admit(memberKey, to));
}

export const join = (roster: Roster, memberKey: number) => enter(roster, memberKey, false);

export const joinWaitlist = (roster: Roster, memberKey: number) => enter(roster, memberKey, true);

export async function leave(roster: Roster, memberKey: number) {
  if (roster.moment.hostKey === memberKey) throw refusal('host_cannot_leave');
  // Whoever was there stays on the list, where the others can still report them.
  assertNotOver(roster);
  const mine = roster.of(memberKey);
  if (!mine || !isInvolved(participationState(mine.state, roster.moment, roster.change.now)))
    return;
  if (mine.state !== 'invited') await roster.move(memberKey, 'left');
  else if (!roster.moment.meetNow) await roster.move(memberKey, 'declined');
  // To its sender, a declined "Meet now" goes on looking unanswered.
  else await roster.write({ ...mine, state: 'declined', updatedAt: roster.change.now });
}

export const say = (said: Said) => async (roster: Roster, memberKey: number) => {
  const { now } = roster.change;
  const mine = roster.of(memberKey);
  if (mine?.state !== 'accepted') throw refusal('participants_only');
  assertNotOver(roster);
  if (said === 'here' && !canSayHere(roster.moment, now)) throw refusal('moment_not_started');
  if (mine.said === said || mine.said === 'here') return;
  await roster.move(memberKey, 'accepted', { said, metAt: said === 'here' ? now : mine.metAt });
};
