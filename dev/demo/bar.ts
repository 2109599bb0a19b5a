import { readdir, readFile } from 'node:fs/promises';
import { stripTypeScriptTypes } from 'node:module';
import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';

const FOLDER = join(import.meta.dirname, '../bar');

/** What the demo adds to the app's page. A module in the head runs before the app's own script. */
export const BAR_MARKUP =
  '<link rel="stylesheet" href="/demo/bar.css"><script type="module" src="/demo/index.ts"></script>';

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
