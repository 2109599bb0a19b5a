import { startServer } from '#server/server.ts';
import { CHECKS } from './checks/index.ts';
import { claimData } from './claim.ts';
import { startDailyBackups } from './daily-backups.ts';
import { loadSettings } from './env-file.ts';
import { releaseMemoryWhenIdle } from './idle-memory.ts';
import { mailOf, photoStoreOf, pushOf, smsOf } from './ports.ts';
import { stopOnSignal } from './stop.ts';
import { webRootOf } from './web-app.ts';

export async function serve() {
  const settings = loadSettings();
  for (const check of CHECKS) await check.require?.(settings);
  const lock = await claimData(settings, 'serve');
  const server = await startServer(
    settings,
    {
      clock: Date,
      mail: mailOf(settings),
      sms: smsOf(settings),
      push: pushOf(settings),
      photos: photoStoreOf(settings),
    },
    { webRoot: await webRootOf(settings) },
  );
  const backups = startDailyBackups(server.ctx);

  const { log } = server.ctx;
  if (!settings.PUBLIC_URL?.startsWith('https:')) {
    log.warn('PUBLIC_URL is not an https address, and browsers give no location without HTTPS');
  }
  releaseMemoryWhenIdle();
  stopOnSignal(async () => {
    log.info('Stopping');
    backups?.stop();
    await server.close();
    lock?.[Symbol.dispose]();
    log.info('Stopped');
  });
  log.info({ url: server.url, database: server.ctx.db.engine }, 'Ready');
}
