import type { authRoutes } from '#core/auth/contract.ts';
import { assertOwnOrigin, clearTokenCookie, setTokenCookie } from '#server/http/credentials.ts';
import type { Handlers } from '#server/http/handler.ts';
import { contactOf } from '#server/settings.ts';
import { sendCode } from './codes.ts';
import { endSignIn, listSignIns, signIn } from './sessions.ts';

export const handlers: Handlers<typeof authRoutes> = {
  'GET /server': ({ settings, sms }) => ({
    name: settings.TOWN_NAME,
    contact: contactOf(settings) ?? null,
    phoneSignIn: sms !== undefined,
  }),

  'POST /auth/code': async (ctx, { body, request }) => ({
    challenge: await sendCode(ctx, body, request.ip),
  }),

  async 'POST /auth/session'(ctx, { body, request, reply }) {
    if (!body.cookie) return signIn(ctx, body);
    assertOwnOrigin(ctx, request);
    const { token, ...member } = await signIn(ctx, body);
    setTokenCookie(ctx, reply, token);
    return member;
  },

  async 'DELETE /auth/session'(ctx, { viewer, reply }) {
    await endSignIn(ctx, viewer, { key: viewer.sessionKey });
    clearTokenCookie(ctx, reply);
  },

  'GET /me/sign-ins': async (ctx, { viewer }) => ({
    items: await listSignIns(ctx, viewer),
    next: null,
  }),

  'DELETE /me/sign-ins/:id': (ctx, { viewer, params }) => endSignIn(ctx, viewer, params),
};
