import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';

/** An operator's settings, and a developer's that a release must ignore. */
const env = {
  ...process.env,
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DOTENV: '1',
  EXPO_PUBLIC_SERVER_URL: 'https://town.example',
  GOOGLE_MAPS_API_KEY: 'maps-key',
  EXPO_PUBLIC_SERVICES: 'local',
};

export function expo(...words: string[]) {
  execFileSync(process.execPath, [resolve('node_modules/expo/bin/cli'), ...words], {
    env,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
