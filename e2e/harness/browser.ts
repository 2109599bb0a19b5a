import { resolve } from 'node:path';
import type { BrowserContext, BrowserContextOptions, LaunchOptions } from '@playwright/test';
import type { Point } from '#core/geo.ts';
import { newRecording } from '#core/presence/recording/state.ts';
import { findChromium } from '#dev/testing/programs.ts';

export const webRoot = resolve(process.env.WEB_ROOT ?? 'dist/web');

const UNWANTED_FEATURES = [
  // Each context would spend most of a second drawing an address bar that nobody sees.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // This list replaces Playwright's own, of which these bear on navigating and closing.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'PaintHolding',
];

export const launchOptions = async (find = findChromium): Promise<LaunchOptions> => ({
  executablePath: await find(),
  args: [
    // No name resolves, so no page can reach an outside host.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    '--no-proxy-server',
    // The map needs WebGL, with or without a graphics card.
    '--enable-unsafe-swiftshader',
    `--disable-features=${UNWANTED_FEATURES.join()}`,
  ],
});

export interface Device extends BrowserContextOptions {
  /** Where the browser says it is. Without it, location is denied. */
  at?: Point;
}

export interface SignedIn {
  id: string;
  token: string;
}

/** What a browser holds once a member has signed in and declined to mark a home. */
export const signedIn = (origin: string, { id, token }: SignedIn): Device['storageState'] => ({
  cookies: [
    {
      name: 'proximity',
      value: token,
      domain: new URL(origin).hostname,
      path: '/api',
      expires: -1,
      httpOnly: true,
      secure: false,
      sameSite: 'Strict',
    },
  ],
  origins: [
    {
      origin,
      localStorage: Object.entries({
        session: { memberId: id },
        recording: {
          ...newRecording(id, { visibility: 'discreet', openUntil: null }),
          homeAsked: true,
        },
      }).map(([name, value]) => ({ name, value: JSON.stringify(value) })),
    },
  ],
});

/** A phone in Paris, unless `device` says otherwise. */
export const contextOptions = (
  baseURL: string,
  member: SignedIn | null,
  { at, ...device }: Device = {},
): BrowserContextOptions => ({
  baseURL,
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/Paris',
  reducedMotion: 'reduce',
  serviceWorkers: 'block',
  ...(member && { storageState: signedIn(baseURL, member) }),
  ...(at && {
    permissions: ['geolocation'],
    geolocation: { latitude: at.lat, longitude: at.lng, accuracy: 10 },
  }),
  ...device,
});

/** Chromium logs every refused or cut request. The screens are judged on how they show those. */
const EXPECTED = /Failed to load resource: (.*status of 4\d\d|net::)|^WebSocket connection to/;

export function collectErrors(context: BrowserContext, errors: string[]) {
  context.on('weberror', (thrown) => errors.push(thrown.error().stack ?? thrown.error().message));
  context.on('console', (line) => {
    if (line.type() === 'error' && !EXPECTED.test(line.text())) errors.push(line.text());
  });
}

/** Runs in the page. */
export function hideWebGl() {
  const canvas = HTMLCanvasElement.prototype;
  canvas.getContext = new Proxy(canvas.getContext, {
    apply: (getContext, element, given: [string]): unknown =>
      given[0].startsWith('webgl') ? null : Reflect.apply(getContext, element, given),
  });
}
