import type { Box } from '#core/geo.ts';
import { OperatorError } from '#server/operator-error.ts';
import { boundsOf, inBox, joinLines, overlap, pointOf, type Line } from '../shapes.ts';
import type { MappedPlace } from '../store.ts';
import { shorten, tidy } from '../text.ts';
import { Drawing } from './drawing.ts';
import type { Element, Tags } from './elements.ts';
import { GeometryStore } from './geometry-store.ts';
import { addressOf, categoryOf } from './tags.ts';

/** Enough for 10 km around the centre of the densest cities. */
const MOST_NODES = 12_000_000;

interface Scope {
  stated?: Box;
  clip?: Box;
  /** The ids of places that the map does not name. */
  unnamed: Set<string>;
}

/** Reads the elements once. Only what is inside `clip` is kept, so memory follows the town's size. */
export async function readExtract(
  blocks: AsyncIterable<Element[]>,
  { stated, clip, unnamed }: Scope,
) {
  const store = new GeometryStore();
  const drawing = new Drawing();
  const places = new Map<string, MappedPlace>();
  const boxes = [stated, clip].filter((box) => box !== undefined);
  let pastNodes = false;

  function addPlace({ type, id }: { type: string; id: number }, tags: Tags, read: () => Line[]) {
    const category = categoryOf(tags);
    const name = category && shorten(tidy(tags.name ?? ''));
    const lines = name ? read() : [];
    if (!name || lines.length === 0) return;
    const ref = `${type}/${id}`;
    const address = tidy(addressOf(tags) ?? '') || undefined;
    places.set(ref, { ref, name, category, address, ...pointOf(joinLines(lines)) });
  }

  function addNode(node: Element & { type: 'node' }) {
    const { id, lon, lat, tags } = node;
    if (pastNodes)
      throw new OperatorError('This file has nodes after its ways. Run `osmium sort` on it first.');
    if (clip && !inBox(clip, lon, lat)) return;
    if (store.nodeCount === MOST_NODES) {
      const remedy = clip ? 'Use a smaller --radius.' : 'Pick a town with --around CITY.';
      throw new OperatorError(
        `An import holds at most ${MOST_NODES / 1e6} million nodes. ${remedy}`,
      );
    }
    store.addNode(id, lon, lat);
    if (!tags) return;
    addPlace(node, tags, () => [[[lon, lat]]]);
    drawing.addNode(tags, [lon, lat]);
  }

  function addLines(element: Element & { type: 'way' | 'relation' }) {
    pastNodes = true;
    const read =
      element.type === 'way'
        ? store.addWay(element.id, element.refs)
        : () => element.members.flatMap((member) => store.linesOf(member));
    if (!read || !element.tags) return;
    addPlace(element, element.tags, read);
    drawing.addLines(element.tags, read, element.type);
  }

  for await (const block of blocks) {
    for (const element of block) {
      if (element.type === 'node') addNode(element);
      else if (element.type) addLines(element);
    }
  }

  for (const place of places.values()) if (!unnamed.has(place.ref)) drawing.addPlace(place);
  const box = overlap([...boxes, boundsOf(store.positions())]);
  // The stated box stays the same from one edition of an extract to the next. Its nodes' may not.
  const area = Object.values(boxes.length > 0 ? overlap(boxes) : box) as number[];
  return {
    box,
    area: area.map((degrees) => degrees.toFixed(3)).join(),
    places: [...places.values()],
    shapes: drawing.finish(box),
  };
}
