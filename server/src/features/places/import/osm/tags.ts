import type { PlaceCategory } from '#core/places/categories.ts';
import type { Tags } from './elements.ts';

export function categoryOf({ amenity, leisure, tourism }: Tags): PlaceCategory | undefined {
  if (amenity === 'cafe' || amenity === 'restaurant') return amenity;
  if (amenity === 'bar' || amenity === 'pub') return 'bar';
  if (amenity === 'gym' || leisure === 'fitness_centre' || leisure === 'sports_centre')
    return 'gym';
  if (leisure === 'park') return 'park';
  if (tourism === 'museum') return 'museum';
}

export const addressOf = ({ 'addr:street': street, 'addr:housenumber': number }: Tags) =>
  street && number ? `${number} ${street}` : street;

/** Layers and classes are named as in OpenMapTiles, so one style draws our tiles and hosted ones. */
export interface Drawn {
  layer:
    'water' | 'waterway' | 'landcover' | 'transportation' | 'transportation_name' | 'place' | 'poi';
  class: string;
  minZoom: number;
}

const drawn = (layer: Drawn['layer'], kind: string, minZoom: number, key: string, values: string) =>
  values.split(' ').map((value) => [`${key}=${value}`, { layer, class: kind, minZoom }] as const);

const DRAWN = new Map<string, Drawn>([
  ...drawn('transportation', 'motorway', 9, 'highway', 'motorway motorway_link'),
  ...drawn('transportation', 'trunk', 9, 'highway', 'trunk trunk_link'),
  ...drawn('transportation', 'primary', 9, 'highway', 'primary primary_link'),
  ...drawn('transportation', 'secondary', 10, 'highway', 'secondary secondary_link'),
  ...drawn('transportation', 'tertiary', 11, 'highway', 'tertiary tertiary_link'),
  ...drawn('transportation', 'minor', 12, 'highway', 'unclassified residential'),
  ...drawn('transportation', 'minor', 13, 'highway', 'living_street pedestrian'),
  ...drawn('transportation', 'path', 14, 'highway', 'service footway path cycleway steps track'),
  ...drawn('transportation', 'rail', 12, 'railway', 'rail'),
  ...drawn('water', 'lake', 9, 'natural', 'water'),
  ...drawn('water', 'lake', 9, 'landuse', 'reservoir basin'),
  ...drawn('water', 'river', 9, 'waterway', 'riverbank dock'),
  ...drawn('waterway', 'river', 9, 'waterway', 'river canal'),
  ...drawn('waterway', 'stream', 13, 'waterway', 'stream'),
  ...drawn('landcover', 'grass', 11, 'leisure', 'park garden golf_course'),
  ...drawn('landcover', 'grass', 13, 'landuse', 'grass recreation_ground village_green cemetery'),
  ...drawn('landcover', 'wood', 10, 'landuse', 'forest'),
  ...drawn('landcover', 'wood', 10, 'natural', 'wood'),
  ...drawn('place', 'city', 9, 'place', 'city'),
  ...drawn('place', 'town', 9, 'place', 'town'),
  ...drawn('place', 'village', 11, 'place', 'village'),
  ...drawn('place', 'suburb', 12, 'place', 'suburb quarter neighbourhood'),
]);

const KEYS = ['highway', 'railway', 'natural', 'waterway', 'leisure', 'landuse', 'place'] as const;

/** How the map shows an element. Tunnels, pavements, driveways and sidings would be clutter. */
export function drawnAs(tags: Tags): Drawn | undefined {
  if (tags.tunnel === 'yes' || tags.tunnel === 'culvert' || tags.footway || tags.service) return;
  return KEYS.map((key) => DRAWN.get(`${key}=${tags[key] ?? ''}`)).find(Boolean);
}
