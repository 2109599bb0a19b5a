import { randomUUID } from 'node:crypto';
import type { MomentDraft } from '#core/moments/contract.ts';
import { INVOLVED, isOver } from '#core/moments/lifecycle.ts';
import { chatClosesAt } from '#core/moments/timing.ts';
import type { Context } from '#server/context.ts';
import { spend } from '#server/db/rate-limits.ts';
import { transact, type Change } from '#server/events/change.ts';
import { closeMomentThreadAt, openMomentThread } from '#server/features/chat/threads.ts';
import { assertClean } from '#server/features/moderation/word-filter.ts';
import { assertHosting, lockActor, type Action } from './act.ts';
import { relist } from './listings.ts';
import { locate, schedule, type Located } from './plan.ts';
import { Roster } from './roster.ts';

/** Makes a Moment, its chat and its host's spot. The caller settles the roster. */
export async function openMoment(
  change: Change,
  hostKey: number,
  plan: MomentDraft & Located & { meetNow?: 1 },
) {
  const { activity, title, description = '', placeName, lat, lng, droppedPin, timeZone } = plan;
  const { spots, acceptance, audience, language = null, meetNow = 0 } = plan;
  assertClean({ title, placeName, description });
  const times = schedule(plan, timeZone, change.now);
  await lockActor(change, hostKey);
  await spend(change, 'moments', hostKey);
  const moment = await change.sql
    .insertInto('moments')
    .values({
      ...{ id: randomUUID(), hostKey, meetNow, activity, title, description, language },
      ...{ placeName, lat, lng, droppedPin, timeZone, ...times, spots, acceptance, audience },
      ...({ revision: 0, step: 'announce', stepAt: change.now } as const),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await openMomentThread(change, moment.key, chatClosesAt(moment));
  await relist(change, moment);
  const roster = new Roster(change, moment);
  await roster.move(hostKey, 'accepted');
  return roster;
}

/** Resolves to the new Moment's id. `prepare` runs before anyone can see it. */
export async function createMoment(
  ctx: Context,
  hostKey: number,
  draft: MomentDraft,
  prepare?: Action,
) {
  const place = await locate(ctx, draft);
  return transact(ctx, async (change) => {
    const roster = await openMoment(change, hostKey, { ...draft, ...place, meetNow: undefined });
    await prepare?.(roster, hostKey);
    await roster.settle();
    return roster.moment.id;
  });
}

/** Locks the chat, tells everyone who counted on it, and leaves the lifecycle job nothing to do. */
export async function callOff(roster: Roster) {
  const { change, moment, door } = roster;
  if (door.state === 'cancelled') return;
  await roster.update({
    cancelledAt: change.now,
    revision: moment.revision + 1,
    heirKey: null,
    step: null,
    stepAt: null,
  });
  await relist(change, moment);
  await closeMomentThreadAt(change, moment.key, change.now);
  if (!isOver(door.state)) await roster.tell(roster.guests(...INVOLVED), 'moment_cancelled');
}

export async function cancel(roster: Roster, memberKey: number) {
  if (roster.moment.hostKey === memberKey && roster.door.state === 'cancelled') return;
  assertHosting(roster, memberKey);
  await callOff(roster);
}
