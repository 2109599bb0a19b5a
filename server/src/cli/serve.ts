import { createPushSender } from '#server/adapters/push.ts';
import { loadSecret } from '#server/secret.ts';
import { startServer } from '#server/server.ts';
import { claimData } from './database.ts';
import { loadSettings } from './env-file.ts';
import { releaseMemoryWhenIdle } from './idle-memory.ts';
import { mailOf, photosOf, smsOf } from './ports.ts';
import { stopOnSignal } from './stop.ts';
import { currentWebApp } from './web-app.ts';

export async function serve() {
  const settings = loadSettings();
  const mail = mailOf(settings);
  await claimData(settings, 'serve');

  const push = createPushSender({
    secret: loadSecret(settings),
    contact: `mailto:${settings.OPERATOR_EMAIL ?? settings.MAIL_FROM?.replace(/.*<|>/g, '')}`,
    expoAccessToken: settings.EXPO_ACCESS_TOKEN,
  });
  const server = await startServer(
    settings,
    { clock: Date, mail, sms: smsOf(settings), push, photos: photosOf(settings) },
    { webRoot: settings.WEB_ROOT ?? (await currentWebApp()) },
  );

  const { log } = server.ctx;
  if (!settings.PUBLIC_URL?.startsWith('https:')) {
    log.warn('PUBLIC_URL is not an https address, and browsers give no location without HTTPS');
  }
  if (settings.DATABASE_URL && !settings.SECRET) {
    log.warn('SECRET is not set, so a sign-in holds only on the nodes that share this DATA_DIR');
  }
  releaseMemoryWhenIdle();
  stopOnSignal(async () => {
    log.info('Stopping');
    await server.close();
    log.info('Stopped');
  });
  log.info({ url: server.url, database: server.ctx.db.engine }, 'Ready');
}
