import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import serveStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { refusal } from '#core/contract/errors.ts';

/** The export puts a hash of a file's content in its name. */
const HASHED = /[.-][0-9a-f]{32}\b/;

export interface WebApp {
  /** The exported web app. Without it, only the API and the public pages are served. */
  webRoot?: string;
  /** Markup for the page's head, ahead of the app's own script. */
  head?: string;
}

const wantsScreen = ({ method, url, headers }: FastifyRequest) =>
  method === 'GET' && !url.startsWith('/api/') && Boolean(headers.accept?.includes('text/html'));

/** Serves the app's files, and its page for every screen's address. */
export async function mountWebApp(app: FastifyInstance, { webRoot, head = '' }: WebApp) {
  async function sendApp(_request: FastifyRequest, reply: FastifyReply) {
    if (!webRoot) throw refusal('not_found');
    const page = await readFile(join(webRoot, 'index.html'), 'utf8');
    return reply
      .type('text/html; charset=utf-8')
      .header('cache-control', 'no-cache')
      .send(page.replace('</head>', () => `${head}</head>`));
  }

  app.get('/', sendApp).get('/index.html', sendApp);
  app.setNotFoundHandler((request, reply) => {
    if (!wantsScreen(request)) throw refusal('not_found');
    return sendApp(request, reply);
  });
  if (!webRoot) return;
  await app.register(serveStatic, {
    root: webRoot,
    index: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, path) {
      reply.header(
        'cache-control',
        HASHED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
}
