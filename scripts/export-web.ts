// Builds the web app: `node scripts/export-web.ts dist/web`.
import { execFileSync } from 'node:child_process';
import { globSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { minify } from 'terser';
import { addMapWorker } from './map-worker.ts';
import { finishWebApp } from './web-app/finish.ts';

const folder = resolve(process.argv[2] ?? 'dist/web');

/** The two levels above take twenty times as long. */
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

/** The server sends these copies as they are, so it compresses nothing while members wait. */
async function precompress(file: string) {
  const bytes = await readFile(file);
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, BROTLI));
}

/** Metro shortens names module by module. Over the whole file they repeat, which gzip rewards. */
async function shortenNames(file: string) {
  const { code } = await minify(await readFile(file, 'utf8'), { compress: false });
  await writeFile(file, code!);
}

const exported = (pattern: string) =>
  globSync(pattern, { cwd: folder }).map((file) => join(folder, file));

execFileSync(
  process.execPath,
  ['node_modules/expo/bin/cli', 'export', '--platform', 'web', '--output-dir', folder],
  {
    stdio: 'inherit',
    // The .env file holds the server's secrets, and one web build must suit every server.
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' },
  },
);
await Promise.all(exported('_expo/static/js/web/entry-*.js').map(shortenNames));
await addMapWorker(folder);
await finishWebApp(folder);
await Promise.all(exported('**/*.{js,mjs,css,svg,ttf}').map(precompress));
