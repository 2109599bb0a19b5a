import type { Point } from '#core/geo.ts';
import { MAP_DOTS } from '#core/presence/dots.ts';
import { rowOf, snap } from '#core/presence/grid.ts';
import type { Ping } from '#core/presence/pings.ts';
import { reachable } from '#server/access/reachable.ts';
import type { Context } from '#server/context.ts';
import type { Sql } from '#server/db/database.ts';
import { prepared, type Slots } from '#server/db/prepared.ts';
import { fromCentre, isInRing, nearestDots, type Ring } from './dot-search.ts';
import type { PresenceTables } from './tables.ts';

const upsertDot = prepared((sql, $: Slots<PresenceTables['dots']>) => {
  const dot = { gridRow: $('gridRow'), lat: $('lat'), lng: $('lng'), seenAt: $('seenAt') };
  return sql
    .insertInto('dots')
    .values({ memberKey: $('memberKey'), ...dot })
    .onConflict((conflict) =>
      conflict.column('memberKey').doUpdateSet(dot).where('dots.seenAt', '<=', dot.seenAt),
    );
});

/** Only the snapped point is stored, so no query on dots can tell more. */
export async function moveDot(sql: Sql, memberKey: number, ping: Ping) {
  await upsertDot(sql, {
    memberKey,
    gridRow: rowOf(ping.lat),
    ...snap(ping),
    seenAt: ping.recordedAt,
  });
}

const selectDots = prepared((sql, $: Slots<Ring>) =>
  sql
    .selectFrom('dots')
    .crossJoin('members')
    .select(['members.id', 'dots.lat', 'dots.lng'])
    .whereRef('members.key', '=', 'dots.memberKey')
    .where(isInRing($))
    .where((eb) => eb('visibility', '=', 'open').or('openUntil', '>', $('now')))
    .where(reachable($('viewerKey'), 'members.key'))
    .orderBy(fromCentre($))
    .orderBy('members.id')
    .limit($('most')),
);

export const dotsAround = ({ db, clock }: Context, viewerKey: number, { lat, lng }: Point) =>
  nearestDots({ ...MAP_DOTS, viewerKey, now: clock.now(), lat, lng }, (ring) =>
    selectDots(db.read, ring),
  );
