import type { Point } from '#core/geo.ts';
import { NEARBY } from '#core/moments/nearby.ts';
import { i18n } from '@/i18n/i18n';
import type { Ring } from '@/platform/map/types';

const WALK_M_PER_MINUTE = 80;

/** "350 m", "1.2 km" or "390 km". */
export function distanceText(metres: number, stepM = 10): string {
  const rounded = Math.round(metres / stepM) * stepM;
  if (rounded < 1000) return `${rounded}\u00a0m`;
  const maximumFractionDigits = rounded < 10_000 ? 1 : 0;
  return `${(rounded / 1000).toLocaleString(i18n.language, { maximumFractionDigits })}\u00a0km`;
}

/** Only rings around the member can say how long they would walk. */
export const ringsAround = (centre: Point, namedBy: 'walk' | 'distance'): Ring[] => [
  ...[5, 10, 20].map((minutes) => ({
    centre,
    radiusM: minutes * WALK_M_PER_MINUTE,
    label:
      namedBy === 'walk'
        ? i18n.t('places.walk', { minutes })
        : distanceText(minutes * WALK_M_PER_MINUTE),
  })),
  { centre, radiusM: NEARBY.radiusM, label: distanceText(NEARBY.radiusM) },
];
