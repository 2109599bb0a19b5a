import { createPushSender } from '#server/adapters/push.ts';
import { OperatorError } from '#server/operator-error.ts';
import { findSecret, loadSecret } from '#server/secret.ts';
import { startServer } from '#server/server.ts';
import { claimData } from './database.ts';
import { ENV_FILE, loadSettings } from './env-file.ts';
import { releaseMemoryWhenIdle } from './idle-memory.ts';
import { mailOf, photosOf, smsOf } from './ports.ts';
import { becomeSoleServer } from './sole-server.ts';
import { stopOnSignal } from './stop.ts';
import { webRootOf } from './web-app.ts';

export async function serve() {
  const settings = loadSettings();
  const mail = mailOf(settings);
  // First, so that a newer release does not migrate the database under a server that still runs.
  const lock = settings.DATABASE_URL ? null : becomeSoleServer(settings.DATA_DIR);
  await claimData(settings, 'serve');
  if (settings.DATABASE_URL && !findSecret(settings)) {
    throw new OperatorError(
      `This town has a secret already, and every node needs the same one. Set SECRET to it: it is in the first node's ${ENV_FILE}, or in the file "secret" of its DATA_DIR. A new SECRET signs everyone out.`,
    );
  }

  const push = createPushSender({
    secret: loadSecret(settings),
    contact: `mailto:${settings.OPERATOR_EMAIL ?? settings.MAIL_FROM?.replace(/.*<|>/g, '')}`,
    expoAccessToken: settings.EXPO_ACCESS_TOKEN,
  });
  const server = await startServer(
    settings,
    { clock: Date, mail, sms: smsOf(settings), push, photos: photosOf(settings) },
    { webRoot: await webRootOf(settings) },
  );

  const { log } = server.ctx;
  if (!settings.PUBLIC_URL?.startsWith('https:')) {
    log.warn('PUBLIC_URL is not an https address, and browsers give no location without HTTPS');
  }
  releaseMemoryWhenIdle();
  stopOnSignal(async () => {
    log.info('Stopping');
    await server.close();
    lock?.release();
    log.info('Stopped');
  });
  log.info({ url: server.url, database: server.ctx.db.engine }, 'Ready');
}
