import { Map as Libre, setWorkerUrl } from 'maplibre-gl';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { MAP_WORKER_PATH } from '#core/places/map-worker.ts';
import { useTheme } from '@/ui/theme';
import { Credit } from './Credit';
import './libre.css';
import { mapStyle } from './libre-style';
import { ignoreClickAfterDrag, leaveArrowsToMarkers, LibreMarker } from './LibreMarker';
import { looksTheSame } from './projection';
import { drawSpot } from './spots';
import { ZOOMS, type Camera, type MapProps } from './types';
import { useFence } from './use-fence';

setWorkerUrl(MAP_WORKER_PATH);

function cameraOf(map: Libre): Camera {
  const { lat, lng } = map.getCenter().wrap();
  return { centre: { lat, lng }, zoom: map.getZoom() };
}

function sayWhenBusy(map: Libre) {
  const say = (busy: boolean) => () => map.getCanvas().setAttribute('aria-busy', String(busy));
  say(true)();
  map.on('dataloading', say(true));
  map.on('idle', say(false));
  // Only a frame can end in `idle`, and a tile that fails asks for none.
  map.on('error', () => map.triggerRepaint());
}

export function LibreMap({
  label,
  camera,
  onMove,
  onPress,
  basemap,
  markers,
  rings,
  areas,
  places,
}: MapProps) {
  const { colors } = useTheme();
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Libre>();
  const [unreachable, setUnreachable] = useState(false);
  const streets = unreachable || basemap?.kind === 'none' ? undefined : basemap;
  const fence = useFence(map);
  const style = useMemo(
    () => mapStyle(colors, { basemap: streets, markers, rings, areas, places, fence }),
    [colors, streets, markers, rings, areas, places, fence],
  );

  const settle = useEffectEvent((moved: Camera) => looksTheSame(camera, moved) || onMove?.(moved));
  const press = useEffectEvent((lat: number, lng: number) => onPress?.({ lat, lng }));
  const create = useEffectEvent(
    () =>
      new Libre({
        container: container.current!,
        style,
        center: camera.centre,
        zoom: camera.zoom,
        minZoom: ZOOMS.min,
        maxZoom: ZOOMS.max,
        maxPitch: 0,
        dragRotate: false,
        interactive: !!onMove,
        attributionControl: false,
        // MapLibre heeds this setting when it moves, but not when names fade.
        fadeDuration: matchMedia('(prefers-reduced-motion)').matches ? 0 : 200,
      }),
  );

  useEffect(() => {
    const created = create();
    created.touchZoomRotate.disableRotation();
    created.keyboard.disableRotation();
    created.setMissingStyleImageResolver((name) => drawSpot(created, name));
    ignoreClickAfterDrag(created);
    leaveArrowsToMarkers(created);
    sayWhenBusy(created);
    created.on('style.load', () => setMap(created));
    created.on('moveend', () => settle(cameraOf(created)));
    created.on('click', ({ lngLat }) => press(lngLat.lat, lngLat.wrap().lng));
    // One missing tile is no news. A source with no TileJSON will never draw a street.
    created.on('error', (event) => {
      if (!('sourceId' in event)) reportError(event.error);
      else if (!('tile' in event)) setUnreachable(true);
    });
    const retry = () => setUnreachable(false);
    addEventListener('online', retry);
    return () => {
      removeEventListener('online', retry);
      created.remove();
    };
  }, []);

  useEffect(() => void map?.setStyle(style), [map, style]);
  useEffect(() => map?.getCanvas().setAttribute('aria-label', label), [map, label]);
  const {
    zoom,
    centre: { lat, lng },
  } = camera;
  useEffect(() => {
    const center = { lat, lng };
    if (map && !looksTheSame(cameraOf(map), { centre: center, zoom }))
      map.easeTo({ center, zoom, duration: 300, easeId: 'camera' });
  }, [map, lat, lng, zoom]);

  return (
    <>
      <div ref={container} />
      {map && markers?.map((marker) => <LibreMarker key={marker.id} map={map} marker={marker} />)}
      {streets && <Credit hosted={streets.kind === 'hosted'} />}
    </>
  );
}
