import { sql as raw } from 'kysely';
import { distance, METRES_PER_DEGREE, RADIANS, type Point } from '#core/geo.ts';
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
  /** The squares of the ring's radii, in degrees of latitude. */
  inner: number;
  outer: number;
}

const selectDots = prepared((sql, $: Slots<Search>) => {
  const [north, east] = [raw`(dots.lat - ${$('lat')})`, raw`(dots.lng - ${$('lng')})`];
  const square = raw<number>`${north} * ${north} + ${east} * ${east} * ${$('eastWeight')}`;
  return sql
    .selectFrom('dots')
    .crossJoin('members')
    .select(['members.id', 'dots.lat', 'dots.lng'])
    .whereRef('members.key', '=', 'dots.memberKey')
    .where($.includes('rows', 'dots.gridRow'))
    .where((eb) => eb.between('dots.lng', $('west'), $('east')))
    .where(square, '>=', $('inner'))
    .where(square, '<', $('outer'))
    .where('dots.seenAt', '>=', $('seenSince'))
    .where('dots.memberKey', '!=', $('viewerKey'))
    .where((eb) => eb('visibility', '=', 'open').or('openUntil', '>', $('now')))
    .where(reachable($('viewerKey'), 'dots.memberKey'))
    .orderBy(square)
    .orderBy('members.id')
    .limit(raw.lit(MAP_DOTS.most));
});

/** A box across the date line is searched in two halves, each with the centre brought to its side. */
const halvesOf = ({ west, east }: Box, lng: number) =>
  west <= east
    ? [{ west, east, lng }]
    : [
        { west, east: 180, lng: lng < 0 ? lng + 360 : lng },
        { west: -180, east, lng: lng < 0 ? lng : lng - 360 },
      ];

const FIRST_RING_M = 600;

/** The radius that would fill the answer at the density seen so far. */
const widened = (radiusM: number, found: number) =>
  radiusM * Math.max(1.4, Math.min(3, 1.1 * Math.sqrt(MAP_DOTS.most / found)));

const squareDegrees = (metres: number) => (metres / METRES_PER_DEGREE) ** 2;

/** Searches ring by ring until the answer is full, so that a city's costs no more than a town's. */
export async function dotsAround(ctx: Context, viewerKey: number, centre: Point) {
  const { most, radiusM } = MAP_DOTS;
  const now = ctx.clock.now();
  const eastWeight = Math.cos(centre.lat * RADIANS) ** 2;
  const search = { viewerKey, now, seenSince: now - DOT_LIFE_MS, lat: centre.lat, eastWeight };
  const dots = [];
  for (let innerM = 0, outerM = FIRST_RING_M; innerM < radiusM && dots.length < most;) {
    const box = boxAround(centre, Math.min(outerM, radiusM));
    // The last ring has no outer edge, since the exact distance is what decides there.
    const outer = outerM < radiusM ? squareDegrees(outerM) : Number.MAX_VALUE;
    const ring = { ...search, rows: rowsOf(box), inner: squareDegrees(innerM), outer };
    for (const half of halvesOf(box, centre.lng))
      dots.push(...(await selectDots(ctx.db.read, { ...ring, ...half })));
    [innerM, outerM] = [outerM, widened(outerM, dots.length)];
  }
  return dots
    .map((dot) => ({ dot, metres: distance(centre, dot) }))
    .filter(({ metres }) => metres <= radiusM)
    .sort((a, b) => a.metres - b.metres)
    .slice(0, most)
    .map(({ dot }) => dot);
}
