import { copyFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MAP_WORKER_PATH } from '#core/places/map-worker.ts';

export const addMapWorker = (outputDir: string) =>
  copyFile(
    new URL(import.meta.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs')),
    join(outputDir, MAP_WORKER_PATH),
  );
