import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import {
  PARIS,
  startWorld,
  type Member,
  type World,
  type WorldOptions,
} from '#dev/testing/world.ts';
import {
  collectErrors,
  contextOptions,
  hideWebGl,
  webRoot,
  type Device,
  type SignedIn,
} from './browser.ts';

interface Fixtures {
  worldOptions: WorldOptions;
  /** By default WebGL is hidden, and the app draws its plain map: the same markers, far cheaper. */
  plainMap: boolean;
  /** A real server for this test alone. Its clock stands at 10:00 in Paris on Monday 1 March 2027. */
  world: World;
  /** Signs up a member who lives in Paris. */
  member: (firstName: string, options?: Parameters<World['member']>[0]) => Promise<Member>;
  /** A browser context for any server. A console error in it fails the test. */
  browse: (url: string, member: SignedIn | null, device?: Device) => Promise<BrowserContext>;
  /** Opens a screen of `world` on a member's own device, or signed out. */
  open: (member: SignedIn | null, path: string, device?: Device) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  worldOptions: [{}, { option: true }],
  plainMap: [true, { option: true }],

  async world({ worldOptions }, use) {
    const env = { MAP_TILES_URL: 'none', ...worldOptions.env };
    const world = await startWorld({ webRoot, ...worldOptions, env });
    await use(world);
    await world.close();
  },

  member: ({ world }, use) =>
    use((firstName, options) =>
      world.member({ firstName, homeCity: { name: 'Paris', ...PARIS }, ...options }),
    ),

  async browse({ browser, plainMap }, use) {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];
    await use(async (...given) => {
      const context = await browser.newContext(contextOptions(...given));
      contexts.push(context);
      collectErrors(context, errors);
      if (plainMap) await context.addInitScript(hideWebGl);
      return context;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors, 'console errors').toEqual([]);
  },

  open: ({ world, browse }, use) =>
    use(async (member, path, device) => {
      const page = await (await browse(world.url, member, device)).newPage();
      await page.goto(path);
      return page;
    }),
});

export { expect };
