import { readFileSync } from 'node:fs';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';
import { LANGUAGES, type Language } from '#core/languages.ts';
import type { Context } from '#server/context.ts';
import { html, Html } from './html.ts';

const style = new Html(
  `<style>${readFileSync(new URL('page.css', import.meta.url), 'utf8')}</style>`,
);

const TYPEFACE = '@fontsource-variable/figtree/files/figtree-latin-wght-normal.woff2';

export function mountTypeface(app: FastifyInstance) {
  const bytes = readFileSync(new URL(import.meta.resolve(TYPEFACE)));
  app.get('/figtree.woff2', (_request, reply) =>
    reply.type('font/woff2').header('cache-control', 'public, max-age=604800').send(bytes),
  );
}

const FOOTER = {
  '/legal/terms': { en: 'Terms', fr: 'Conditions' },
  '/legal/privacy': { en: 'Privacy', fr: 'Confidentialité' },
  '/legal/child-safety': { en: 'Child safety', fr: 'Protection des mineurs' },
  '/delete-account': { en: 'Delete an account', fr: 'Supprimer un compte' },
};

/** The language that `?lang=` names, or else the browser's. */
export function pageLanguage({ headers, query }: FastifyRequest): Language {
  const wanted =
    (query as { lang?: unknown }).lang ?? new Negotiator({ headers }).language([...LANGUAGES]);
  return LANGUAGES.find((language) => language === wanted) ?? 'en';
}

interface Page {
  language: Language;
  title: string;
  head?: Html;
  body: Html;
}

/** Sends a light public page, with no script. */
export function sendPage({ settings }: Context, reply: FastifyReply, page: Page) {
  const { language, title, head, body } = page;
  const links = Object.entries(FOOTER).map(
    ([path, label]) => html`<a href="${path}?lang=${language}">${label[language]}</a>`,
  );
  const { markup } = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · ${settings.TOWN_NAME}</title>
        ${head} ${style}
      </head>
      <body>
        <header><a href="/">${settings.TOWN_NAME}</a></header>
        <main>${body}</main>
        <footer>${links}</footer>
      </body>
    </html>`;
  return reply.type('text/html; charset=utf-8').header('cache-control', 'no-store').send(markup);
}
