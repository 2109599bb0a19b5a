import { refusal } from '#core/contract/errors.ts';
import { ACTIVITY_NAMES } from '#core/moments/activities.ts';
import { INVOLVED, isInvolved } from '#core/moments/lifecycle.ts';
import type { Viewer } from '#server/access/viewer.ts';
import type { Context } from '#server/context.ts';
import type { Change } from '#server/events/change.ts';
import { callOff } from './hosting.ts';
import { Roster } from './roster.ts';
import { outdateMomentsOf } from './versions.ts';
import { descriptionFor, publicPoint, visibleMoment } from './visible.ts';

/** The Moments, not yet over, in which a member holds a spot or still may. */
const comingMoments = ({ sql, now }: Change, memberKey: number) =>
  sql
    .selectFrom('participations as mine')
    .innerJoin('moments', 'moments.key', 'mine.momentKey')
    .select('moments.key')
    .where('mine.memberKey', '=', memberKey)
    .where('mine.state', 'in', INVOLVED)
    .where('endsAt', '>', now)
    .where('cancelledAt', 'is', null)
    .orderBy('moments.key');

async function takeOut(roster: Roster, guestKey: number) {
  if (isInvolved(roster.of(guestKey)?.state))
    await roster.move(guestKey, 'left', { standing: null });
}

/** Takes each out of the other's Moments. Resolves to those that both have joined as guests. */
export async function separateInMoments(change: Change, blockerKey: number, blockedKey: number) {
  const pair = [blockerKey, blockedKey];
  await change.sql
    .deleteFrom('stayInTouch')
    .where('fromKey', 'in', pair)
    .where('toKey', 'in', pair)
    .execute();
  const common = await comingMoments(change, blockerKey)
    .innerJoin('participations as theirs', 'theirs.momentKey', 'moments.key')
    .where('theirs.memberKey', '=', blockedKey)
    .execute();

  const shared: number[] = [];
  for (const which of common) {
    const roster = await Roster.lock(change, which);
    const { hostKey } = roster.moment;
    if (hostKey === blockerKey) await takeOut(roster, blockedKey);
    else if (hostKey === blockedKey) await takeOut(roster, blockerKey);
    else if (pair.every((key) => roster.of(key)?.state === 'accepted')) shared.push(which.key);
    await roster.settle();
  }
  return shared;
}

/** For a suspension or a deletion: cancels what the member hosts, and frees their other spots. */
export async function withdrawFromMoments(change: Change, memberKey: number) {
  for (const which of await comingMoments(change, memberKey).execute()) {
    const roster = await Roster.lock(change, which);
    await (roster.moment.hostKey === memberKey ? callOff(roster) : takeOut(roster, memberKey));
    await roster.settle();
  }
}

/** Drops what the host wrote and pinned. The row stays, since its guests' chat and History need it. */
async function blank(roster: Roster) {
  const { moment, change } = roster;
  const host = await change.sql
    .selectFrom('members')
    .select('language')
    .where('key', '=', moment.hostKey)
    .executeTakeFirst();
  const title = ACTIVITY_NAMES[host?.language ?? 'en'][moment.activity];
  const words = { title, description: '', placeName: '' };
  await roster.update({ ...words, ...publicPoint(moment), audience: 'invite' });
  await roster.settle();
}

export async function removeMoment(change: Change, key: number) {
  const roster = await Roster.lock(change, { key });
  await callOff(roster);
  await blank(roster);
}

export async function eraseFromMoments(change: Change, memberKey: number) {
  await outdateMomentsOf(change, memberKey);
  await withdrawFromMoments(change, memberKey);
  const hosted = change.sql.selectFrom('moments').select('key').where('hostKey', '=', memberKey);
  for (const which of await hosted.execute()) await blank(await Roster.lock(change, which));
}

/** What the host wrote, as far as the viewer may read it. */
export const momentEvidence = (ctx: Context, viewer: Viewer, id: string) =>
  visibleMoment(ctx.db.read, viewer.key, id, ctx.clock.now())
    .select(['key', 'hostKey', 'title', 'placeName', descriptionFor(viewer.key)])
    .executeTakeFirstOrThrow(() => refusal('not_found'));
