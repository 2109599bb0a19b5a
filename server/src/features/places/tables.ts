import type { Generated } from 'kysely';
import type { PlaceCategory } from '#core/places/categories.ts';

export interface PlacesTables {
  /** A row for each change. The last key tells a running server that what it holds is stale. */
  placeImports: { key: Generated<number>; hasTiles: 0 | 1 };
  places: {
    key: Generated<number>;
    /** OpenStreetMap's `node/42`, or a uuid for a place from a list. */
    ref: string;
    /** From OpenStreetMap: the area of its extract, whose next import replaces it. */
    extract: string | null;
    /** From a list: its id there, if it had one. */
    listId: string | null;
    name: string;
    category: PlaceCategory;
    address: string | null;
    lat: number;
    lng: number;
  };
  /** The name of each file that has held a place. */
  placeSources: { ref: string; source: string };
  /** Gzipped vector tiles. */
  mapTiles: { z: number; x: number; y: number; data: Buffer; source: string };
  /** Places that the operator has removed. They keep their rows, so that an import knows them. */
  removedPlaces: { ref: string };
}
