// Photographs every screen in every look: `npm run screenshots`, or `-- -g moments` for one group.
import { spawnSync } from 'node:child_process';
import { currentWebApp } from '#server/cli/web-app.ts';
import { writeAlbum } from '../e2e/gallery/album.ts';

await currentWebApp();

const { status } = spawnSync(
  process.execPath,
  [
    'node_modules/@playwright/test/cli.js',
    'test',
    'gallery.spec',
    '--workers=75%',
    ...process.argv.slice(2),
  ],
  { stdio: 'inherit', env: { SCREENSHOTS: 'all', ...process.env } },
);
console.log(`Open ${writeAlbum()} to see the pictures.`);
process.exitCode = status ?? 1;
