import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Settings } from './settings.ts';

type Sources = Pick<Settings, 'SECRET' | 'DATA_DIR'>;

export const secretFile = (dataDir: string) => join(dataDir, 'secret');

export const newSecret = () => randomBytes(32).toString('base64url');

/** The `SECRET` setting, or else the one kept in the data folder. */
export function findSecret({ SECRET, DATA_DIR }: Sources): string | undefined {
  const file = secretFile(DATA_DIR);
  return SECRET || (existsSync(file) && readFileSync(file, 'utf8').trim()) || undefined;
}

export function keepSecret(dataDir: string, secret: string) {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  writeFileSync(secretFile(dataDir), secret, { mode: 0o600, flush: true });
  return secret;
}

/** Makes one if there is none. */
export const loadSecret = (sources: Sources) =>
  findSecret(sources) ?? keepSecret(sources.DATA_DIR, newSecret());
