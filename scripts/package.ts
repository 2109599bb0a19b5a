// Makes the release tarball, which holds the built web app: `npm run package -- [FOLDER]`.
import { execSync } from 'node:child_process';
import { currentWebApp } from '#server/cli/web-app.ts';

await currentWebApp();
execSync('npm pack --loglevel=warn', {
  stdio: 'inherit',
  env: { ...process.env, npm_config_pack_destination: process.argv[2] ?? '.' },
});
