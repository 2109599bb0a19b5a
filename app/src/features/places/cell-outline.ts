import type { Point } from '#core/geo.ts';
import { cellBox } from '#core/presence/grid.ts';

export function cellOutline(cell: number): Point[] {
  const { south, north, west, east } = cellBox(cell);
  return [
    { lat: south, lng: west },
    { lat: north, lng: west },
    { lat: north, lng: east },
    { lat: south, lng: east },
  ];
}
