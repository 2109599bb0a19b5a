import type { Feature, MultiLineString, MultiPolygon, Point } from 'geojson';
import type { Box } from '#core/geo.ts';
import type { KnownPlace } from '../../known-places.ts';
import { TILE_ZOOMS } from '../../tiles.ts';
import {
  boundsOf,
  encloses,
  inBox,
  isRing,
  joinLines,
  type Line,
  type Position,
} from '../shapes.ts';
import type { Tags } from './elements.ts';
import { closeShores } from './shores.ts';
import { drawnAs, type Drawn } from './tags.ts';

type Geometry = Point | MultiLineString | MultiPolygon;
export type Shape = Feature<Geometry, Drawn & { name?: string }>;

const SEA: Drawn = { layer: 'water', class: 'ocean', minZoom: TILE_ZOOMS.min };
const NAMES_FROM_ZOOM = 13;
const STREET_SAMPLE = 300;

/** Rings as polygons: one inside an odd number of others is a hole in the innermost of them. */
function polygonsOf(rings: Line[]): Geometry {
  const boxed = rings.map((ring) => ({ ring, box: boundsOf(ring) }));
  const nested = rings.map((ring) => {
    const probe = ring[ring.length >> 1]!;
    const within = boxed
      .filter(
        (other) =>
          other.ring !== ring && inBox(other.box, ...probe) && encloses([other.ring], probe),
      )
      .map((other) => other.ring);
    return { ring, within };
  });
  const depths = new Map(nested.map(({ ring, within }) => [ring, within.length]));
  const polygons = new Map(
    nested.filter(({ within }) => within.length % 2 === 0).map(({ ring }) => [ring, [ring]]),
  );
  for (const { ring, within } of nested) {
    const parent = within.find((other) => depths.get(other) === within.length - 1);
    if (parent) polygons.get(parent)?.push(ring);
  }
  return { type: 'MultiPolygon', coordinates: [...polygons.values()] };
}

/** Gathers what the map shows of an extract: streets, water, parks and names. */
export class Drawing {
  #shapes: Shape[] = [];
  #streets: Position[] = [];
  #coast: Line[] = [];
  #cutWaters = [{ drawn: SEA, shores: this.#coast }];

  addNode(tags: Tags, coordinates: Position) {
    const drawn = tags.place && tags.name ? drawnAs(tags) : undefined;
    if (drawn?.layer === 'place')
      this.#draw({ ...drawn, name: tags.name }, { type: 'Point', coordinates });
  }

  addPlace({ name, category, lng, lat }: KnownPlace) {
    this.#draw(
      { layer: 'poi', class: category, minZoom: TILE_ZOOMS.max, name },
      { type: 'Point', coordinates: [lng, lat] },
    );
  }

  addLines(tags: Tags, read: () => Line[], type: 'way' | 'relation') {
    const isCoast = type === 'way' && tags.natural === 'coastline';
    const drawn = drawnAs(tags);
    if (!drawn && !isCoast) return;
    const lines = read().filter((line) => line.length > 1);
    if (isCoast) this.#coast.push(...lines);
    if (!drawn || drawn.layer === 'place' || !lines[0]) return;
    if (drawn.layer === 'water' || drawn.layer === 'landcover')
      return this.#addArea(drawn, lines, type);
    if (type === 'relation' || tags.area === 'yes') return;

    const geometry: Geometry = { type: 'MultiLineString', coordinates: lines };
    this.#draw(drawn, geometry);
    if (!tags.highway) return;
    this.#streets.push(lines[0][0]!);
    const minZoom = Math.max(drawn.minZoom, NAMES_FROM_ZOOM);
    if (tags.name)
      this.#draw({ ...drawn, layer: 'transportation_name', minZoom, name: tags.name }, geometry);
  }

  /** Empty for an extract with no streets, such as one filtered down to its cafés. */
  finish(box: Box): Shape[] {
    if (this.#streets.length === 0) return [];
    const step = Math.ceil(this.#streets.length / STREET_SAMPLE);
    const streets = this.#streets.filter((_, at) => at % step === 0);
    for (const { drawn, shores } of this.#cutWaters)
      this.#drawRings(drawn, closeShores(shores, box, streets));
    return this.#shapes;
  }

  #addArea(drawn: Drawn, lines: Line[], type: 'way' | 'relation') {
    const outlines = type === 'way' ? [lines.flat()] : joinLines(lines);
    if (drawn.layer === 'water' && !(type === 'way' ? lines : outlines).every(isRing)) {
      this.#cutWaters.push({ drawn, shores: lines });
    } else {
      this.#drawRings(
        drawn,
        outlines.map((line) => (isRing(line) ? line : [...line, line[0]!])),
      );
    }
  }

  #drawRings(drawn: Drawn, lines: Line[]) {
    const rings = lines.filter(isRing);
    if (rings.length > 0) this.#draw(drawn, polygonsOf(rings));
  }

  #draw(properties: Shape['properties'], geometry: Geometry) {
    this.#shapes.push({ type: 'Feature', properties, geometry });
  }
}
