import { useState } from 'react';
import { distance, type Point } from '#core/geo.ts';
import { NEARBY } from '#core/moments/nearby.ts';
import { snap } from '#core/presence/grid.ts';
import type { Camera } from '@/platform/map/types';

/** About a kilometre across on a phone: ten minutes' walk each way, top to bottom. */
const OPENING_ZOOM = 14;
/** The map asks the server again once it has moved this far. */
const REFETCH_M = 400;

/** The camera follows the member until they move the map themselves, and again to another city. */
export function useCamera(home: Point) {
  const [{ lookingAt, zoom }, setView] = useState<{ lookingAt?: Point; zoom: number }>({
    zoom: OPENING_ZOOM,
  });
  const [town, setTown] = useState(home);
  if (distance(town, home) > NEARBY.radiusM) {
    setTown(home);
    setView({ zoom });
  }
  const centre = lookingAt ?? home;
  const [around, setAround] = useState(() => snap(centre));
  if (distance(around, centre) > REFETCH_M) setAround(snap(centre));

  return {
    camera: { centre, zoom },
    /** The grid cell to ask the server about. */
    around,
    exploring: !!lookingAt || zoom !== OPENING_ZOOM,
    move: (to: Camera) =>
      setView({ zoom: to.zoom, lookingAt: to.centre === home ? undefined : to.centre }),
    recentre: () => setView({ zoom: OPENING_ZOOM }),
  };
}
