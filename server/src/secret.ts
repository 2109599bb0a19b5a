import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Settings } from './settings.ts';

export const secretFile = (dataDir: string) => join(dataDir, 'secret');

export const newSecret = () => randomBytes(32).toString('base64url');

type Sources = Pick<Settings, 'SECRET' | 'DATA_DIR'>;

export const hasSecret = ({ SECRET, DATA_DIR }: Sources) =>
  SECRET !== undefined || existsSync(secretFile(DATA_DIR));

/** The `SECRET` setting, or else the one kept in the data folder, which the first start makes. */
export function loadSecret({ SECRET, DATA_DIR }: Sources): string {
  if (SECRET) return SECRET;
  const file = secretFile(DATA_DIR);
  const kept = existsSync(file) && readFileSync(file, 'utf8').trim();
  if (kept) return kept;
  const secret = newSecret();
  mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
  writeFileSync(file, secret, { mode: 0o600, flush: true });
  return secret;
}
