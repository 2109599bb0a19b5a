import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { refusal } from '#core/contract/errors.ts';
import { SECOND } from '#core/time.ts';
import type { Context } from '#server/context.ts';
import { isSameSecret } from '#server/same-secret.ts';
import { latestDaily } from './backup/daily.ts';

const OUTBOX_TABLES = ['notices', 'pushQueue', 'mailQueue'] as const;

function measureTraffic(app: FastifyInstance, registry: Registry) {
  const latency = new Histogram({
    name: 'proximity_request_seconds',
    help: 'Time taken to answer a request.',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.002, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 1, 5],
    registers: [registry],
  });
  app.addHook('onResponse', ({ method, routeOptions }, reply, next) => {
    const route = routeOptions.url ?? 'other';
    latency.observe({ method, route, status: reply.statusCode }, reply.elapsedTime / SECOND);
    next();
  });

  const sockets = new Gauge({
    name: 'proximity_sockets',
    help: 'WebSockets open on this node.',
    registers: [registry],
  });
  app.server.on('upgrade', (_request, socket) => {
    sockets.inc();
    socket.once('close', () => sockets.dec());
  });
}

function measureBacklog({ db, clock }: Context, registry: Registry) {
  const jobLag = new Gauge({
    name: 'proximity_job_lag_seconds',
    help: 'How long ago a job fell due, or 0 if it has run since.',
    labelNames: ['name'],
    registers: [registry],
  });
  const outboxDepth = new Gauge({
    name: 'proximity_outbox_depth',
    help: 'Notifications, pushes and mails waiting to be sent.',
    labelNames: ['queue'],
    registers: [registry],
  });

  return async function refresh() {
    jobLag.reset();
    outboxDepth.reset();
    for (const { name, dueAt } of await db.read.selectFrom('jobs').selectAll().execute()) {
      jobLag.set({ name }, Math.max(0, clock.now() - dueAt) / SECOND);
    }
    for (const queue of OUTBOX_TABLES) {
      const { depth } = await db.read
        .selectFrom(queue)
        .select((row) => row.fn.countAll<number>().as('depth'))
        .executeTakeFirstOrThrow();
      outboxDepth.set({ queue }, depth);
    }
  };
}

function measureBackups(folder: string, registry: Registry) {
  new Gauge({
    name: 'proximity_backup_age_seconds',
    help: 'How long ago the latest daily backup was made.',
    registers: [registry],
    async collect() {
      this.set(((await latestDaily(folder))?.ageMs ?? Infinity) / SECOND);
    },
  });
}

export function mountMetrics(app: FastifyInstance, ctx: Context, token: string) {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  measureTraffic(app, registry);
  if (ctx.settings.BACKUP_DIR) measureBackups(ctx.settings.BACKUP_DIR, registry);
  const refreshBacklog = measureBacklog(ctx, registry);

  app.get('/metrics', async ({ headers }, reply) => {
    if (!isSameSecret(headers.authorization ?? '', `Bearer ${token}`)) throw refusal('not_found');
    // While the database is down, the other figures still tell what members are going through.
    await refreshBacklog().catch((err: unknown) => ctx.log.warn({ err }, 'No backlog metrics'));
    return reply.type(registry.contentType).send(await registry.metrics());
  });
}
