import type { profileRoutes } from '#core/profile/contract.ts';
import type { Handlers } from '#server/http/handler.ts';
import { saveProfile, setLanguage } from './actions.ts';
import { addPhoto, orderPhotos, removeOwnPhoto } from './photos.ts';
import { loadMe, loadPhoto } from './queries.ts';

export const handlers: Handlers<typeof profileRoutes> = {
  'GET /me': (ctx, { viewer }) => loadMe(ctx, viewer),

  async 'PUT /me/profile'(ctx, { viewer, body }) {
    await saveProfile(ctx, viewer, body);
    return loadMe(ctx, viewer);
  },

  async 'PUT /me/language'(ctx, { viewer, body }) {
    await setLanguage(ctx, viewer, body.language);
    return loadMe(ctx, viewer);
  },

  'POST /me/photos': (ctx, { viewer, body, query }) => addPhoto(ctx, viewer, body, query.replaces),

  async 'PUT /me/photos/order'(ctx, { viewer, body }) {
    await orderPhotos(ctx, viewer, body.ids);
    return loadMe(ctx, viewer);
  },

  async 'DELETE /me/photos/:id'(ctx, { viewer, params }) {
    await removeOwnPhoto(ctx, viewer, params.id);
    return loadMe(ctx, viewer);
  },

  'GET /photos/:id': (ctx, { viewer, params, query }) =>
    loadPhoto(ctx, viewer, params.id, query.size),
};
