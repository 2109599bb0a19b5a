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

/** On a marker, the arrow keys lead to the next marker. They move the map only from the map itself. */
export function leaveArrowsToMarkers(map: Libre) {
  const choose = ({ target }: Event) =>
    map.keyboard[target === map.getCanvas() ? 'enable' : 'disable']();
  map.getContainer().addEventListener('keydown', choose, { capture: true });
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
    const { x, y, width, height } = target.getBoundingClientRect();
    const inSight = target.contains(document.elementFromPoint(x + width / 2, y + height / 2));
    if (target.matches(':focus-visible') && !inSight) map.panTo(marker.point);
  }
  return createPortal(
    <div onFocus={revealToKeyboard}>
      <MarkerBody marker={marker} />
    </div>,
    pin.getElement(),
  );
}
