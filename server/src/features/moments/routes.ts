import { refusal } from '#core/contract/errors.ts';
import type { momentsRoutes } from '#core/moments/contract.ts';
import { glimpsePhotoId } from '#server/access/glimpses.ts';
import type { Viewer } from '#server/access/viewer.ts';
import type { Context } from '#server/context.ts';
import { readPhoto } from '#server/features/profile/photo-files.ts';
import type { Handlers } from '#server/http/handler.ts';
import { actOn, type Action } from './act.ts';
import { hostAgain } from './again.ts';
import { loadAlerts, saveAlerts } from './alerts.ts';
import { calendarFile } from './calendar.ts';
import { editMoment } from './editing.ts';
import { invite, removeGuest } from './guests.ts';
import { acceptHandover, dropHandover, offerHandover } from './handover.ts';
import { cancel, createMoment } from './hosting.ts';
import { join, joinWaitlist, leave, say } from './joining.ts';
import { loadMoment } from './load.ts';
import { listMine, listPrompts } from './mine.ts';
import { listNearby } from './nearby.ts';
import { originOf } from './origin.ts';
import { loadWishes, saveWishes } from './stay-in-touch.ts';
import { suggestMoments } from './suggestions.ts';
import { requireMoment } from './visible.ts';

async function act(ctx: Context, call: { viewer: Viewer; params: { id: string } }, action: Action) {
  await actOn(ctx, call.viewer.key, call.params.id, action);
  return loadMoment(ctx, call.viewer.key, call.params.id);
}

export const handlers: Handlers<typeof momentsRoutes> = {
  'GET /moments': (ctx, { viewer, query }) => listNearby(ctx, viewer.key, query),
  'GET /moments/mine': (ctx, { viewer, query }) => listMine(ctx, viewer.key, query.cursor),
  'GET /moments/prompts': (ctx, { viewer }) => listPrompts(ctx, viewer.key),
  'GET /moments/suggestions': (ctx, { viewer, query }) => suggestMoments(ctx, viewer, query),
  'GET /moments/:id': (ctx, { viewer, params }) => loadMoment(ctx, viewer.key, params.id),

  'POST /moments': async (ctx, { viewer, body }) =>
    loadMoment(ctx, viewer.key, await createMoment(ctx, viewer.key, body)),
  'POST /moments/:id/again': async (ctx, { viewer, params, body }) =>
    loadMoment(ctx, viewer.key, await hostAgain(ctx, viewer.key, params.id, body)),
  async 'PATCH /moments/:id'(ctx, { viewer, params, body }) {
    await editMoment(ctx, viewer.key, params.id, body);
    return loadMoment(ctx, viewer.key, params.id);
  },

  'POST /moments/:id/cancel': (ctx, call) => act(ctx, call, cancel),
  'POST /moments/:id/join': (ctx, call) => act(ctx, call, join),
  'POST /moments/:id/waitlist': (ctx, call) => act(ctx, call, joinWaitlist),
  'POST /moments/:id/leave': (ctx, call) => act(ctx, call, leave),
  'POST /moments/:id/coming': (ctx, call) => act(ctx, call, say('coming')),
  'POST /moments/:id/here': (ctx, call) => act(ctx, call, say('here')),
  'POST /moments/:id/invitations': (ctx, call) => act(ctx, call, invite(call.body.personIds)),
  'DELETE /moments/:id/guests/:personId': (ctx, call) =>
    act(ctx, call, removeGuest(call.params.personId)),
  'PUT /moments/:id/handover': (ctx, call) => act(ctx, call, offerHandover(call.body.personId)),
  'POST /moments/:id/handover/accept': (ctx, call) => act(ctx, call, acceptHandover),
  'DELETE /moments/:id/handover': (ctx, call) => act(ctx, call, dropHandover),

  'GET /moments/:id/stay-in-touch': (ctx, { viewer, params }) =>
    loadWishes(ctx, viewer.key, params.id),
  async 'PUT /moments/:id/stay-in-touch'(ctx, { viewer, params, body }) {
    await saveWishes(ctx, viewer.key, params.id, body.personIds);
    return loadMoment(ctx, viewer.key, params.id);
  },

  async 'GET /moments/:id/host-photo'(ctx, { viewer, params }) {
    const { hostKey } = await requireMoment(ctx.db.read, viewer.key, params.id, ctx.clock.now());
    const photoId = await glimpsePhotoId(ctx, viewer.key, hostKey);
    if (!photoId) throw refusal('not_found');
    return readPhoto(ctx, photoId, 'small');
  },
  'GET /moments/:id/calendar.ics': (ctx, { viewer, params, request }) =>
    calendarFile(ctx, viewer, params.id, originOf(ctx, request)),

  'GET /me/alerts': ({ db }, { viewer }) => loadAlerts(db.read, viewer.key),
  'PUT /me/alerts': ({ db }, { viewer, body }) =>
    db.write((sql) => saveAlerts(sql, viewer.key, body)),
};
