import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { refusal } from '#core/contract/errors.ts';
import type { Access, Method, Route } from '#core/contract/route.ts';
import { routes } from '#core/contract/routes.ts';
import type { RouteKey } from '#core/contract/types.ts';
import { LIMITS } from '#core/limits.ts';
import type { Viewer } from '#server/access/viewer.ts';
import type { Context } from '#server/context.ts';
import type { Feature } from '#server/feature.ts';
import { authenticate } from '#server/features/auth/authenticate.ts';
import { tokenOf } from './credentials.ts';
import type { Download } from './handler.ts';

/** Each handler's own types are checked where it is written, by `Handlers`. */
type AnyHandler = (ctx: Context, call: object) => unknown;

async function admit(ctx: Context, access: Access, request: FastifyRequest): Promise<Viewer> {
  const viewer = await authenticate(ctx, tokenOf(ctx, request));
  if (!viewer) throw refusal('signed_out');
  if (access === 'member' && !viewer.onboarded) throw refusal('not_onboarded');
  if (access === 'moderator' && !viewer.moderator) throw refusal('forbidden');
  return viewer;
}

function sendFile(reply: FastifyReply, type: string, { content, fileName }: Download) {
  if (fileName) reply.header('content-disposition', `attachment; filename="${fileName}"`);
  return reply.type(type).send(content);
}

function addRoute(api: FastifyInstance, ctx: Context, key: RouteKey, handler: AnyHandler) {
  const route: Route = routes[key];
  const [method, url] = key.split(' ') as [Method, string];
  api.route({
    method,
    url,
    bodyLimit: route.upload ? LIMITS.photo.bytes : LIMITS.jsonBytes,
    config: { contract: route },
    schema: {
      ...(route.params && { params: route.params }),
      ...(route.query && { querystring: route.query }),
      ...(route.body && { body: route.body }),
      ...(route.response && { response: { 200: route.response } }),
    },
    // Before the body is read, so that a stranger cannot make the server take a large one.
    async onRequest(request, reply) {
      reply.header('cache-control', 'private, no-store').header('x-server-time', ctx.clock.now());
      if (route.access === 'public') return;
      request.setDecorator('viewer', await admit(ctx, route.access, request));
    },
    async handler(request, reply) {
      const { params, query } = request;
      const body = route.upload ? (request.body ?? Buffer.alloc(0)) : request.body;
      const viewer = request.getDecorator('viewer');
      const answer = await handler(ctx, { viewer, params, query, body, request, reply });
      if (route.download) return sendFile(reply, route.download, answer as Download);
      return route.response ? answer : reply.code(204).send();
    },
  });
}

/** Serves the contract's routes. Each is closed unless its `access` admits the caller. */
export async function mountApi(app: FastifyInstance, ctx: Context, features: Feature[]) {
  const handlers = features.flatMap(
    (feature) => Object.entries(feature.handlers) as [RouteKey, AnyHandler][],
  );
  const mount = (uploads: boolean, readBodies: (api: FastifyInstance) => void) =>
    app.register(
      (api, _options, done) => {
        api.decorateRequest('viewer').removeAllContentTypeParsers();
        readBodies(api);
        for (const [key, handler] of handlers) {
          if ('upload' in routes[key] === uploads) addRoute(api, ctx, key, handler);
        }
        done();
      },
      { prefix: '/api' },
    );

  await mount(true, (api) => {
    api.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) =>
      done(null, bytes),
    );
  });
  await mount(false, (api) => {
    const parse = api.getDefaultJsonParser('error', 'error');
    // Many clients name JSON on every request, also on those with nothing to say.
    api.addContentTypeParser<string>(
      'application/json',
      { parseAs: 'string' },
      (request, text, done) => void parse(request, text || '{}', done),
    );
  });
}
