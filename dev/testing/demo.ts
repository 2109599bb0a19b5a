import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startDemo } from '#dev/demo/start.ts';
import { readSettings, type Environment } from '#server/settings.ts';

type Options = Omit<Parameters<typeof startDemo>[0], 'settings' | 'print'> & { env?: Environment };

/** The demo on a free port and an empty data folder. `printed` holds what a terminal would show. */
export async function startTestDemo({ env, ...options }: Options) {
  const folder = await mkdtemp(join(tmpdir(), 'proximity-demo-'));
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
