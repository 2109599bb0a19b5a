import type { Feature, Geometry } from 'geojson';
import type { LayerSpecification, SourceSpecification, StyleSpecification } from 'maplibre-gl';
import { offset, wrapLongitude, type Point } from '#core/geo.ts';
import type { Theme } from '@/ui/theme';
import { spot } from './spots';
import { FONT, lettering, placeLayer, streetLayers, streetNameLayers } from './street-layers';
import type { MapProps, Ring } from './types';

type Colors = Theme['colors'];
type Content = Pick<MapProps, 'basemap' | 'markers' | 'rings' | 'areas' | 'places'> & {
  fence: Point[];
};

const RING_STEPS = 128;
// prettier-ignore
const WORLD: Geometry =
  { type: 'Polygon', coordinates: [[[-180, -85], [180, -85], [180, 85], [-180, 85], [-180, -85]]] };

const dot = ({ lng, lat }: Point): Geometry => ({ type: 'Point', coordinates: [lng, lat] });

/** Longitudes run on past 180°, or an outline on the date line would go round the world. */
function outline(points: Point[]): Geometry {
  const start = points[0]?.lng ?? 0;
  const ring = [...points, ...points.slice(0, 1)];
  return {
    type: 'Polygon',
    coordinates: [ring.map(({ lng, lat }) => [start + wrapLongitude(lng - start), lat])],
  };
}

const circle = ({ centre, radiusM }: Ring) =>
  Array.from({ length: RING_STEPS }, (_, step) => {
    const angle = (2 * Math.PI * step) / RING_STEPS;
    return offset(centre, radiusM * Math.cos(angle), radiusM * Math.sin(angle));
  });

function source<Item>(
  items: Item[] = [],
  draw: (item: Item) => [Geometry, Feature['properties']?],
): SourceSpecification {
  const features = items
    .map(draw)
    .map(([geometry, properties = {}]): Feature => ({ type: 'Feature', geometry, properties }));
  return { type: 'geojson', data: { type: 'FeatureCollection', features }, tolerance: 0 };
}

function streetSource(basemap: Content['basemap']): SourceSpecification | undefined {
  if (basemap?.kind === 'hosted') return { type: 'vector', url: basemap.url };
  if (basemap?.kind !== 'own') return;
  const { tiles, minZoom, maxZoom } = basemap;
  return { type: 'vector', tiles: [location.origin + tiles], minzoom: minZoom, maxzoom: maxZoom };
}

/** With no streets, the ground is dotted paper that lightens towards the member, with patches of green. */
const bareGround = (colors: Colors): LayerSpecification[] => [
  {
    id: 'ring-tints',
    source: 'rings',
    type: 'fill',
    filter: ['<', ['get', 'radiusM'], 1000],
    paint: { 'fill-color': colors.street, 'fill-opacity': 0.3 },
  },
  {
    id: 'park-patches',
    source: 'places',
    type: 'circle',
    filter: ['==', ['get', 'category'], 'park'],
    paint: {
      'circle-color': colors.park,
      'circle-radius': ['interpolate', ['exponential', 2], ['zoom'], 9, 1, 18, 512],
    },
  },
  {
    id: 'paper',
    source: 'world',
    type: 'fill',
    paint: { 'fill-pattern': spot(16, 0.8, colors.outline), 'fill-opacity': 0.3 },
  },
];

const shading = (colors: Colors): LayerSpecification[] => [
  {
    id: 'areas',
    source: 'areas',
    type: 'fill',
    paint: { 'fill-color': ['get', 'color'], 'fill-opacity': 0.2 },
  },
  {
    id: 'area-edges',
    source: 'areas',
    type: 'line',
    paint: { 'line-color': ['get', 'color'], 'line-width': 1.5 },
  },
  {
    id: 'rings',
    source: 'rings',
    type: 'line',
    minzoom: 11,
    paint: { 'line-color': colors.teal, 'line-opacity': 0.4, 'line-dasharray': [3, 4] },
  },
];

/** Of two labels that would collide, the later layer's stays. */
const names = (colors: Colors): LayerSpecification[] => [
  placeLayer(colors, { id: 'places', source: 'places', minzoom: 12 }),
  {
    id: 'ring-names',
    source: 'ringNames',
    type: 'symbol',
    minzoom: 11,
    layout: {
      'text-field': ['get', 'label'],
      'text-font': FONT.strong,
      'text-size': 11,
      'text-variable-anchor': ['center', 'right', 'left', 'top-right', 'top-left'],
    },
    paint: lettering(colors, colors.teal),
  },
  // Markers are page elements, which labels know nothing of. An unseen letter holds each one's room.
  {
    id: 'marker-room',
    source: 'markers',
    type: 'symbol',
    layout: {
      'text-field': 'W',
      'text-font': FONT.strong,
      'text-size': ['case', ['get', 'standing'], 40, 30],
      'text-anchor': ['case', ['get', 'standing'], 'bottom', 'center'],
      'text-allow-overlap': true,
    },
    paint: { 'text-opacity': 0 },
  },
  {
    id: 'fence',
    source: 'fence',
    type: 'symbol',
    layout: { 'icon-image': spot(4, 0, colors.land), 'icon-allow-overlap': true },
  },
];

export function mapStyle(
  colors: Colors,
  { basemap, markers, rings, areas, places, fence }: Content,
): StyleSpecification {
  const streets = streetSource(basemap);
  return {
    version: 8,
    sources: {
      ...(streets ? { streets } : { world: { type: 'geojson', data: WORLD } }),
      rings: source(rings, (ring) => [outline(circle(ring)), ring]),
      ringNames: source(rings, (ring) => [dot(offset(ring.centre, -ring.radiusM, 0)), ring]),
      areas: source(areas, (area) => [outline(area.outline), { color: colors[area.color] }]),
      places: source(places, (place) => [dot(place), place]),
      markers: source(markers, ({ point, standing = false }) => [dot(point), { standing }]),
      fence: source(fence, (post) => [dot(post)]),
    },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': colors.land } },
      ...(streets ? streetLayers(colors) : bareGround(colors)),
      ...shading(colors),
      ...(streets ? streetNameLayers(colors) : []),
      ...names(colors),
    ],
  };
}
