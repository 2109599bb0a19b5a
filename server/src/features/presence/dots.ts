import { sql as raw } from 'kysely';
import { distance, RADIANS, type Point } from '#core/geo.ts';
import { DOT_LIFE_MS, MAP_DOTS } from '#core/presence/dots.ts';
import { boxAround, rowOf, rowsOf, snap, type Box } from '#core/presence/grid.ts';
import type { Ping } from '#core/presence/pings.ts';
import { reachable } from '#server/access/reachable.ts';
import type { Context } from '#server/context.ts';
import type { Sql } from '#server/db/database.ts';
import { prepared, type Slots } from '#server/db/prepared.ts';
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

interface Search extends Point {
  viewerKey: number;
  now: number;
  seenSince: number;
  rows: number[];
  west: number;
  east: number;
  /** The square of a degree of longitude, in degrees of latitude. */
  eastWeight: number;
}

const selectDots = prepared((sql, $: Slots<Search>) =>
  sql
    .selectFrom('dots')
    .crossJoin('members')
    .select(['members.id', 'dots.lat', 'dots.lng'])
    .whereRef('members.key', '=', 'dots.memberKey')
    .where($.includes('rows', 'dots.gridRow'))
    .where((eb) => eb.between('dots.lng', $('west'), $('east')))
    .where('dots.seenAt', '>=', $('seenSince'))
    .where('dots.memberKey', '!=', $('viewerKey'))
    .where((eb) => eb('visibility', '=', 'open').or('openUntil', '>', $('now')))
    .where(reachable($('viewerKey'), 'dots.memberKey'))
    .orderBy(
      raw`power(dots.lat - ${$('lat')}, 2) + power(dots.lng - ${$('lng')}, 2) * ${$('eastWeight')}`,
    )
    .orderBy('members.id')
    .limit(raw.lit(MAP_DOTS.most)),
);

/** A box across the date line is searched in two halves, each with the centre brought to its side. */
const halvesOf = ({ west, east }: Box, lng: number) =>
  west <= east
    ? [{ west, east, lng }]
    : [
        { west, east: 180, lng: lng < 0 ? lng + 360 : lng },
        { west: -180, east, lng: lng < 0 ? lng : lng - 360 },
      ];

/** In a city the nearest dots fill the answer, so the search widens only while it is short. */
const SEARCH_RADII_M = [400, 800, 1600, MAP_DOTS.radiusM];

export async function dotsAround(ctx: Context, viewerKey: number, centre: Point) {
  const now = ctx.clock.now();
  const eastWeight = Math.cos(centre.lat * RADIANS) ** 2;
  const search = { viewerKey, now, seenSince: now - DOT_LIFE_MS, lat: centre.lat, eastWeight };
  let dots: (Point & { id: string; metres: number })[] = [];
  for (const radiusM of SEARCH_RADII_M) {
    const box = boxAround(centre, radiusM);
    const found = await Promise.all(
      halvesOf(box, centre.lng).map((half) =>
        selectDots(ctx.db.read, { ...search, ...half, rows: rowsOf(box) }),
      ),
    );
    dots = found
      .flat()
      .map(({ id, lat, lng }) => ({ id, lat, lng, metres: distance(centre, { lat, lng }) }))
      .filter(({ metres }) => metres <= radiusM);
    if (dots.length >= MAP_DOTS.most) break;
  }
  return dots.sort((a, b) => a.metres - b.metres).slice(0, MAP_DOTS.most);
}
