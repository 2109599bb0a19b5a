import { join } from 'node:path';
import { generateSW, type RuntimeCaching } from 'workbox-build';

// The functions below are copied into the worker as text, so they can use nothing around them.

/** A screen's page comes from the server when it answers soon, so a reload gets a new release. */
const screens: RuntimeCaching = {
  urlPattern: ({ request, url }) =>
    request.mode === 'navigate' && !/^\/(api|m|legal|delete-account)(\/|$)/.test(url.pathname),
  handler: 'NetworkOnly',
  options: {
    precacheFallback: { fallbackURL: '/index.html' },
    plugins: [
      {
        requestWillFetch: ({ request }) =>
          Promise.resolve(new Request(request, { signal: AbortSignal.timeout(4000) })),
        fetchDidSucceed: ({ response }) =>
          response.status < 500
            ? Promise.resolve(response)
            : Promise.reject(new Error('The server is down')),
      },
    ],
  },
};

/** What a server adds to the page, such as the demo's script. Members' data never comes here. */
const additions: RuntimeCaching = {
  urlPattern: ({ url, sameOrigin }) => sameOrigin && /\.(js|ts|css)$/.test(url.pathname),
  handler: 'NetworkFirst',
  options: { cacheName: 'additions', expiration: { maxEntries: 40 } },
};

/** Adds to an exported web app the service worker that opens it offline and receives pushes. */
export async function finishWebApp(folder: string): Promise<void> {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,mjs,css,woff2,ttf,png,webmanifest}'],
    // The default would leave out assets/node_modules, where the export puts the fonts.
    globIgnores: ['push-worker.js'],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\b/,
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    swDest: join(folder, 'sw.js'),
    importScripts: ['push-worker.js'],
    runtimeCaching: [screens, additions],
    directoryIndex: null,
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
