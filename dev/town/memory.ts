import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Point } from '#core/geo.ts';
import type { Language } from '#core/languages.ts';
import type { Venue } from './venues.ts';

/** A neighbourhood that the residents have lived in. */
export interface Site {
  centre: Point;
  timeZone: string;
  venues: Venue[];
  /** The latest Moment of each line of the programme. */
  hosted: Record<number, { id: string; endsAt: string; language: Language }>;
}

export interface Memory {
  /** Of bios and titles: that of the latest visitor. */
  language: Language;
  /** Where the latest visitor arrived. */
  arrival?: Point;
  /** When the newest visitor first pinged. */
  newcomerAt?: number;
  sites: Site[];
  /** By place in the cast. `language` is the profile's, once it is complete. */
  accounts: Record<number, { id: string; token?: string; language?: Language }>;
  /** The latest last. */
  visitors: { id: string; point: Point; language: Language }[];
}

export const isVisitor = (memory: Memory, id: string) =>
  Object.values(memory.accounts).every((account) => account.id !== id);

export const languageOf = (memory: Memory, id: string) =>
  memory.visitors.find((visitor) => visitor.id === id)?.language ?? memory.language;

/** What the town knows across restarts. The rest is on the server, as for any member. */
export function openMemory(dataDir: string) {
  const file = join(dataDir, 'town.json');
  const memory: Memory = existsSync(file)
    ? (JSON.parse(readFileSync(file, 'utf8')) as Memory)
    : { language: 'en', sites: [], accounts: {}, visitors: [] };
  function save() {
    writeFileSync(`${file}.part`, JSON.stringify(memory), { mode: 0o600, flush: true });
    renameSync(`${file}.part`, file);
  }
  return { memory, save };
}
