import type { Point } from '#core/geo.ts';
import { useRead } from '@/data/read';
import { MapView } from '@/platform/map/MapView';
import type { MapProps } from '@/platform/map/types';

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
