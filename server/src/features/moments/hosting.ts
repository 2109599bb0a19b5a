import { randomUUID } from 'node:crypto';
import { refusal } from '#core/contract/errors.ts';
import type { MomentDraft } from '#core/moments/contract.ts';
import { INVOLVED, isOver } from '#core/moments/lifecycle.ts';
import { chatClosesAt } from '#core/moments/timing.ts';
import { toInstant } from '#core/time.ts';
import type { Context } from '#server/context.ts';
import { spend } from '#server/db/rate-limits.ts';
import { transact, type Change } from '#server/events/change.ts';
import { closeMomentThreadAt, openMomentThread } from '#server/features/chat/threads.ts';
import { assertClean } from '#server/features/moderation/word-filter.ts';
import type { Body } from '#server/http/handler.ts';
import { assertHosting, lockActor } from './act.ts';
import { invitable, welcome } from './guests.ts';
import { relist } from './listings.ts';
import { locate, schedule, type Located } from './plan.ts';
import { Roster } from './roster.ts';
import { requireMoment } from './visible.ts';

/** Makes a Moment, its chat and its host's spot. The caller settles the roster. */
export async function openMoment(
  change: Change,
  hostKey: number,
  plan: MomentDraft & Located & { meetNow?: 1 },
) {
  const { activity, title, placeName, lat, lng, droppedPin, timeZone } = plan;
  const { spots, acceptance, audience, language = null, meetNow = 0 } = plan;
  assertClean({ title, placeName });
  const times = schedule(plan, timeZone, change.now);
  await lockActor(change, hostKey);
  await spend(change, 'moments', hostKey);
  const moment = await change.sql
    .insertInto('moments')
    .values({
      ...{ id: randomUUID(), hostKey, meetNow, activity, title, language },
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

/** Resolves to the new Moment's id. With `earlierKey`, that Moment's guests are invited to it. */
export async function createMoment(
  ctx: Context,
  hostKey: number,
  draft: MomentDraft,
  earlierKey?: number,
) {
  const place = await locate(ctx, draft);
  return transact(ctx, async (change) => {
    const roster = await openMoment(change, hostKey, { ...draft, ...place, meetNow: undefined });
    if (earlierKey !== undefined) {
      const guests = await invitable(change.sql, hostKey)
        .innerJoin('participations', 'participations.memberKey', 'connections.otherKey')
        .where((eb) => eb.and({ momentKey: earlierKey, state: 'accepted' }))
        .orderBy('turn')
        .execute();
      await welcome(roster, hostKey, guests);
    }
    await roster.settle();
    return roster.moment.id;
  });
}

export async function hostAgain(
  ctx: Context,
  hostKey: number,
  id: string,
  changes: Body<'POST /moments/:id/again'>,
) {
  const earlier = await requireMoment(ctx.db.read, hostKey, id, ctx.clock.now());
  if (earlier.hostKey !== hostKey) throw refusal('host_only');
  const endsAt = toInstant(Date.parse(changes.startsAt) + earlier.endsAt - earlier.startsAt);
  return createMoment(ctx, hostKey, { ...earlier, endsAt, ...changes }, earlier.key);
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
