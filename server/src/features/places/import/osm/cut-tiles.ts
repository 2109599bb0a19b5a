import { gzipSync } from 'node:zlib';
import { geoJSONToTile } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { RADIANS, type Box } from '#core/geo.ts';
import { OperatorError } from '#server/operator-error.ts';
import { TILE_ZOOMS } from '../../tiles.ts';
import { boundsOf, overlap, type Position } from '../shapes.ts';
import type { Tile } from '../store.ts';
import type { Shape } from './drawing.ts';

/** About 100 km square in Europe. */
const MOST_TILES = 5000;
/** In degrees. A street just outside a tile is drawn wide enough to show in it. */
const STROKE = 0.0002;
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

function tilesOver(box: Box, z: number) {
  const { x: left, y: top } = tileAt(z, box.west, box.north);
  const { x: right, y: bottom } = tileAt(z, box.east, box.south);
  return { left, top, right, bottom };
}

function reachOf({ geometry }: Shape): Box {
  const { type, coordinates } = geometry;
  const positions =
    type === 'Point' ? [coordinates] : coordinates.flat(type === 'MultiPolygon' ? 2 : 1);
  const { west, south, east, north } = boundsOf(positions as Position[]);
  return { west: west - STROKE, south: south - STROKE, east: east + STROKE, north: north + STROKE };
}

function encode(z: number, x: number, y: number, features: Shape[]): Tile[] {
  const cut = geoJSONToTile({ type: 'FeatureCollection', features }, z, x, y, {
    maxZoom: TILE_ZOOMS.max,
    clip: true,
  });
  if (!cut?.features.length) return [];
  const layers: Parameters<typeof fromGeojsonVt>[0] = {};
  for (const feature of cut.features) {
    const { layer, minZoom, ...tags } = feature.tags as Shape['properties'];
    (layers[layer] ??= { features: [] }).features.push({ ...feature, tags });
  }
  return [{ z, x, y, data: gzipSync(fromGeojsonVt(layers, { version: 2, extent: 4096 })) }];
}

/** Cuts one tile at a time from the shapes that reach it. An index of them all would double the memory. */
export function cutTiles(shapes: Shape[], box: Box): Tile[] {
  const tiles = new Map<string, Parameters<typeof encode>>();
  for (const shape of shapes) {
    const reach = overlap([reachOf(shape), box]);
    for (let z = shape.properties.minZoom; z <= TILE_ZOOMS.max; z++) {
      const { left, top, right, bottom } = tilesOver(reach, z);
      for (let x = left; x <= right; x++) {
        for (let y = top; y <= bottom; y++) {
          const key = `${z}/${x}/${y}`;
          if (!tiles.get(key)?.[3].push(shape)) tiles.set(key, [z, x, y, [shape]]);
        }
        if (tiles.size > MOST_TILES) {
          throw new OperatorError(
            'This area is too wide to draw. Pick a town with --around CITY, or a smaller --radius.',
          );
        }
      }
    }
  }
  return [...tiles.values()].flatMap((tile) => encode(...tile));
}
