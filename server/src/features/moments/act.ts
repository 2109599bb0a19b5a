import { refusal } from '#core/contract/errors.ts';
import { isOver } from '#core/moments/lifecycle.ts';
import type { Context } from '#server/context.ts';
import { transact, type Change } from '#server/events/change.ts';
import { lockMember } from '#server/features/profile/members.ts';
import { Roster } from './roster.ts';
import { requireMoment } from './visible.ts';

/** Blocking and suspending hold the same row, so neither can slip past what the member does next. */
export async function lockActor(change: Change, memberKey: number) {
  const { suspendedAt } = await lockMember(change, memberKey);
  if (suspendedAt !== null) throw refusal('suspended');
}

export type Action = (roster: Roster, actorKey: number) => Promise<void>;

/** Runs a member's action on a Moment that they may see. */
export const actOn = (ctx: Context, actorKey: number, momentId: string, action: Action) =>
  transact(ctx, async (change) => {
    await lockActor(change, actorKey);
    const roster = await Roster.lock(change, { id: momentId });
    await requireMoment(change.sql, actorKey, momentId, change.now);
    await action(roster, actorKey);
    await roster.settle();
  });

export function assertNotOver({ door }: Roster) {
  if (isOver(door.state)) throw refusal('moment_over');
}

export function assertHosting(roster: Roster, memberKey: number) {
  if (roster.moment.hostKey !== memberKey) throw refusal('host_only');
  assertNotOver(roster);
}

/** A "Meet now" stays between its two members. Its sender can only cancel it. */
export function assertChoosingGuests(roster: Roster, memberKey: number) {
  assertHosting(roster, memberKey);
  if (roster.moment.meetNow) throw refusal('meet_now_private');
}
