export interface Point {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS;

/** Haversine distance, in metres. */
export function distance(a: Point, b: Point): number {
  const north = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const east = Math.sin(((b.lng - a.lng) * RADIANS) / 2);
  const half = north ** 2 + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * east ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(half)));
}

export const wrapLongitude = (lng: number) =>
  lng >= -180 && lng < 180 ? lng : ((((lng + 180) % 360) + 360) % 360) - 180;

/** The point some metres north and east of another. For a town's distances, not an ocean's. */
export const offset = (from: Point, northM: number, eastM: number): Point => ({
  lat: Math.max(-90, Math.min(90, from.lat + northM / METRES_PER_DEGREE)),
  lng: wrapLongitude(from.lng + eastM / (METRES_PER_DEGREE * Math.cos(from.lat * RADIANS))),
});

/** In degrees. `west` is greater than `east` when the box lies across the date line. */
export interface Box {
  south: number;
  north: number;
  west: number;
  east: number;
}

/** The smallest box that holds a circle. Round a pole, it spans every longitude. */
export function boxAround({ lat, lng }: Point, radiusM: number): Box {
  const radius = radiusM / METRES_PER_DEGREE;
  const [south, north] = [lat - radius, lat + radius];
  if (south <= -90 || north >= 90) return { south, north, west: -180, east: 180 };
  const reach = Math.asin(Math.sin(radius * RADIANS) / Math.cos(lat * RADIANS)) / RADIANS;
  return { south, north, west: wrapLongitude(lng - reach), east: wrapLongitude(lng + reach) };
}
