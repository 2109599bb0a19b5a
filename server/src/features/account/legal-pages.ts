import type { FastifyInstance } from 'fastify';
import type { Context } from '#server/context.ts';
import { html } from '#server/http/html.ts';
import { pageLanguage, sendPage } from '#server/http/page.ts';
import { contactOf } from '#server/settings.ts';
import { legalEn } from './legal-en.ts';
import { legalFr } from './legal-fr.ts';

const TEXTS = { en: legalEn, fr: legalFr };

export function mountLegalPages(app: FastifyInstance, ctx: Context) {
  const { TOWN_NAME, OPERATOR_NAME = TOWN_NAME } = ctx.settings;
  const email = contactOf(ctx.settings);
  const contact = html`<p>
    ${OPERATOR_NAME}${email && html`, <a href="mailto:${email}">${email}</a>`}
  </p>`;

  for (const name of ['terms', 'privacy', 'child-safety'] as const) {
    app.get(`/legal/${name}`, (request, reply) => {
      const language = pageLanguage(request);
      const { title, sections } = TEXTS[language][name];
      const body = html`<h1>${title}</h1>
        ${Object.entries(sections).map(
          ([heading, text]) =>
            html`<h2>${heading}</h2>
              ${[text].flat().map((paragraph) => html`<p>${paragraph}</p>`)}`,
        )}
        <h2>${TEXTS[language].contact}</h2>
        ${contact}`;
      return sendPage(ctx, reply, { language, title, body });
    });
  }
}
