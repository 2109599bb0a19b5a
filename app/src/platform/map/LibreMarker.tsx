import { Marker, type Map as Libre } from 'maplibre-gl';
import { useEffect, useState, type FocusEvent } from 'react';
import { createPortal } from 'react-dom';
import { MarkerBody } from './MarkerBody';
import type { MapMarker } from './types';

/** A marker follows the mouse that drags the map by it, so the drag would end as a click on it. */
export function ignoreClickAfterDrag(map: Libre) {
  const container = map.getContainer();
  let dragged = false;
  map.on('dragstart', () => (dragged = true));
  container.addEventListener('pointerdown', () => (dragged = false));
  container.addEventListener('dragstart', (event) => event.preventDefault());
  function swallow(click: MouseEvent) {
    if (!dragged || click.detail === 0) return;
    click.preventDefault();
    click.stopPropagation();
  }
  container.addEventListener('click', swallow, { capture: true });
}

export function LibreMarker({ map, marker }: { map: Libre; marker: MapMarker }) {
  const [pin] = useState(() => {
    const element = document.createElement('div');
    return new Marker({ element, anchor: marker.standing ? 'bottom' : 'center' }).setLngLat(
      marker.point,
    );
  });
  useEffect(() => {
    pin.addTo(map);
    return () => void pin.remove();
  }, [map, pin]);
  useEffect(() => void pin.setLngLat(marker.point), [pin, marker.point]);

  function revealToKeyboard({ target }: FocusEvent) {
    if (target.matches(':focus-visible') && !map.getBounds().contains(marker.point))
      map.panTo(marker.point);
  }
  return createPortal(
    <div onFocus={revealToKeyboard}>
      <MarkerBody marker={marker} />
    </div>,
    pin.getElement(),
  );
}
