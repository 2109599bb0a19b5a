import type { RouteOutput } from '#core/contract/types.ts';
import { distance, type Point } from '#core/geo.ts';
import { CELL_M } from '#core/presence/grid.ts';
import { distanceText } from '@/features/places/distances';
import { i18n } from '@/i18n/i18n';

export type Nearby = RouteOutput<'GET /map'>;

export const NOTHING: Nearby = { people: [], moments: [] };

export const isQuiet = ({ people, moments }: Nearby) => people.length + moments.length === 0;

/** What distances are told from: the member or, with no position, the middle of their city. */
export interface Origin {
  point: Point;
  located: boolean;
}

/** How far a dot is, no more exactly than its cell tells. */
export function dotDistanceText({ point, located }: Origin, dot: Point): string {
  const metres = distance(point, dot);
  const far = { distance: distanceText(metres, CELL_M) };
  if (located) return metres < CELL_M ? i18n.t('map.list.close') : i18n.t('map.list.about', far);
  return metres < CELL_M ? i18n.t('map.list.inCentre') : i18n.t('map.list.fromCentre', far);
}
