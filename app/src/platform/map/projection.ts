import { EARTH_RADIUS_M, RADIANS, wrapLongitude, type Point } from '#core/geo.ts';
import type { Camera } from './types';

/** Points right of and below the middle of the map. */
export interface Spot {
  x: number;
  y: number;
}

const pointsPerRadian = (zoom: number) => (512 * 2 ** zoom) / (2 * Math.PI);
const mercator = (lat: number) => Math.asinh(Math.tan(lat * RADIANS));

export const toSpot = ({ centre, zoom }: Camera, { lat, lng }: Point): Spot => ({
  x: wrapLongitude(lng - centre.lng) * RADIANS * pointsPerRadian(zoom),
  y: (mercator(centre.lat) - mercator(lat)) * pointsPerRadian(zoom),
});

export const toPoint = ({ centre, zoom }: Camera, { x, y }: Spot): Point => ({
  lat: Math.atan(Math.sinh(mercator(centre.lat) - y / pointsPerRadian(zoom))) / RADIANS,
  lng: wrapLongitude(centre.lng + x / pointsPerRadian(zoom) / RADIANS),
});

export const pointsPerMetre = ({ centre, zoom }: Camera) =>
  pointsPerRadian(zoom) / (EARTH_RADIUS_M * Math.cos(centre.lat * RADIANS));

export function looksTheSame(a: Camera, b: Camera) {
  const { x, y } = toSpot(a, b.centre);
  return Math.hypot(x, y) < 1 && Math.abs(a.zoom - b.zoom) < 0.01;
}
