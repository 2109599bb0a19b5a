import { distance, type Point } from '#core/geo.ts';

/** So many say where the middle is, and a whole country's would hold up other requests. */
const SAMPLE = 5000;

const median = (points: Point[], axis: keyof Point) =>
  Float64Array.from(points, (point) => point[axis]).sort()[points.length >> 1]!;

/** The point at the heart of the others. The middle of their box could be out at sea. */
export function heartOf(all: Point[]): Point | undefined {
  if (all.length === 0) return;
  const stride = Math.ceil(all.length / SAMPLE);
  const points = all.filter((_, at) => at % stride === 0);
  const middle = { lat: median(points, 'lat'), lng: median(points, 'lng') };
  const { lat, lng } = points.reduce((a, b) => (distance(b, middle) < distance(a, middle) ? b : a));
  return { lat, lng };
}
