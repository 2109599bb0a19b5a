import type { FastifyInstance } from 'fastify';
import { refusal } from '#core/contract/errors.ts';
import type { Context } from '#server/context.ts';
import { keysOf, WRONG_SECRET } from '#server/keyring.ts';
import { findSecret } from '#server/secret.ts';
import { drainOnClose } from './drain.ts';
import { shedOverload } from './overload.ts';

/** What an operator watches. Call it before adding routes, so that its hooks cover them all. */
export async function mountOps(app: FastifyInstance, ctx: Context) {
  const { settings, log } = ctx;
  await shedOverload(app, settings);
  drainOnClose(app);

  if (settings.METRICS_TOKEN) {
    const { mountMetrics } = await import('./metrics.ts');
    mountMetrics(app, ctx, settings.METRICS_TOKEN);
  }

  if (log.isLevelEnabled('debug')) {
    app.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, next) => {
      // The route's pattern and never the URL, whose query can hold a position.
      log.debug(
        { method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) },
        'Answered',
      );
      next();
    });
  }

  const secret = findSecret(settings);
  app.get('/healthz', () => ({ status: 'ok' }));
  app.get('/readyz', async () => {
    try {
      // Also takes out of service a node that was left running through a change of secret.
      if (!(await keysOf(ctx.db.read, secret))) throw new Error(WRONG_SECRET);
      return { status: 'ok' };
    } catch (err) {
      log.warn({ err }, 'Not ready');
      throw refusal('unavailable', { retryAfterSeconds: 2 });
    }
  });
}
