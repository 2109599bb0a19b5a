import { distance, type Point } from '#core/geo.ts';
import { PLACE_CATEGORIES } from '#core/places/categories.ts';
import type { KnownPlace } from '../known-places.ts';
import type { Changes } from './store.ts';

const median = (values: number[]) => values.sort((a, b) => a - b)[values.length >> 1]!;

/** The place at the heart of the others. The middle of their box could be out at sea. */
function centreOf(places: KnownPlace[]): Point {
  const middle = {
    lat: median(places.map(({ lat }) => lat)),
    lng: median(places.map(({ lng }) => lng)),
  };
  const { lat, lng } = places.reduce((a, b) => (distance(b, middle) < distance(a, middle) ? b : a));
  return { lat, lng };
}

export function report(places: KnownPlace[], changes: Changes, where: string, tiles = 0) {
  const counts = Object.fromEntries(
    PLACE_CATEGORIES.map((name) => [
      name,
      places.filter(({ category }) => category === name).length,
    ]),
  );
  const { added, updated, removed } = changes;
  const lines = [
    `Imported ${places.length} ${places.length === 1 ? 'place' : 'places'}${where}: ${added} new, ${updated} updated, ${removed} removed.`,
    ...Object.entries(counts)
      .filter(([, count]) => count > 0)
      .map(([name, count]) => `  ${name.padEnd(12)}${String(count).padStart(6)}`),
  ];
  if (tiles > 0) lines.push('The web map now shows these streets, © OpenStreetMap contributors.');
  return { ...changes, counts, tiles, centre: centreOf(places), summary: lines.join('\n') };
}
