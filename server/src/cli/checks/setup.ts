import { once } from 'node:events';
import { createServer, isIPv6 } from 'node:net';
import { SECOND } from '#core/time.ts';
import { errorCode } from '#server/db/faults.ts';
import { SETTING_NAMES, type Settings } from '#server/settings.ts';
import { ENV_FILE, readEnvFile } from '../env-file.ts';
import { AlreadyRunning, lockTown } from '../lock.ts';
import { webRootOf } from '../web-app.ts';
import { note, ok, type Check } from './check.ts';

export const settingsFile: Check = {
  name: 'Settings',
  advice: `Check ${ENV_FILE}.`,
  run({ OPERATOR_NAME, OPERATOR_EMAIL }) {
    const unknown = new Set(Object.keys(readEnvFile())).difference(new Set(SETTING_NAMES));
    if (unknown.size > 0) return note(`Not settings of the server: ${[...unknown].join(', ')}.`);
    return OPERATOR_NAME && OPERATOR_EMAIL
      ? ok('All understood.')
      : note('Set OPERATOR_NAME and OPERATOR_EMAIL: the legal pages say who answers members.');
  },
};

const isProximityAt = ({ HOST, PORT }: Settings) =>
  fetch(`http://${isIPv6(HOST) ? `[${HOST}]` : HOST}:${PORT}/api/me`, {
    method: 'HEAD',
    redirect: 'manual',
    signal: AbortSignal.timeout(5 * SECOND),
  }).then(
    ({ headers }) => headers.has('x-server-time'),
    () => false,
  );

export const port: Check = {
  name: 'Port',
  advice: 'Set HOST to an address of this machine, and PORT to a free port above 1023.',
  async require(settings) {
    const { HOST, PORT, DATABASE_URL } = settings;
    using _lock = lockTown(settings);
    try {
      await using trial = createServer().listen(PORT, HOST);
      await once(trial, 'listening');
    } catch (error) {
      // On PostgreSQL there is no lock to tell that the port's holder is the town's own server.
      if (errorCode(error) === 'EADDRINUSE' && DATABASE_URL && (await isProximityAt(settings))) {
        throw new AlreadyRunning(`Proximity is running on ${PORT}. For another node, set PORT.`);
      }
      throw error;
    }
  },
  run: ({ HOST, PORT }) => ok(`${HOST}:${PORT} is free.`),
};

export const webApp: Check = {
  name: 'Web app',
  advice: 'Install the release tarball, which holds it ready built.',
  require: webRootOf,
  run: ({ WEB_ROOT }) => ok(WEB_ROOT ? `In ${WEB_ROOT}.` : 'Built.'),
};
