import type { Box, Point } from '#core/geo.ts';

export type Position = [lng: number, lat: number];
export type Line = Position[];

export const inBox = (box: Box, lng: number, lat: number) =>
  lng >= box.west && lng <= box.east && lat >= box.south && lat <= box.north;

export const overlap = (boxes: Box[]): Box => ({
  west: Math.max(...boxes.map(({ west }) => west)),
  south: Math.max(...boxes.map(({ south }) => south)),
  east: Math.min(...boxes.map(({ east }) => east)),
  north: Math.min(...boxes.map(({ north }) => north)),
});

export const isRing = (line: Line) => line.length > 3 && String(line[0]) === String(line.at(-1));

export function boundsOf(positions: Iterable<Position>): Box {
  const box = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const [lng, lat] of positions) {
    box.west = Math.min(box.west, lng);
    box.south = Math.min(box.south, lat);
    box.east = Math.max(box.east, lng);
    box.north = Math.max(box.north, lat);
  }
  return box;
}

/** Joins lines that share an end, whichever way each one runs. */
export function joinLines(lines: Line[]): Line[] {
  const unused = new Set(lines);
  const ends = lines.flatMap((line) => [line[0], line.at(-1)].map((end) => ({ end, line })));
  const endingAt = Map.groupBy(ends, ({ end }) => String(end));

  function extend(chain: Line) {
    while (!isRing(chain)) {
      const end = String(chain.at(-1));
      const next = endingAt.get(end)?.find(({ line }) => unused.has(line))?.line;
      if (!next) break;
      unused.delete(next);
      chain.push(...(String(next[0]) === end ? next : next.toReversed()).slice(1));
    }
    return chain;
  }

  return Array.from(unused, (line) => {
    unused.delete(line);
    return extend(extend([...line]).reverse());
  });
}

/** The longitudes at which rings cross a parallel. */
function crossingsAt(rings: Line[], lat: number) {
  const crossings: number[] = [];
  for (const ring of rings) {
    for (let at = 1; at < ring.length; at++) {
      const from = ring[at - 1]!;
      const to = ring[at]!;
      if (from[1] > lat === to[1] > lat) continue;
      crossings.push(from[0] + ((lat - from[1]) / (to[1] - from[1])) * (to[0] - from[0]));
    }
  }
  return crossings;
}

/** A ring inside another is a hole in it. */
export const encloses = (rings: Line[], [lng, lat]: Position) =>
  crossingsAt(rings, lat).filter((crossing) => crossing < lng).length % 2 === 1;

/** A point that stands for a shape. In an outline it is inside, even if that is a U round a yard. */
export function pointOf(lines: Line[]): Point {
  const { west, south, east, north } = boundsOf(lines.flat());
  const lat = (south + north) / 2;
  const crossings = crossingsAt(lines.filter(isRing), lat).sort((a, b) => a - b);
  let lng = (west + east) / 2;
  for (let at = 1, widest = 0; at < crossings.length; at += 2) {
    const width = crossings[at]! - crossings[at - 1]!;
    if (width <= widest) continue;
    widest = width;
    lng = crossings[at]! - width / 2;
  }
  return { lat: Number(lat.toFixed(7)), lng: Number(lng.toFixed(7)) };
}
