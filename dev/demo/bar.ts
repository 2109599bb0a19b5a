import { readdir, readFile } from 'node:fs/promises';
import { stripTypeScriptTypes } from 'node:module';
import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';
import type { Point } from '#core/geo.ts';
import { PARIS } from '#core/places/paris.ts';

const FOLDER = join(import.meta.dirname, '../bar');

const pointTag = (name: string, { lat, lng }: Point) =>
  `<meta name="demo-${name}" content="${lat},${lng}">`;

/** What the demo adds to the app's page. A module in the head runs before the app's own script. */
export const barMarkup = ({ town, empty }: { town?: Point; empty?: boolean }) =>
  [
    town ? pointTag('town', town) : pointTag('fallback', PARIS),
    empty ? '' : '<meta name="demo-residents">',
    '<link rel="stylesheet" href="/demo/bar.css">',
    '<script type="module" src="/demo/index.ts"></script>',
  ].join('');

/** The bar's modules import only each other, so a browser runs them once their types are gone. */
export async function serveBar(app: FastifyInstance) {
  for (const name of await readdir(FOLDER)) {
    app.get(`/demo/${name}`, async (_request, reply) => {
      const source = await readFile(join(FOLDER, name), 'utf8');
      reply.header('cache-control', 'no-cache');
      if (name.endsWith('.css')) return reply.type('text/css').send(source);
      return reply.type('text/javascript; charset=utf-8').send(stripTypeScriptTypes(source));
    });
  }
}
