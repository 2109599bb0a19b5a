import { writeFileSync } from 'node:fs';
import { crc32, deflateSync, inflateSync } from 'node:zlib';
import Sqlite from 'better-sqlite3';
import { OperatorError } from '#server/operator-error.ts';

const OWNER_ONLY_FILE = 0o100600;

/**
 * A SQLite Archive (`sqlite3 FILE -Ax` unpacks one), with a checksum added. Unlike a zip, it takes
 * millions of files in constant memory.
 */
export function createArchive(file: string) {
  writeFileSync(file, '', { mode: OWNER_ONLY_FILE });
  const archive = new Sqlite(file);
  archive.exec(`begin;
    create table sqlar (name text primary key, mode int, mtime int, sz int, data blob, crc int)`);
  const insert = archive.prepare('insert into sqlar values (?, ?, unixepoch(), ?, ?, ?)');

  return {
    add(name: string, bytes: Buffer) {
      const deflated = name.endsWith('.json') ? deflateSync(bytes, { level: 3 }) : bytes;
      const data = deflated.length < bytes.length ? deflated : bytes;
      insert.run(name, OWNER_ONLY_FILE, bytes.length, data, crc32(bytes));
    },
    commit: () => void archive.exec('commit'),
    [Symbol.dispose]: () => void archive.close(),
  };
}

export function openArchive(file: string) {
  const archive = new Sqlite(file, { readonly: true });
  const find = (name: string) =>
    archive
      .prepare<[string], { sz: number; data: Buffer; crc: number }>(
        'select sz, data, crc from sqlar where name = ?',
      )
      .get(name);

  return {
    read(name: string): Buffer {
      try {
        const entry = find(name);
        if (!entry) throw new Error(`${name} is missing`);
        const bytes = entry.data.length < entry.sz ? inflateSync(entry.data) : entry.data;
        if (crc32(bytes) !== entry.crc) throw new Error(`${name} has changed`);
        return bytes;
      } catch (error) {
        const { message } = error as Error;
        throw new OperatorError(`${file} is damaged, or is not a Proximity backup (${message}).`);
      }
    },
    *list(folder: string) {
      const next = archive
        .prepare<[string], string>('select name from sqlar where name > ? order by name limit 1')
        .pluck();
      for (let name = next.get(folder); name?.startsWith(folder); name = next.get(name)) {
        yield name.slice(folder.length);
      }
    },
    [Symbol.dispose]: () => void archive.close(),
  };
}

export type NewArchive = ReturnType<typeof createArchive>;
export type Archive = ReturnType<typeof openArchive>;
