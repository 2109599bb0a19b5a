import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY } from '#core/time.ts';
import { keptClock } from '#dev/demo/clock.ts';
import { startDemo } from '#dev/demo/start.ts';
import { readSettings, type Environment } from '#server/settings.ts';

type Options = Omit<Parameters<typeof startDemo>[0], 'settings' | 'print'> & { env?: Environment };

const A_MONDAY_MORNING = Date.parse('2024-01-01T09:00:00Z');
const WEEK = 7 * DAY;

/** The demo on a free port and an empty data folder. `printed` holds what a terminal would show. */
export async function startTestDemo({ env, ...options }: Options) {
  const folder = await mkdtemp(join(tmpdir(), 'proximity-demo-'));
  // Residents live by the hour and the weekday, so every test meets them next Monday morning.
  keptClock(folder).advance(WEEK - ((Date.now() - A_MONDAY_MORNING) % WEEK));
  const quiet = { LOG_LEVEL: 'warn', MAX_LAG_MS: '0', MAP_TILES_URL: 'none' };
  const settings = readSettings({ PORT: '0', DATA_DIR: folder, ...quiet, ...env });
  const printed: string[] = [];
  const start = () => startDemo({ ...options, settings, print: (line) => printed.push(line) });
  let running = await start();
  const demo = {
    ...running,
    printed,
    async restart() {
      await running.close();
      running = await start();
      Object.assign(demo, running, { close: demo.close });
    },
    async close() {
      await running.close();
      await rm(folder, { recursive: true });
    },
  };
  return demo;
}
