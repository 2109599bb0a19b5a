import { refusal } from '#core/contract/errors.ts';
import { FREE, MEET_NOW } from '#core/free/rules.ts';
import { distance, wrapLongitude } from '#core/geo.ts';
import { SPOTS } from '#core/moments/capacity.ts';
import type { Venue } from '#core/moments/contract.ts';
import { CUSTOMS } from '#core/moments/customs.ts';
import { toInstant } from '#core/time.ts';
import { requirePerson } from '#server/access/people.ts';
import type { Viewer } from '#server/access/viewer.ts';
import type { Context } from '#server/context.ts';
import type { Sql } from '#server/db/database.ts';
import { spend } from '#server/db/rate-limits.ts';
import { transact, type Change } from '#server/events/change.ts';
import { introduceToMomentThread } from '#server/features/chat/threads.ts';
import { welcome } from '#server/features/moments/guests.ts';
import { openMoment } from '#server/features/moments/hosting.ts';
import { locate } from '#server/features/moments/plan.ts';
import { titleFor, venuesNear } from '#server/features/moments/suggestions.ts';
import { lockPair } from '#server/features/people/pairs.ts';
import { freeAmong } from './around.ts';
import { meetingsOf } from './meetings.ts';

/** The two must be free and near each other. They meet for what the invited one is free for. */
async function requireFreePair(sql: Sql, senderKey: number, guestKey: number, now: number) {
  const both = await freeAmong(sql, senderKey, [senderKey, guestKey], now);
  const [dot, guest] = both[0]?.key === senderKey ? both : both.reverse();
  if (!dot || !guest || distance(dot, guest) > FREE.radiusM) throw refusal('not_free');
  const halfway = {
    lat: (dot.lat + guest.lat) / 2,
    lng: wrapLongitude(dot.lng + wrapLongitude(guest.lng - dot.lng) / 2),
  };
  return { activity: guest.activity, halfway };
}

export async function placesBetween(ctx: Context, viewer: Viewer, personId: string) {
  const { key: guestKey } = await requirePerson(ctx, viewer, personId);
  const { activity, halfway } = await requireFreePair(
    ctx.db.read,
    viewer.key,
    guestKey,
    ctx.clock.now(),
  );
  const suited = await venuesNear(ctx, halfway, FREE.radiusM / 2, CUSTOMS[activity].at);
  const nearest = await venuesNear(ctx, halfway, FREE.radiusM);
  const others = nearest.filter((one) =>
    suited.every(({ placeName }) => placeName !== one.placeName),
  );
  return { items: [...suited, ...others], next: null, halfway, guestKey };
}

const declinedLately = ({ sql, now }: Change, hostKey: number, memberKey: number) =>
  sql
    .selectFrom('participations')
    .innerJoin('moments', 'moments.key', 'momentKey')
    .select('momentKey')
    .where((eb) => eb.and({ memberKey, hostKey, meetNow: 1, standing: 'welcome' }))
    .where('state', 'in', ['declined', 'left'])
    .where('updatedAt', '>', now - MEET_NOW.declineHoldsMs)
    .executeTakeFirst();

/** Resolves to the Moment's id. If one of the two has already asked the other, it is that Moment. */
export async function meetNow(ctx: Context, viewer: Viewer, personId: string, chosen?: Venue) {
  const { items, guestKey } = await placesBetween(ctx, viewer, personId);
  const venue = chosen ?? items[0];
  if (!venue) throw refusal('no_place_between');
  const place = await locate(ctx, venue);

  return transact(ctx, async (change) => {
    const { sql, now } = change;
    await lockPair(change, viewer.key, guestKey);
    const { activity } = await requireFreePair(sql, viewer.key, guestKey, now);
    const underWay = (await meetingsOf(sql, viewer.key, now)).get(guestKey);
    if (underWay) return underWay.momentId;

    await spend(change, 'meetNow', viewer.key);
    const startsAt = Math.round((now + MEET_NOW.startsInMs) / MEET_NOW.roundMs) * MEET_NOW.roundMs;
    const roster = await openMoment(change, viewer.key, {
      ...venue,
      ...place,
      activity,
      title: titleFor(viewer, activity),
      startsAt: toInstant(startsAt),
      endsAt: toInstant(startsAt + MEET_NOW.lengthMs),
      spots: SPOTS.min,
      acceptance: 'auto',
      audience: 'invite',
      meetNow: 1,
    });
    if (await declinedLately(change, viewer.key, guestKey)) {
      await roster.move(guestKey, 'declined', { standing: 'welcome' });
    } else await welcome(roster, viewer.key, [{ key: guestKey }]);
    // Answered or not, it lets the guest report its sender later.
    await introduceToMomentThread(change, roster.moment.key, guestKey);
    await roster.settle();
    return roster.moment.id;
  });
}
