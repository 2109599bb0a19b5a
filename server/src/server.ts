import type { FastifyInstance } from 'fastify';
import type { DestinationStream } from 'pino';
import type { Context, Ports } from './context.ts';
import type { OnQuery } from './db/database.ts';
import { migrate } from './db/migrate.ts';
import { openDatabase } from './db/open.ts';
import { openBus } from './events/open-bus.ts';
import type { Feature } from './feature.ts';
import { features } from './features/index.ts';
import { mountApi } from './http/api.ts';
import { createApp } from './http/app.ts';
import { mountOpenApi } from './http/openapi.ts';
import { mountTypeface } from './http/page.ts';
import { mountWebApp, type WebApp } from './http/web-app.ts';
import { startScheduler, type Scheduler } from './jobs/scheduler.ts';
import { openKeyring } from './keyring.ts';
import { mountOps } from './ops/index.ts';
import { createLogger } from './ops/log.ts';
import type { Settings } from './settings.ts';

export interface ServerOptions extends WebApp, Pick<Feature, 'mount'> {
  logTo?: DestinationStream;
  onQuery?: OnQuery;
}

export interface Server {
  /** Where it listens. */
  url: string;
  ctx: Context;
  app: FastifyInstance;
  jobs: Scheduler;
  /** Lets requests and jobs under way finish first. */
  close(): Promise<void>;
}

export async function startServer(
  settings: Settings,
  ports: Ports,
  options: ServerOptions = {},
): Promise<Server> {
  const opened = new AsyncDisposableStack();
  try {
    const log = createLogger(settings, options.logTo);
    const db = opened.adopt(await openDatabase(settings, options.onQuery), (it) => it.close());
    await migrate(db);
    const events = opened.adopt(await openBus(settings, log), (it) => it.close());
    const keys = await openKeyring(db, settings);
    const ctx: Context = { ...ports, settings, keys, db, events, log, features };

    const everyJob = features.flatMap((feature) => feature.jobs ?? []);
    const jobs = opened.adopt(await startScheduler(ctx, everyJob), (it) => it.stop());

    const app = opened.adopt(await createApp(ctx), (it) => it.close());
    await mountOps(app, ctx);
    await mountOpenApi(app);
    await mountApi(app, ctx, features);
    for (const part of [...features, options]) await part.mount?.(app, ctx);
    mountTypeface(app);
    await mountWebApp(app, options);
    const url = await app.listen({ port: settings.PORT, host: settings.HOST });
    return { url, ctx, app, jobs, close: () => opened.disposeAsync() };
  } catch (error) {
    await opened.disposeAsync();
    throw error;
  }
}
