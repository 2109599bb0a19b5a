import Papa from 'papaparse';
import { OperatorError } from '#server/operator-error.ts';
import { BadRow } from './degrees.ts';
import { readPlace, type Entry } from './entry.ts';
import { findFields } from './vocabulary.ts';

const DELIMITERS = [',', ';', '\t', '|'];
/** A title or notes may stand above the header. */
const HEADER_WITHIN_LINES = 50;

function isHeader(cells: string[]) {
  const fields = findFields(cells);
  return 'name' in fields && (('lat' in fields && 'lng' in fields) || 'position' in fields);
}

function parseRows(text: string, delimiter: string, preview = 0) {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n', preview });
  const misquoted = new Set(errors.map(({ row }) => row));
  let nextLine = 1;
  return data.map((cells, row) => {
    const line = nextLine;
    nextLine += cells.join('').split('\n').length;
    return { line, cells, misquoted: misquoted.has(row) };
  });
}

const width = (cells: string[]) => cells.findLastIndex((cell) => cell.trim()) + 1;

/** A row that was never meant as a place: a blank, a rule, a comment, or the sheet's total. */
const isFurniture = (cells: string[]) =>
  !/[\p{L}\p{N}]/u.test(cells.join('')) ||
  (width(cells) === 1 && cells[0]!.startsWith('#')) ||
  /^(grand )?total( général)?$/i.test(cells[0]!.trim());

export function csvEntries(text: string): Entry[] {
  const delimiter = DELIMITERS.find((candidate) =>
    parseRows(text, candidate, HEADER_WITHIN_LINES).some(({ cells }) => isHeader(cells)),
  );
  if (!delimiter) {
    throw new OperatorError(
      'No line names the columns. Add one above the places, such as: name,lat,lng,category',
    );
  }
  const rows = parseRows(text, delimiter);
  const header = rows.find(({ cells }) => isHeader(cells))!;
  const fields = findFields(header.cells);

  return rows
    .filter(({ line, cells }) => line > header.line && !isFurniture(cells))
    .filter(({ cells }) => cells.join() !== header.cells.join())
    .map(({ line, cells, misquoted }) => ({
      line,
      read() {
        if (misquoted)
          throw new BadRow('a quotation mark is not closed, or not doubled inside its cell');
        if (width(cells) > header.cells.length) {
          throw new BadRow(
            `${width(cells)} cells under ${header.cells.length} columns; put quotes round any value that holds "${delimiter}"`,
          );
        }
        return readPlace(cells, fields);
      },
    }));
}
