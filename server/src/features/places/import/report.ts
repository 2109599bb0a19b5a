import { PLACE_CATEGORIES } from '#core/places/categories.ts';
import { heartOf } from '../heart.ts';
import type { KnownPlace } from '../known-places.ts';
import type { Changes } from './store.ts';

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
  return { ...changes, counts, tiles, centre: heartOf(places), summary: lines.join('\n') };
}
