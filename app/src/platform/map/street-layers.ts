import type {
  ExpressionSpecification,
  LayerSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';
import type { Theme } from '@/ui/theme';
import { spot } from './spots';

type Colors = Theme['colors'];

/** With no glyph server in the style, MapLibre draws labels in the page's own typeface. */
export const FONT = { regular: ['Figtree'], strong: ['Figtree SemiBold', 'Figtree'] };

export const lettering = (colors: Colors, color: string) => ({
  'text-color': color,
  'text-halo-color': colors.land,
  'text-halo-width': 1.5,
});

const isClass = (...names: string[]): ExpressionSpecification => [
  'in',
  ['get', 'class'],
  ['literal', names],
];

/** A line's width from afar, at the opening zoom, and close up. */
// prettier-ignore
const widths = (far: number, usual: number, close: number): ExpressionSpecification =>
  ['interpolate', ['exponential', 1.6], ['zoom'], 9, far, 14, usual, 18, close];

const MAIN = isClass('motorway', 'trunk', 'primary', 'secondary');
const SIDE = isClass('tertiary', 'minor');

const from = (id: string, layer: string) => ({ id, source: 'streets', 'source-layer': layer });

function line(
  id: string,
  filter: ExpressionSpecification,
  color: string,
  width: ExpressionSpecification,
): LayerSpecification {
  return {
    ...from(id, 'transportation'),
    type: 'line',
    filter: ['all', filter, ['!=', ['get', 'brunnel'], 'tunnel']],
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': width },
  };
}

/** For tiles in the OpenMapTiles schema: OpenFreeMap's, or the server's own. */
export const streetLayers = (colors: Colors): LayerSpecification[] => [
  {
    ...from('green', 'landcover'),
    type: 'fill',
    filter: isClass('grass', 'wood'),
    paint: { 'fill-color': colors.park },
  },
  { ...from('water', 'water'), type: 'fill', paint: { 'fill-color': colors.water } },
  {
    ...from('streams', 'waterway'),
    type: 'line',
    filter: ['!=', ['get', 'brunnel'], 'tunnel'],
    paint: { 'line-color': colors.water, 'line-width': widths(1, 2, 8) },
  },
  line('rails', isClass('rail'), colors.line, widths(0.5, 1.2, 3)),
  line('paths', isClass('path', 'service', 'track'), colors.street, widths(0, 0.6, 4)),
  line('main-street-edges', MAIN, colors.line, widths(1.5, 6, 32)),
  line('side-streets', SIDE, colors.street, widths(0.3, 2.4, 18)),
  line('main-streets', MAIN, colors.street, widths(1, 4.5, 29)),
];

type Selection = Pick<
  SymbolLayerSpecification,
  'id' | 'source' | 'source-layer' | 'minzoom' | 'filter'
>;

/** A place's dot and name show together, or not at all. */
export const placeLayer = (colors: Colors, selection: Selection): LayerSpecification => ({
  ...selection,
  type: 'symbol',
  layout: {
    'icon-image': spot(6, 2.5, colors.outline),
    'icon-padding': 0,
    'text-field': ['get', 'name'],
    'text-font': FONT.strong,
    'text-size': 12,
    'text-max-width': 8,
    'text-variable-anchor': ['top', 'left', 'right', 'bottom'],
    'text-radial-offset': 0.55,
    'text-justify': 'auto',
  },
  paint: lettering(colors, colors.muted),
});

export const streetNameLayers = (colors: Colors): LayerSpecification[] => [
  {
    ...from('street-names', 'transportation_name'),
    type: 'symbol',
    minzoom: 13,
    filter: ['any', MAIN, ['>=', ['zoom'], 15]],
    layout: {
      'symbol-placement': 'line',
      'text-field': ['get', 'name'],
      'text-font': FONT.regular,
      'text-size': 11,
    },
    paint: lettering(colors, colors.muted),
  },
  {
    ...from('district-names', 'place'),
    type: 'symbol',
    maxzoom: 15.5,
    filter: isClass('city', 'town', 'village', 'suburb', 'quarter', 'neighbourhood'),
    layout: {
      'text-field': ['get', 'name'],
      'text-font': FONT.strong,
      'text-size': ['case', isClass('city', 'town'), 14, 11],
      'text-transform': 'uppercase',
      'text-letter-spacing': 0.12,
    },
    paint: lettering(colors, colors.muted),
  },
  placeLayer(colors, {
    ...from('venues', 'poi'),
    minzoom: 16,
    filter: isClass('bar', 'beer', 'restaurant', 'gym'),
  }),
  placeLayer(colors, {
    ...from('cafes', 'poi'),
    minzoom: 15,
    filter: isClass('cafe', 'museum'),
  }),
  placeLayer(colors, { ...from('parks', 'poi'), minzoom: 14, filter: isClass('park') }),
];
