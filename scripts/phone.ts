// Opens the demo to the local network, and starts Expo with the app pointed at it.
import { spawn } from 'node:child_process';
import { demo } from '#server/cli/demo.ts';
import { explainAndExit } from '#server/cli/explain.ts';

const serverless = process.env.EXPO_PUBLIC_SERVICES === 'local';
const EXPO_PUBLIC_SERVER_URL = serverless ? '' : await demo({ phone: true }).catch(explainAndExit);

const expo = spawn(
  process.execPath,
  ['node_modules/expo/bin/cli', 'start', ...process.argv.slice(2)],
  {
    stdio: 'inherit',
    env: { ...process.env, EXPO_PUBLIC_SERVER_URL, EXPO_NO_TELEMETRY: '1' },
  },
);
expo.on('exit', () => process.emit('SIGTERM', 'SIGTERM'));
process.on('exit', () => expo.kill());
