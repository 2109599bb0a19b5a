import {
  boxAround,
  distance,
  METRES_PER_DEGREE,
  RADIANS,
  wrapLongitude,
  type Box,
  type Point,
} from '../geo.ts';
import { upTo } from '../up-to.ts';

/**
 * One fixed grid covers the Earth: rows 200 m tall, each cut into as many 200 m cells as fit round
 * it. A cell's number is its row times `ROW_STRIDE`, plus its column.
 */
export const CELL_M = 200;
const ROWS = Math.round((180 * METRES_PER_DEGREE) / CELL_M);
const ROW_DEGREES = 180 / ROWS;
const ROW_STRIDE = 2 ** 18;

/** The side, in cells, of the 5 km squares that the limit on sweeping the map counts. */
const SQUARE_CELLS = 25;

export const rowOf = (lat: number) =>
  Math.max(0, Math.min(ROWS - 1, Math.floor((lat + 90) / ROW_DEGREES)));

const latitudeOf = (row: number) => (row + 0.5) * ROW_DEGREES - 90;

/** Filled as rows are asked for: the crossing job asks millions of times. */
const COLUMNS = new Int32Array(ROWS);
const columnsIn = (row: number) =>
  (COLUMNS[row] ||= Math.round(2 * ROWS * Math.cos(latitudeOf(row) * RADIANS)));

const columnOf = (lng: number, row: number) => {
  const columns = columnsIn(row);
  return Math.floor(((lng + 180) / 360) * columns) % columns;
};

export function cellOf({ lat, lng }: Point): number {
  const row = rowOf(lat);
  return row * ROW_STRIDE + columnOf(lng, row);
}

const bandOf = (lat: number) => Math.floor(rowOf(lat) / SQUARE_CELLS);

const squareAt = (band: number, column: number) =>
  band * ROW_STRIDE + Math.floor(column / SQUARE_CELLS);

export function squareOf({ lat, lng }: Point): number {
  const band = bandOf(lat);
  return squareAt(band, columnOf(lng, band * SQUARE_CELLS));
}

export function cellBox(cell: number): Box {
  const row = Math.floor(cell / ROW_STRIDE);
  const width = 360 / columnsIn(row);
  const south = row * ROW_DEGREES - 90;
  const west = (cell % ROW_STRIDE) * width - 180;
  return { south, north: south + ROW_DEGREES, west, east: west + width };
}

const middle = (from: number, to: number) => Math.round(((from + to) / 2) * 1e6) / 1e6;

/** The centre of a point's cell: all that another member may learn of a position. */
export function snap(point: Point): Point {
  const { south, north, west, east } = cellBox(cellOf(point));
  return { lat: middle(south, north), lng: middle(west, east) };
}

export const rowsOf = ({ south, north }: Box) => upTo(rowOf(south), rowOf(north));

function distanceToCell(point: Point, cell: number): number {
  const { south, north, west, east } = cellBox(cell);
  const halfWidth = (east - west) / 2;
  const beside = Math.abs(wrapLongitude(point.lng - west - halfWidth)) - halfWidth;
  const lat = Math.max(south, Math.min(north, point.lat));
  return distance(point, { lat, lng: point.lng + Math.max(0, beside) });
}

/** The columns of a row that a box touches, and perhaps one more. */
function columnsOf({ west, east }: Box, row: number): number[] {
  const columns = columnsIn(row);
  const first = columnOf(west, row);
  const turns = (east - west) / 360 + (west > east ? 1 : 0);
  const more = Math.min(columns - 1, Math.ceil(turns * columns));
  return upTo(first, first + more).map((column) => column % columns);
}

/** Every cell that has some part within a short distance of a point. */
export function cellsWithin(point: Point, radiusM: number): number[] {
  const box = boxAround(point, radiusM);
  return rowsOf(box)
    .flatMap((row) => columnsOf(box, row).map((column) => row * ROW_STRIDE + column))
    .filter((cell) => distanceToCell(point, cell) <= radiusM);
}

/** The squares that may hold a point within a distance of this one. */
export function squaresAround(point: Point, radiusM: number): number[] {
  const box = boxAround(point, radiusM);
  const squares = upTo(bandOf(box.south), bandOf(box.north)).flatMap((band) =>
    columnsOf(box, band * SQUARE_CELLS).map((column) => squareAt(band, column)),
  );
  return [...new Set(squares)];
}
