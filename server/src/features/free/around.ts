import type { Point } from '#core/geo.ts';
import { FREE } from '#core/free/rules.ts';
import { DOT_LIFE_MS } from '#core/presence/dots.ts';
import { reachable } from '#server/access/reachable.ts';
import type { Sql } from '#server/db/database.ts';
import { prepared, type Slots } from '#server/db/prepared.ts';
import {
  fromCentre,
  isInRing,
  nearestDots,
  type Ring,
} from '#server/features/presence/dot-search.ts';

/** A member's own Free now, with their dot's snapped point if they show one. */
export async function ownFree(sql: Sql, memberKey: number, now: number) {
  const free = await sql
    .selectFrom('freeMembers')
    .leftJoin('dots', (join) =>
      join
        .onRef('dots.memberKey', '=', 'freeMembers.memberKey')
        .on('seenAt', '>=', now - DOT_LIFE_MS),
    )
    .select(['activity', 'until', 'openBefore', 'friendsToldAt', 'lat', 'lng'])
    .where('freeMembers.memberKey', '=', memberKey)
    .where('until', '>', now)
    .executeTakeFirst();
  if (!free) return undefined;
  const { lat, lng, ...rest } = free;
  return { ...rest, dot: lat === null || lng === null ? null : { lat, lng } };
}

const freeDots = (sql: Sql) =>
  sql
    .selectFrom('dots')
    .crossJoin('freeMembers')
    .select(['dots.memberKey as key', 'activity', 'until', 'lat', 'lng'])
    .whereRef('freeMembers.memberKey', '=', 'dots.memberKey');

/** Those of these members who are free, show a dot, and exist for the viewer. */
export const freeAmong = (sql: Sql, viewerKey: number, keys: number[], now: number) =>
  freeDots(sql)
    .where('dots.memberKey', 'in', keys)
    .where('until', '>', now)
    .where('seenAt', '>=', now - DOT_LIFE_MS)
    .where(reachable(viewerKey, 'freeMembers.memberKey'))
    .execute();

const selectFree = prepared((sql, $: Slots<Ring>) =>
  freeDots(sql)
    .where('until', '>', $('now'))
    .where(isInRing($))
    .where(reachable($('viewerKey'), 'freeMembers.memberKey'))
    .orderBy(fromCentre($))
    .orderBy('dots.memberKey')
    .limit($('most')),
);

/** The nearest other free members, nearest first. Dots are snapped, so no exact position counts. */
export const freeAround = (sql: Sql, viewerKey: number, dot: Point, now: number) =>
  nearestDots({ ...dot, viewerKey, now, most: FREE.mostListed, radiusM: FREE.radiusM }, (ring) =>
    selectFree(sql, ring),
  );
