import type { Feature } from '#server/feature.ts';
import { mountDeletePage } from './delete-page.ts';
import { mountLegalPages } from './legal-pages.ts';
import { handlers } from './routes.ts';

export const account: Feature = {
  handlers,
  async mount(app, ctx) {
    mountLegalPages(app, ctx);
    await mountDeletePage(app, ctx);
  },
};
