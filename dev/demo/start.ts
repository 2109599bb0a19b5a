import { randomBytes } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { getCountries } from 'libphonenumber-js';
import type { Point } from '#core/geo.ts';
import { startTown, type Town } from '#dev/town/index.ts';
import { diskPhotoStore } from '#server/adapters/disk-photos.ts';
import { addPlaces } from '#server/features/places/import/store.ts';
import { startServer, type Server } from '#server/server.ts';
import type { Settings } from '#server/settings.ts';
import { BAR_MARKUP, serveBar } from './bar.ts';
import { keptClock } from './clock.ts';
import { demoOutbox } from './outbox.ts';
import { addDemoRoutes } from './routes.ts';
import { followPings } from './visitors.ts';

interface DemoOptions {
  settings: Settings;
  webRoot?: string;
  /** Leave the residents out. */
  empty?: boolean;
  /** An imported town's middle. Visitors start there, wherever their browser is. */
  centre?: Point;
  print?: (line: string) => void;
}

/** The real server, with a movable clock, an outbox in place of the world, residents and the bar. */
export async function startDemo({
  settings,
  webRoot,
  empty,
  centre,
  print = console.log,
}: DemoOptions) {
  const dataDir = settings.DATA_DIR;
  await mkdir(dataDir, { recursive: true });
  const key = randomBytes(12).toString('base64url');
  const clock = keptClock(dataDir);
  const outbox = demoOutbox(print);
  const { promise: running, resolve } = Promise.withResolvers<{ server: Server; town?: Town }>();

  const server = await startServer(
    {
      ...settings,
      SMS_COUNTRIES: getCountries(),
      lifted: { networkLimits: true, simulatedPings: true, openLasts: true },
    },
    { ...outbox.ports, clock, photos: diskPhotoStore(join(dataDir, 'photos')) },
    {
      webRoot,
      head: BAR_MARKUP,
      async mount(app) {
        if (!empty)
          followPings(app, async (at, member) => (await running).town?.visitorAt(at, member));
        await serveBar(app);
        await app.register(
          async (api) => addDemoRoutes(api, { key, centre, clock, outbox, running }),
          {
            prefix: '/api/dev',
          },
        );
      },
    },
  );

  const town = empty
    ? undefined
    : startTown({
        url: server.url,
        dataDir,
        now: clock.now,
        codeSentTo: outbox.codeSentTo,
        addPlaces: (places) => addPlaces(server.ctx.db, places, 'simulation'),
        onError: (err) => server.ctx.log.error({ err }, 'a resident failed'),
      });
  resolve({ server, town });

  return {
    url: server.url,
    ctx: server.ctx,
    key,
    async close() {
      await town?.close();
      await server.close();
    },
  };
}
