import { fieldRefusal, refusal } from '#core/contract/errors.ts';
import { isStayInTouchOpen } from '#core/moments/lifecycle.ts';
import { reachable } from '#server/access/reachable.ts';
import type { Context } from '#server/context.ts';
import { transact } from '#server/events/change.ts';
import { notify } from '#server/features/notifications/notify.ts';
import { connect } from '#server/features/people/connections.ts';
import { Roster } from './roster.ts';
import { requireMoment } from './visible.ts';

export async function loadWishes({ db, clock }: Context, viewerKey: number, momentId: string) {
  const { key } = await requireMoment(db.read, viewerKey, momentId, clock.now());
  const wishes = await db.read
    .selectFrom('stayInTouch')
    .innerJoin('members', 'members.key', 'toKey')
    .select('members.id')
    .where((eb) => eb.and({ momentKey: key, fromKey: viewerKey }))
    .where(reachable(viewerKey, 'members.key'))
    .orderBy('members.id')
    .execute();
  return { personIds: wishes.map(({ id }) => id) };
}

/** A mutual wish is used up, so that ticking again cannot bring back a Connection that was removed. */
async function wish({ change, moment }: Roster, fromKey: number, toKey: number) {
  const { numDeletedRows: mutual } = await change.sql
    .deleteFrom('stayInTouch')
    .where((eb) => eb.and({ momentKey: moment.key, fromKey: toKey, toKey: fromKey }))
    .executeTakeFirst();
  if (!mutual) {
    await change.sql
      .insertInto('stayInTouch')
      .values({ momentKey: moment.key, fromKey, toKey })
      .execute();
  } else if (await connect(change, fromKey, toKey, 'moment')) {
    await notify(change, { to: [fromKey], kind: 'connection', actorKey: toKey });
    await notify(change, { to: [toKey], kind: 'connection', actorKey: fromKey });
  }
}

/** Replaces the member's wishes. Nobody else gets so much as a hint, unless a wish is mutual. */
export const saveWishes = (ctx: Context, fromKey: number, momentId: string, personIds: string[]) =>
  transact(ctx, async (change) => {
    const { sql, now } = change;
    const { key } = await requireMoment(sql, fromKey, momentId, now);
    const roster = await Roster.lock(change, { key });
    const mine = roster.of(fromKey);
    if (mine?.state !== 'accepted') throw refusal('participants_only');
    if (!isStayInTouchOpen(roster.moment, now)) throw refusal('stay_in_touch_closed');

    const met = await sql
      .selectFrom('members')
      .select(['key', 'id'])
      .where(
        'key',
        'in',
        roster.all('accepted').map(({ memberKey }) => memberKey),
      )
      .where(reachable(fromKey, 'members.key'))
      .orderBy('key')
      .execute();
    const ticked = met.filter(({ id }) => personIds.includes(id));
    if (ticked.length < new Set(personIds).size) throw fieldRefusal('personIds', 'not_a_guest');

    await sql
      .deleteFrom('stayInTouch')
      .where((eb) => eb.and({ momentKey: key, fromKey }))
      .execute();
    for (const other of ticked) {
      if (other.key !== fromKey) await wish(roster, fromKey, other.key);
    }
    await roster.write({ ...mine, wishedAt: now });
    await roster.settle();
  });
