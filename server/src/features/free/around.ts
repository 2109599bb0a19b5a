import { distance, type Point } from '#core/geo.ts';
import { FREE } from '#core/free/rules.ts';
import { DOT_LIFE_MS } from '#core/presence/dots.ts';
import { boxAround, rowsOf } from '#core/presence/grid.ts';
import { reachable } from '#server/access/reachable.ts';
import type { Sql } from '#server/db/database.ts';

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

/** The other free members near a dot, nearest first. Dots are snapped, so no exact position counts. */
export async function freeAround(sql: Sql, viewerKey: number, dot: Point, now: number) {
  const box = boxAround(dot, FREE.radiusM);
  const found = await sql
    .selectFrom('freeMembers')
    .innerJoin('dots', 'dots.memberKey', 'freeMembers.memberKey')
    .select(['dots.memberKey as key', 'activity', 'until', 'lat', 'lng'])
    .where('until', '>', now)
    .where('seenAt', '>=', now - DOT_LIFE_MS)
    .where('gridRow', 'in', rowsOf(box))
    .where((eb) => {
      const sides = [eb('lng', '>=', box.west), eb('lng', '<=', box.east)];
      return box.west <= box.east ? eb.and(sides) : eb.or(sides);
    })
    .where('dots.memberKey', '!=', viewerKey)
    .where(reachable(viewerKey, 'freeMembers.memberKey'))
    .execute();
  return found
    .map((member) => ({ ...member, metres: distance(dot, member) }))
    .filter(({ metres }) => metres <= FREE.radiusM)
    .sort((a, b) => a.metres - b.metres || a.key - b.key);
}
