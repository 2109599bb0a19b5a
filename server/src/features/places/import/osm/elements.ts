import { createReadStream } from 'node:fs';
import { finished } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import type { Box } from '#core/geo.ts';
import { OperatorError } from '#server/operator-error.ts';

// prettier-ignore
const TAGS = [
  'name', 'amenity', 'leisure', 'tourism', 'highway', 'railway', 'waterway', 'natural', 'landuse',
  'place', 'area', 'tunnel', 'footway', 'service', 'addr:housenumber', 'addr:street',
] as const;
export type Tags = Partial<Record<(typeof TAGS)[number], string>>;

export interface Member {
  type: 'node' | 'way' | 'relation';
  ref: number;
}

export type Element =
  /** The file's header, with its box in billionths of a degree. */
  | { type?: undefined; bbox?: Record<'left' | 'bottom' | 'right' | 'top', number> | null }
  | { type: 'node'; id: number; tags?: Tags; lat: number; lon: number }
  | { type: 'way'; id: number; tags?: Tags; refs: number[] }
  | { type: 'relation'; id: number; tags?: Tags; members: Member[] };

/** Streams a file's blocks. The parser throws from inside `write`, where a pipe could not catch it. */
export async function* readElements(file: string, onRead?: (bytes: number) => void) {
  const tags = [...TAGS];
  const parser = new OSMTransform(
    { withTags: { node: tags, way: tags, relation: tags } },
    { readableHighWaterMark: 2 ** 30 },
  );
  const input = createReadStream(file);
  try {
    for await (const bytes of input) {
      parser.write(bytes);
      while (parser.readableLength > 0) yield parser.read() as Element[];
      onRead?.(input.bytesRead);
    }
    await finished(parser.end().resume());
  } catch {
    throw new OperatorError(`${file} is cut short, damaged, or not an .osm.pbf file.`);
  }
}

/** The box that a file says it covers, if it says. */
export async function readStatedBox(file: string): Promise<Box | undefined> {
  for await (const [header] of readElements(file)) {
    if (!header || header.type || !header.bbox) return;
    const { left, bottom, right, top } = header.bbox;
    return { west: left / 1e9, south: bottom / 1e9, east: right / 1e9, north: top / 1e9 };
  }
}
