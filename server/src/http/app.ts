import { IncomingMessage, ServerResponse } from 'node:http';
import { Socket } from 'node:net';
import cookie from '@fastify/cookie';
import Fastify from 'fastify';
import helmet from 'helmet';
import { LIMITS } from '#core/limits.ts';
import { MINUTE } from '#core/time.ts';
import type { Context } from '#server/context.ts';
import { errorSender } from './errors.ts';
import { validatorCompiler } from './parse-requests.ts';
import { serializerCompiler } from './write-answers.ts';

const helmetFor = ({ MAP_TILES_URL }: Context['settings']) =>
  helmet({
    // With `no-referrer`, a browser would also blank the Origin of our own requests.
    referrerPolicy: { policy: 'same-origin' },
    contentSecurityPolicy: {
      directives: {
        connectSrc: ["'self'", 'blob:', 'data:', URL.parse(MAP_TILES_URL)?.origin ?? "'self'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        workerSrc: ["'self'", 'blob:'],
        // The demo is served in clear, also to phones on the local network.
        upgradeInsecureRequests: null,
      },
    },
  });

/** They are the same for every answer, so helmet is asked once. */
function securityHeadersFor(settings: Context['settings']) {
  const sample = new ServerResponse(new IncomingMessage(new Socket()));
  helmetFor(settings)(sample.req, sample, () => undefined);
  return { ...sample.getHeaders() };
}

/** Fastify with what every route shares: limits, headers, schemas and the shape of errors. */
export async function createApp({ settings, log }: Context) {
  const sendError = errorSender(log);
  const app = Fastify({
    // Fastify's own lines hold the URL, and a URL may hold a position.
    logger: false,
    trustProxy: settings.TRUST_PROXY,
    bodyLimit: LIMITS.jsonBytes,
    requestTimeout: 5 * MINUTE,
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  const securityHeaders = securityHeadersFor(settings);
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(securityHeaders);
    done();
  });
  await app.register(cookie);
  return app;
}
