export type Row = Record<string, string | number | Buffer | null>;

/** `backup.json`. Beside it are `tables/NAME/PAGE.json` and `photos/NAME`. */
export interface Manifest {
  createdAt: string;
  /** They tell the schema of the rows. */
  migrations: string[];
  tables: Record<string, { pages: number; lastKey: number | null }>;
  /** Only one that was kept in the data folder, never the `SECRET` setting. */
  secret?: string;
  /** Absent if the backup was taken without the town's settings. */
  secretDigest?: string;
}

export const MANIFEST = 'backup.json';
export const PHOTOS = 'photos/';

export const pageName = (table: string, page: number) => `tables/${table}/${page}.json`;

interface Page {
  columns: string[];
  rows: (string | number | null | { base64: string })[][];
}

export function encodePage(rows: Row[]): Buffer {
  const page: Page = {
    columns: Object.keys(rows[0] ?? {}),
    rows: rows.map((row) =>
      Object.values(row).map((value) =>
        Buffer.isBuffer(value) ? { base64: value.toString('base64') } : value,
      ),
    ),
  };
  return Buffer.from(JSON.stringify(page));
}

export function decodePage(bytes: Buffer) {
  const { columns, rows } = JSON.parse(bytes.toString()) as Page;
  const decode = (value: Page['rows'][number][number]) =>
    value !== null && typeof value === 'object' ? Buffer.from(value.base64, 'base64') : value;
  return { columns, rows: rows.map((row) => row.map(decode)) };
}
