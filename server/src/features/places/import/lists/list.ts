import { isUtf8 } from 'node:buffer';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { OperatorError } from '#server/operator-error.ts';
import { csvEntries } from './csv.ts';
import { BadRow } from './degrees.ts';
import type { ListedPlace } from './entry.ts';
import { jsonEntries } from './json.ts';

const PROBLEMS_SHOWN = 10;
/** Comes along with a list copied from a chat or a wiki. */
const CODE_FENCE = /^```\w*$/gm;

/** Reads a CSV, JSON or GeoJSON list whole, or names its bad rows. A repeated row counts once. */
export function readList(bytes: Uint8Array): ListedPlace[] {
  const text = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252')
    .replace(/\r\n?/g, '\n')
    .replace(CODE_FENCE, '');
  if (text.slice(0, 16).includes('\0') || /^\s*</.test(text)) {
    throw new OperatorError(
      'This is not CSV, JSON, GeoJSON or .osm.pbf. Save a workbook as CSV, and convert OpenStreetMap XML with `osmium cat`.',
    );
  }

  const places = new Map<string, ListedPlace>();
  const problems: string[] = [];
  for (const entry of /^\s*([[{]|\/[/*])/.test(text) ? jsonEntries(text) : csvEntries(text)) {
    try {
      const place = entry.read();
      places.set([place.name, place.lat, place.lng].join(), place);
    } catch (error) {
      if (!(error instanceof BadRow)) throw error;
      problems.push(`Line ${entry.line}: ${error.message}.`);
    }
  }
  const more = problems.splice(PROBLEMS_SHOWN).length;
  if (more > 0) problems.push(`…and ${more} more.`);
  if (problems.length > 0) throw new OperatorError(problems.join('\n'));
  return [...places.values()];
}
