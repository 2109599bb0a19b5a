import { useMemo } from 'react';
import type { Point } from '#core/geo.ts';
import { askedPoint } from '#core/presence/recording/zones.ts';
import { useMe } from '@/data/me';
import { useWatched } from '@/data/online';
import { useRead } from '@/data/read';
import { services } from '@/data/services';
import { useDevice } from './device';

const NO_DEMO = { get: () => null, subscribe: () => () => undefined };

/** The same object for as long as the point is the same. */
function useSteady(point: Point | null): Point | null {
  const { lat, lng } = point ?? {};
  return useMemo(() => (lat === undefined || lng === undefined ? null : { lat, lng }), [lat, lng]);
}

/**
 * Where the member is, or else the middle of their saved city or of the server's town. It is exact,
 * so it is for this device alone.
 */
export function usePosition(): { point: Point | null; source: 'device' | 'city' | null } {
  const { homeCity } = useMe();
  const simulated = useWatched<Point | null>(services.demo?.position ?? NO_DEMO);
  const measured = useDevice(({ fix }) => fix);
  const here = simulated ?? measured;
  const basemap = useRead('GET /basemap', undefined, { enabled: !here && !homeCity });
  const city = homeCity ?? basemap.data?.town ?? null;
  return { point: useSteady(here ?? city), source: here ? 'device' : city && 'city' };
}

/** What the server may know of the member's position, or of a point that they look at. */
export function useBrowsePoint(lookingAt?: Point): Point | null {
  const own = usePosition().point;
  const zones = useDevice(({ recording }) => recording?.zones);
  const point = lookingAt ?? own;
  return useSteady(point && askedPoint(zones ?? [], point));
}
