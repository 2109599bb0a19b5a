import type { Box } from '#core/geo.ts';
import { encloses, inBox, isRing, joinLines, type Line, type Position } from '../shapes.ts';

const clamp = (value: number, low: number, high: number) => Math.max(low, Math.min(high, value));

/** The nearest point of the box's edge, and how far round that is: 0 to 4, clockwise from north-west. */
function toEdge({ west, south, east, north }: Box, position: Position) {
  const lng = clamp(position[0], west, east);
  const lat = clamp(position[1], south, north);
  const across = (lng - west) / (east - west);
  const down = (north - lat) / (north - south);
  const sides: { gap: number; at: Position; turn: number }[] = [
    { gap: north - lat, at: [lng, north], turn: across },
    { gap: east - lng, at: [east, lat], turn: 1 + down },
    { gap: lat - south, at: [lng, south], turn: 3 - across },
    { gap: lng - west, at: [west, lat], turn: 4 - down },
  ];
  return sides.reduce((nearest, side) => (side.gap < nearest.gap ? side : nearest));
}

function cornersBetween({ west, south, east, north }: Box, fromTurn: number, toTurn: number): Line {
  // prettier-ignore
  const corners: Line = [[west, north], [east, north], [east, south], [west, south]];
  return [...corners, ...corners].slice(Math.floor(fromTurn) + 1, Math.floor(toTurn) + 1);
}

/** The stretches of a line inside the box, each run on to the edge where the line leaves. */
function stretchesIn(box: Box, line: Line): Line[] {
  const stretches: Line[] = [[]];
  line.forEach((position, at) => {
    if (inBox(box, ...position)) return stretches.at(-1)!.push(position);
    const [before, after] = [line[at - 1], line[at + 1]];
    if (before && inBox(box, ...before)) stretches.at(-1)!.push(toEdge(box, position).at);
    if (after && inBox(box, ...after)) stretches.push([toEdge(box, position).at]);
  });
  return stretches.filter((stretch) => stretch.length > 1);
}

/**
 * The rings of a sea or lake of which an extract holds only some shores. Along the box's edge,
 * land and water alternate at each shore's end. That leaves two ways to close the shores, and the
 * water is the one with fewer of the town's streets in it.
 */
export function closeShores(shores: Line[], box: Box, streets: Position[]): Line[] {
  const lines = joinLines(joinLines(shores).flatMap((line) => stretchesIn(box, line)));
  const ends = lines
    .filter((line) => !isRing(line))
    .flatMap((line) => [line[0]!, line.at(-1)!])
    .map((end) => ({ end, ...toEdge(box, end) }))
    .sort((a, b) => a.turn - b.turn);
  const edges = ends.map((from, at) => {
    const to = ends[(at + 1) % ends.length]!;
    const toTurn = at + 1 < ends.length ? to.turn : to.turn + 4;
    return [from.end, from.at, ...cornersBetween(box, from.turn, toTurn), to.at, to.end];
  });
  if (edges.length === 0 && lines.length > 0) edges.push(cornersBetween(box, -1, 4));

  const closedBy = (parity: number) =>
    joinLines([...lines, ...edges.filter((_, at) => at % 2 === parity)]);
  const drowned = (rings: Line[]) => streets.filter((street) => encloses(rings, street)).length;
  const [even, odd] = [closedBy(0), closedBy(1)];
  return drowned(even) < drowned(odd) ? even : odd;
}
