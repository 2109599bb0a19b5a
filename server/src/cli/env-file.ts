import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseEnv } from 'node:util';
import { OperatorError } from '#server/operator-error.ts';
import { readSettings, SETTING_NAMES, type Environment } from '#server/settings.ts';

export const ENV_FILE = '.env';

/** Lines that the parser would pass over, or read otherwise than their writer meant. */
const MISTAKES: [RegExp, string][] = [
  [/[\0\uFFFD]/, 'is not UTF-8. Save the file as UTF-8'],
  [/^(?!(export )?\w+ *=)/, 'must look like NAME=value'],
  [/^[^=]*= *[“”‘’«]/, 'has curly quotes. Use straight ones'],
  [/^[^=]*= *(["'`])(?!((?!\1).)*\1\s*(#|$))/, 'must end where its quote closes'],
  [/^[^=]*= *(?!["'` ])[^#]*[^\s#]#/, 'has a # in its value. Put the value in quotes'],
];

export function parseEnvFile(bytes: Uint8Array): Environment {
  const values: Environment = {};
  const lines = new TextDecoder().decode(bytes).split(/\r\n?|\n/);
  for (const [index, line] of lines.map((text) => text.trim()).entries()) {
    if (!line || line.startsWith('#')) continue;
    const refuse = (why: string) => new OperatorError(`Line ${index + 1} of ${ENV_FILE} ${why}.`);

    const mistake = MISTAKES.find(([pattern]) => pattern.test(line));
    if (mistake) throw refuse(mistake[1]);
    for (const [name, value] of Object.entries(parseEnv(line))) {
      const meant = SETTING_NAMES.find((known) => known === name.toUpperCase()) ?? name;
      if (meant !== name) throw refuse(`must spell ${meant} in capitals`);
      values[name] = value;
    }
  }
  return values;
}

export const readEnvFile = () => (existsSync(ENV_FILE) ? parseEnvFile(readFileSync(ENV_FILE)) : {});

/** The environment wins over the file. */
export const readEnvironment = (): Environment => ({ ...readEnvFile(), ...process.env });

export const loadSettings = () => readSettings(readEnvironment());

/** In the wrong folder, a command would work on a new, empty town and seem to have succeeded. */
export function loadTownSettings() {
  const settings = loadSettings();
  if (!existsSync(ENV_FILE) && !process.env.DATA_DIR && !settings.DATABASE_URL) {
    console.error(
      `There is no ${ENV_FILE} here, so this uses ${resolve(settings.DATA_DIR)}. If your town is elsewhere, run it in that folder.`,
    );
  }
  return settings;
}
