import type { FastifyInstance } from 'fastify';
import { refusal } from '#core/contract/errors.ts';
import type { Context } from '#server/context.ts';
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

  app.get('/healthz', () => ({ status: 'ok' }));
  app.get('/readyz', async () => {
    try {
      await ctx.db.read.selectFrom('migrations').select('name').limit(1).execute();
      return { status: 'ok' };
    } catch (err) {
      log.warn({ err }, 'The database does not answer');
      throw refusal('unavailable', { retryAfterSeconds: 2 });
    }
  });
}
