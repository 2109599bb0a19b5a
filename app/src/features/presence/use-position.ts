import { useMemo } from 'react';
import type { Point } from '#core/geo.ts';
import { snap } from '#core/presence/grid.ts';
import { useMe } from '@/data/me';
import { useWatched } from '@/data/online';
import { services } from '@/data/services';
import { useDevice } from './device';

const NO_DEMO = { get: () => null, subscribe: () => () => undefined };

/** The same object for as long as the point is the same. */
function useSteady(point: Point | null): Point | null {
  const { lat, lng } = point ?? {};
  return useMemo(() => (lat === undefined || lng === undefined ? null : { lat, lng }), [lat, lng]);
}

/** Where the member is, or else their saved city. It is exact, so it is for this device alone. */
export function usePosition(): { point: Point | null; source: 'device' | 'city' | null } {
  const { homeCity } = useMe();
  const simulated = useWatched<Point | null>(services.demo?.position ?? NO_DEMO);
  const measured = useDevice(({ fix }) => fix);
  const here = simulated ?? measured;
  return { point: useSteady(here ?? homeCity), source: here ? 'device' : homeCity && 'city' };
}

/** The point to ask the server about: the centre of the member's grid cell. */
export function useBrowsePoint(): Point | null {
  const { point } = usePosition();
  return useSteady(point && snap(point));
}
