import type { Feature } from '#server/feature.ts';
import { closeCities } from './cities/held.ts';
import { handlers } from './routes.ts';
import { mountTiles } from './tiles.ts';

export const places: Feature = {
  handlers,
  mount(app, ctx) {
    mountTiles(app, ctx);
    app.addHook('onClose', () => closeCities(ctx));
  },
};
