import { fieldRefusal, refusal } from '#core/contract/errors.ts';
import { toInstant } from '#core/time.ts';
import type { Context } from '#server/context.ts';
import type { Body } from '#server/http/handler.ts';
import { invitable, invite, welcome } from './guests.ts';
import { createMoment } from './hosting.ts';
import { Roster } from './roster.ts';
import { requireMoment } from './visible.ts';

const inviteGuestsOf = (momentKey: number) => async (roster: Roster, hostKey: number) => {
  const guests = await invitable(roster.change.sql, hostKey)
    .innerJoin('participations', 'participations.memberKey', 'connections.otherKey')
    .where((eb) => eb.and({ momentKey, state: 'accepted' }))
    .orderBy('turn')
    .execute();
  await welcome(roster, hostKey, guests);
};

/** Copies a Moment to a new date, as its next edition. Resolves to the copy's id. */
export async function hostAgain(
  ctx: Context,
  hostKey: number,
  id: string,
  { personIds, ...changes }: Body<'POST /moments/:id/again'>,
) {
  const earlier = await requireMoment(ctx.db.read, hostKey, id, ctx.clock.now());
  if (earlier.hostKey !== hostKey) throw refusal('host_only');
  const endsAt = toInstant(Date.parse(changes.startsAt) + earlier.endsAt - earlier.startsAt);
  const draft = { ...earlier, endsAt, ...changes };
  // A moderator's removal has erased it.
  if (!draft.placeName) throw fieldRefusal('placeName', 'required');

  const inviteGuests = personIds ? invite(personIds) : inviteGuestsOf(earlier.key);
  return createMoment(ctx, hostKey, draft, async (roster) => {
    await inviteGuests(roster, hostKey);
    const last = await Roster.lock(roster.change, { key: earlier.key });
    await last.update({ nextKey: roster.moment.key });
  });
}
