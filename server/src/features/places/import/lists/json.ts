import jsonc, { type Node, type ParseError } from 'jsonc-parser';
import { OperatorError } from '#server/operator-error.ts';
import { pointOf, type Line } from '../shapes.ts';
import { BadRow, readDegrees } from './degrees.ts';
import { readPlace, type Entry } from './entry.ts';
import { findFields } from './vocabulary.ts';

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Gives the lines of offsets that are asked for in rising order. */
function lineCounter(text: string) {
  let line = 1;
  let at = 0;
  return (offset: number) => {
    for (; at < offset; at++) if (text[at] === '\n') line++;
    return line;
  };
}

/** A record's texts and numbers, then those of the records in it, such as `location` or `tags`. */
const valuesIn = (record: Record<string, unknown>): [key: string, value: string][] => [
  ...Object.entries(record).flatMap<[string, string]>(([key, value]) =>
    typeof value === 'string' || typeof value === 'number' ? [[key, String(value)]] : [],
  ),
  ...Object.values(record).filter(isRecord).flatMap(valuesIn),
];

function linesIn(coordinates: unknown): Line[] {
  if (!Array.isArray(coordinates) || coordinates.length === 0) return [];
  const [first, second = ''] = coordinates as (unknown[] | number)[];
  if (!Array.isArray(first)) {
    return [[[readDegrees(String(first), 'longitude'), readDegrees(String(second), 'latitude')]]];
  }
  const parts = coordinates.flatMap(linesIn);
  return Array.isArray(first[0]) ? parts : [parts.flat()];
}

function linesOf(geometry: unknown): Line[] {
  if (!isRecord(geometry)) return [];
  const { geometries, coordinates } = geometry;
  return Array.isArray(geometries) ? geometries.flatMap(linesOf) : linesIn(coordinates);
}

function readRecord(record: unknown) {
  if (!isRecord(record)) throw new BadRow('this is not an object with a name, lat and lng');
  const { geometry, ...rest } = record;
  const values = valuesIn(isRecord(rest.properties) ? { id: rest.id, ...rest.properties } : rest);
  const lines = linesOf(geometry);
  return readPlace(
    values.map(([, value]) => value),
    findFields(values.map(([key]) => key)),
    lines.length > 0 ? pointOf(lines) : undefined,
  );
}

/** The longest list of objects in a wrapper such as `{"features": […]}` or `{"data": {"places": […]}}`. */
function listIn(node: Node): Node[] {
  const children = node.children ?? [];
  if (node.type === 'array') return children.some(({ type }) => type === 'object') ? children : [];
  return children.map(listIn).reduce((a, b) => (b.length > a.length ? b : a), []);
}

function recordsIn(node: Node): Node[] {
  if (node.type === 'array') return node.children ?? [];
  const keys = (node.children ?? []).map((property) => String(property.children?.[0]?.value));
  const listed = keys.includes('geometry') || 'lat' in findFields(keys) ? [] : listIn(node);
  return listed.length > 0 ? listed : [node];
}

/** Reads JSON and GeoJSON, with comments and trailing commas, or with one object on each line. */
export function jsonEntries(text: string): Entry[] {
  const documents = `[${text}\n]`;
  const lineAt = lineCounter(documents);
  const errors: ParseError[] = [];
  const roots = jsonc.parseTree(documents, errors, { allowTrailingComma: true })?.children ?? [];
  const starts = new Set(roots.map(({ offset }) => offset));
  const error = errors.find(({ offset }) => !starts.has(offset));
  if (error) {
    const cause = jsonc
      .printParseErrorCode(error.error)
      .replace(/\B[A-Z]/g, ' $&')
      .toLowerCase();
    throw new OperatorError(
      `Line ${lineAt(Math.min(error.offset, text.length))}: this is not valid JSON (${cause}).`,
    );
  }
  return roots.flatMap(recordsIn).map((node) => ({
    line: lineAt(node.offset),
    read: () => readRecord(jsonc.getNodeValue(node)),
  }));
}
