import { importPlaces } from '#server/features/places/import/index.ts';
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
