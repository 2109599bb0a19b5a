import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import type { Box } from '#core/geo.ts';
import type { Database } from '#server/db/database.ts';
import { requireFile } from '#server/given-file.ts';
import { OperatorError } from '#server/operator-error.ts';
import { removedRefs } from '../known-places.ts';
import { squareAround } from './around.ts';
import { readList } from './lists/list.ts';
import { cutTiles } from './osm/cut-tiles.ts';
import { readElements, readStatedBox } from './osm/elements.ts';
import { readExtract } from './osm/extract.ts';
import { report } from './report.ts';
import { boundsOf, inBox } from './shapes.ts';
import { addPlaces, replaceExtract } from './store.ts';

interface Options {
  /** A city's name, or `lat,lng`. */
  around?: string;
  radiusKm?: number;
  onProgress?: (text: string) => void;
}

const MOST_LIST_MB = 50;

const clipOf = async ({ around, radiusKm = 10 }: Options, covered?: Box) =>
  around ? squareAround(around, radiusKm, covered) : { box: undefined, description: '' };

async function importExtract(db: Database, file: string, size: number, options: Options) {
  const stated = await readStatedBox(file);
  const clip = await clipOf(options, stated);
  let shown = -1;
  const blocks = readElements(file, (bytes) => {
    const percent = Math.floor((bytes / size) * 10) * 10;
    if (percent > shown) options.onProgress?.(`Reading${clip.description}: ${percent}%`);
    shown = percent;
  });
  const { box, area, places, shapes } = await readExtract(blocks, {
    stated,
    clip: clip.box,
    unnamed: await removedRefs(db.read),
  });
  if (places.length === 0) {
    throw new OperatorError(
      `${file} has no named café, bar, restaurant, park, gym or museum${clip.description}.`,
    );
  }
  options.onProgress?.('Drawing the map');
  const tiles = cutTiles(shapes, box);
  options.onProgress?.('Saving');
  const changes = await replaceExtract(db, { area, places, tiles }, basename(file));
  return report(places, changes, clip.description, tiles.length);
}

async function importList(db: Database, file: string, size: number, options: Options) {
  if (size > MOST_LIST_MB * 1e6) {
    throw new OperatorError(
      `A list is at most ${MOST_LIST_MB} MB. Split ${file} and import each part.`,
    );
  }
  const listed = readList(await readFile(file));
  const { box, description } = await clipOf(
    options,
    boundsOf(listed.map(({ lng, lat }) => [lng, lat])),
  );
  const places = listed.filter(({ lng, lat }) => !box || inBox(box, lng, lat));
  if (places.length === 0) throw new OperatorError(`${file} has no places${description}.`);
  return report(places, await addPlaces(db, places, basename(file)), description);
}

/** Imports an .osm.pbf extract or a list. Nothing is stored until all of it is read. */
export async function importPlaces(db: Database, file: string, options: Options = {}) {
  const { size } = requireFile(file);
  return (/\.pbf$/i.test(file) ? importExtract : importList)(db, file, size, options);
}
