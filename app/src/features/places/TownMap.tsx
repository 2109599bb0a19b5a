import type { Point } from '#core/geo.ts';
import { useRead } from '@/data/read';
import { MapView } from '@/platform/map/MapView';
import type { MapProps } from '@/platform/map/types';

/** Where a map opens for a member with neither a position nor a saved city. */
export const PARIS: Point = { lat: 48.8566, lng: 2.3522 };

interface Props extends Omit<MapProps, 'basemap' | 'places'> {
  /** Names the places around this point. The server sees it, so it is never an exact position. */
  namesAround: Point | null;
}

/** The map, with the server's streets and place names. */
export function TownMap({ namesAround, ...map }: Props) {
  const { data: basemap } = useRead('GET /basemap');
  // The server's own tiles name its places already.
  const query = basemap?.kind === 'own' ? null : namesAround;
  const places = useRead('GET /places', query && { query }, { keepPrevious: !!query });
  return <MapView {...map} basemap={basemap} places={places.data?.items} />;
}
