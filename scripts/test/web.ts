import { currentWebApp } from '#server/cli/web-app.ts';

await currentWebApp();
