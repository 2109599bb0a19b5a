import { sql as raw, type SqlBool } from 'kysely';
import type { Point } from '#core/geo.ts';
import { NEARBY } from '#core/moments/nearby.ts';
import { TIMING } from '#core/moments/timing.ts';
import { squareOf } from '#core/presence/grid.ts';
import { DAY, HOUR } from '#core/time.ts';
import type { Context } from '#server/context.ts';
import { prepared, type Slots } from '#server/db/prepared.ts';
import { openCursor, PAGE_ROWS, toPage } from '#server/http/paging.ts';
import { browseMoments } from './browsed.ts';
import { directionOf, within } from './direction.ts';
import { hasPart, type Viewing } from './queries.ts';
import type { Direction } from './tables.ts';
import { momentVisibleTo } from './visible.ts';

/** No zone's clocks are further than this from UTC. */
const ZONES_MS = 14 * HOUR;

interface Search extends Viewing, Direction {
  square: number;
  activity: string | null;
  language: string | null;
  day: number | null;
  /** The page starts after this start and key, and nothing in it starts after `latest`. */
  startsAt: number;
  key: number;
  latest: number;
}

const searchFor = (most: number) =>
  prepared((sql, $: Slots<Search>) =>
    sql
      .selectFrom('listings')
      .crossJoin('moments')
      .select(['moments.key', 'version', 'listings.startsAt', hasPart($('viewerKey'))])
      .whereRef('moments.key', '=', 'listings.momentKey')
      .where('square', '=', $('square'))
      .where(raw<SqlBool>`(listings."startsAt", "momentKey") > (${$('startsAt')}, ${$('key')})`)
      .where('listings.startsAt', '<=', $('latest'))
      .where('until', '>', $('now'))
      .where(within(NEARBY.radiusM, { x: $('x'), y: $('y'), z: $('z') }))
      .where(raw<SqlBool>`coalesce(listings.activity = ${$('activity')}, true)`)
      .where(raw<SqlBool>`coalesce(listings.day = ${$('day')}, true)`)
      .where(raw<SqlBool>`coalesce(coalesce(listings.language, '') = ${$('language')}, true)`)
      .where(momentVisibleTo($('viewerKey'), $('now')))
      .orderBy('listings.startsAt')
      .orderBy('listings.momentKey')
      .limit(raw.lit(most)),
  );

const [selectPage, selectPins] = [searchFor(PAGE_ROWS), searchFor(NEARBY.mostPins)];

interface Filters extends Point {
  activity?: string;
  language?: string;
  day?: string;
  cursor?: string;
}

function toSearch(ctx: Context, viewerKey: number, filters: Filters): Search {
  const now = ctx.clock.now();
  const midnight = filters.day === undefined ? null : Date.parse(filters.day);
  return {
    viewerKey,
    now,
    square: squareOf(filters),
    ...directionOf(filters),
    activity: filters.activity ?? null,
    language: filters.language ?? null,
    day: midnight === null ? null : midnight / DAY,
    startsAt: midnight === null ? now - TIMING.length.maxMs : midnight - ZONES_MS,
    key: 0,
    latest: midnight === null ? Number.MAX_SAFE_INTEGER : midnight + DAY + ZONES_MS,
    ...openCursor(ctx, filters.cursor, 'startsAt', 'key'),
  };
}

export async function listNearby(ctx: Context, viewerKey: number, filters: Filters) {
  const found = await selectPage(ctx.db.read, toSearch(ctx, viewerKey, filters));
  const { rows, next } = toPage(ctx, found, ({ startsAt, key }) => [startsAt, key]);
  return { items: await browseMoments(ctx, viewerKey, rows), next };
}

/** The map's pins. */
export async function nearbyMoments(ctx: Context, viewer: { key: number }, { lat, lng }: Point) {
  const rows = await selectPins(ctx.db.read, toSearch(ctx, viewer.key, { lat, lng }));
  return browseMoments(ctx, viewer.key, rows);
}
