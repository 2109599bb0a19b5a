import underPressure from '@fastify/under-pressure';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { refusal } from '#core/contract/errors.ts';
import type { Settings } from '#server/settings.ts';

/** A busy server is still alive, and is when its metrics matter most. */
const ALWAYS_ANSWERED = new Set<string | undefined>(['/healthz', '/metrics']);

/** Refuses work at once that would otherwise wait until its client had given up. */
export async function shedOverload(app: FastifyInstance, settings: Settings) {
  const busy = refusal('unavailable', { retryAfterSeconds: 2 });
  const refuse = (request: FastifyRequest) =>
    ALWAYS_ANSWERED.has(request.routeOptions.url) ? undefined : busy;

  await app.register(underPressure, {
    maxEventLoopDelay: settings.MAX_LAG_MS,
    // Long enough that one slow moment is not taken for overload.
    sampleInterval: 3 * settings.MAX_LAG_MS,
    async pressureHandler(request) {
      if (refuse(request)) throw busy;
    },
  });

  // A slow database leaves the event loop idle while requests pile up. They count from when their
  // body has arrived until their answer is ready, so a slow client holds no place.
  const working = new Set<FastifyRequest>();
  app.addHook('preValidation', (request, reply, next) => {
    if (working.size >= settings.MAX_REQUESTS) return next(refuse(request));
    if (!request.headers.upgrade && !reply.raw.closed) {
      working.add(request);
      reply.raw.on('close', () => working.delete(request));
    }
    next();
  });
  app.addHook('onSend', (request, _reply, _payload, next) => {
    working.delete(request);
    next();
  });
}
