import { importPlaces } from '#server/features/places/import/index.ts';
import { listPlaces, removePlaces, restorePlaces } from '#server/features/places/removal.ts';
import type { Settings } from '#server/settings.ts';
import { withDatabase } from './database.ts';
import { loadTownSettings } from './env-file.ts';
import { withProgress } from './progress.ts';

interface Clip {
  around?: string;
  radius?: number;
}

/** Gives the middle of what it imported. */
export async function importInto(settings: Settings, file: string, { around, radius }: Clip) {
  const { summary, centre } = await withDatabase(settings, (db) =>
    withProgress((onProgress) => importPlaces(db, file, { around, radiusKm: radius, onProgress })),
  );
  console.log(summary);
  return centre;
}

export const importFile = (file: string, clip: Clip) => importInto(loadTownSettings(), file, clip);

const named = (places: { name: string }[]) =>
  places.length === 1 ? places[0]!.name : `${places.length} places`;

export async function list(words: string[]) {
  const name = words.join(' ');
  const places = await withDatabase(loadTownSettings(), (db) => listPlaces(db, name));
  if (places.length === 0) console.error(`No place is called "${name}".`);
  else if (name) {
    for (const { ref, name, category, address, lat, lng, sources, removed } of places) {
      const facts = [category, address, `${lat},${lng}`, `from ${sources.join(' and ')}`].filter(
        Boolean,
      );
      console.log(`${ref}  ${name}${removed ? ' (removed)' : ''}\n  ${facts.join(', ')}`);
    }
  } else {
    for (const source of new Set(places.flatMap(({ sources }) => sources))) {
      const count = places.filter(
        (place) => !place.removed && place.sources.includes(source),
      ).length;
      console.log(`${source.padEnd(30)}${String(count).padStart(7)}`);
    }
  }
}

export async function remove(id: string) {
  const places = await withDatabase(loadTownSettings(), (db) => removePlaces(db, id));
  console.log(`Removed ${named(places)}.`);
}

export async function restore(id: string) {
  const places = await withDatabase(loadTownSettings(), (db) => restorePlaces(db, id));
  console.log(`Restored ${named(places)}.`);
}
