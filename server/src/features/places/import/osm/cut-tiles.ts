import { gzipSync } from 'node:zlib';
import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { RADIANS } from '#core/geo.ts';
import type { Box } from '#core/presence/grid.ts';
import { OperatorError } from '#server/operator-error.ts';
import { TILE_ZOOMS } from '../../tiles.ts';
import type { Tile } from '../store.ts';
import type { Shape } from './drawing.ts';

/** About 350 km square in Europe. */
const MOST_TILES = 40_000;
/** The square web map ends here. */
const LAST_LATITUDE = 85.05;

export function tileAt(z: number, lng: number, lat: number) {
  const mercator = Math.asinh(
    Math.tan(Math.max(-LAST_LATITUDE, Math.min(LAST_LATITUDE, lat)) * RADIANS),
  );
  return {
    x: Math.floor((lng / 360 + 0.5) * 2 ** z),
    y: Math.floor((0.5 - mercator / (2 * Math.PI)) * 2 ** z),
  };
}

function* tilesOver(box: Box, z: number) {
  const first = tileAt(z, box.west, box.north);
  const last = tileAt(z, box.east, box.south);
  if ((last.x - first.x + 1) * (last.y - first.y + 1) > MOST_TILES) {
    throw new OperatorError('This file covers too wide an area. Pick a town with --around CITY.');
  }
  for (let x = first.x; x <= last.x; x++) for (let y = first.y; y <= last.y; y++) yield { x, y };
}

export function cutTiles(shapes: Shape[], box: Box): Tile[] {
  if (shapes.length === 0) return [];
  const index = new GeoJSONVT(
    { type: 'FeatureCollection', features: shapes },
    { maxZoom: TILE_ZOOMS.max },
  );
  const tiles: Tile[] = [];
  for (let z = TILE_ZOOMS.max; z >= TILE_ZOOMS.min; z--) {
    for (const { x, y } of tilesOver(box, z)) {
      const layers: Parameters<typeof fromGeojsonVt>[0] = {};
      for (const feature of index.getTile(z, x, y)?.features ?? []) {
        const { layer, minZoom, ...tags } = feature.tags as Shape['properties'];
        if (minZoom <= z) (layers[layer] ??= { features: [] }).features.push({ ...feature, tags });
      }
      if (Object.keys(layers).length === 0) continue;
      tiles.push({ z, x, y, data: gzipSync(fromGeojsonVt(layers, { version: 2, extent: 4096 })) });
    }
  }
  return tiles;
}
