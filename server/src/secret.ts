import { hash, randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Settings } from './settings.ts';

export type SecretSources = Pick<Settings, 'SECRET' | 'DATA_DIR'>;

export const secretFile = (dataDir: string) => join(dataDir, 'secret');

export const newSecret = () => randomBytes(32).toString('base64url');

/** Tells one secret from another, and gives neither away. */
export const digestOf = (secret: string) => hash('sha256', secret);

/** The `SECRET` setting, or else the one kept in the data folder. */
export function findSecret({ SECRET, DATA_DIR }: SecretSources): string | undefined {
  const file = secretFile(DATA_DIR);
  return SECRET || (existsSync(file) && readFileSync(file, 'utf8').trim()) || undefined;
}

export function keepSecret(dataDir: string, secret: string) {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  writeFileSync(secretFile(dataDir), secret, { mode: 0o600, flush: true });
  return secret;
}

/** Makes one if there is none. */
export const loadSecret = (sources: SecretSources) =>
  findSecret(sources) ?? keepSecret(sources.DATA_DIR, newSecret());
