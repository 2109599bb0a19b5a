// Photographs every screen in every look: `npm run screenshots`, or `-- -g moments` for one group.
import { spawnSync } from 'node:child_process';
import { currentWebApp } from '#server/cli/web-app.ts';

await currentWebApp();

const { status } = spawnSync(
  process.execPath,
  ['node_modules/@playwright/test/cli.js', 'test', 'gallery.spec', ...process.argv.slice(2)],
  { stdio: 'inherit', env: { SCREENSHOTS: 'all', ...process.env } },
);
console.log('The pictures are in screenshots/.');
process.exitCode = status ?? 1;
