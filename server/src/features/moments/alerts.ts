import { sql as raw } from 'kysely';
import { fieldRefusal } from '#core/contract/errors.ts';
import type { Activity } from '#core/moments/activities.ts';
import { admission } from '#core/moments/capacity.ts';
import type { Alerts } from '#core/moments/contract.ts';
import { PARTICIPATION_STATES } from '#core/moments/lifecycle.ts';
import { NEARBY } from '#core/moments/nearby.ts';
import { snap, squareOf, squaresAround } from '#core/presence/grid.ts';
import { DAY } from '#core/time.ts';
import { reachable } from '#server/access/reachable.ts';
import type { Sql } from '#server/db/database.ts';
import { directionOf, within } from './direction.ts';
import type { Roster } from './roster.ts';
import { publicPoint } from './visible.ts';

export async function loadAlerts(sql: Sql, memberKey: number): Promise<Alerts> {
  const { activities, lat, lng, listener } = await sql
    .selectFrom('members')
    .leftJoin('momentAlerts', 'momentAlerts.memberKey', 'members.key')
    .leftJoin('friendAlerts', 'friendAlerts.memberKey', 'members.key')
    .select(['activities', 'lat', 'lng', 'friendAlerts.memberKey as listener'])
    .where('members.key', '=', memberKey)
    .executeTakeFirstOrThrow();
  return {
    activities: JSON.parse(activities ?? '[]') as Activity[],
    point: lat === null || lng === null ? null : { lat, lng },
    friendsFree: listener !== null,
  };
}

export async function saveAlerts(sql: Sql, memberKey: number, asked: Partial<Alerts>) {
  const { activities, point, friendsFree } = { ...(await loadAlerts(sql, memberKey)), ...asked };
  if (activities.length > 0 && !point) throw fieldRefusal('point', 'required');

  const forget = (table: 'momentAlerts' | 'friendAlerts') =>
    sql.deleteFrom(table).where('memberKey', '=', memberKey).execute();
  if (point) {
    const snapped = snap(point);
    const where = { ...snapped, ...directionOf(snapped), square: squareOf(snapped) };
    const alert = { ...where, activities: JSON.stringify([...new Set(activities)]) };
    await sql
      .insertInto('momentAlerts')
      .values({ memberKey, ...alert, sent: 0, resetsAt: 0 })
      .onConflict((conflict) => conflict.column('memberKey').doUpdateSet(alert))
      .execute();
  } else await forget('momentAlerts');
  if (friendsFree) {
    await sql
      .insertInto('friendAlerts')
      .values({ memberKey })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  } else await forget('friendAlerts');
  return loadAlerts(sql, memberKey);
}

/** Tells those who asked, and have not had their few for the day, of a Moment they could join. */
export async function alertThoseNearby(roster: Roster) {
  const { moment, change } = roster;
  const outcome = admission(roster.door, null);
  if (moment.hostKey === null || (outcome !== 'accepted' && outcome !== 'requested')) return;

  const point = publicPoint(moment);
  const newDay = raw<boolean>`"resetsAt" <= ${change.now}`;
  const aware = roster.all(...PARTICIPATION_STATES).map(({ memberKey }) => memberKey);
  const readers = await change.sql
    .updateTable('momentAlerts')
    .set({
      sent: raw`case when ${newDay} then 1 else sent + 1 end`,
      resetsAt: raw`case when ${newDay} then ${change.now + DAY} else "resetsAt" end`,
    })
    .where('square', 'in', squaresAround(point, NEARBY.radiusM))
    .where((eb) => eb.or([newDay, eb('sent', '<', NEARBY.alertsPerDay)]))
    .where(within(NEARBY.radiusM, directionOf(point)))
    .where('activities', 'like', `%"${moment.activity}"%`)
    .where('memberKey', 'not in', aware)
    .where(reachable('momentAlerts.memberKey', moment.hostKey))
    .returning('memberKey')
    .execute();
  await roster.tell(
    readers.map(({ memberKey }) => memberKey),
    'moment_nearby',
  );
}
