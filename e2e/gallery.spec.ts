// Photographs every screen and state into screenshots/, and checks each with axe and for clipped text.
// The twelve looks take turns. SCREENSHOTS=all gives each state all of them; `fr-dark-320`, that one.
import { globSync } from 'node:fs';
import { MINUTE } from '#core/time.ts';
import { PARIS } from '#dev/testing/world.ts';
import * as en from '../app/src/i18n/en/index.ts';
import * as fr from '../app/src/i18n/fr/index.ts';
import { accessFaults, clippedText, settler } from './gallery/faults.ts';
import { STATES } from './gallery/states.ts';
import { seedTown } from './gallery/town.ts';
import { expect, test } from './harness/test.ts';

const { SCREENSHOTS } = process.env;

const LANGUAGES = { en: { texts: en, locale: 'en-GB' }, fr: { texts: fr, locale: 'fr-FR' } };
const PHONE = { width: 390, height: 844 };
const WINDOWS = [PHONE, { width: 320, height: 640 }, { width: 1280, height: 800 }];
const LOOKS = ['light', 'dark'].flatMap((colorScheme) =>
  WINDOWS.flatMap((viewport) =>
    Object.keys(LANGUAGES).map((language) => ({ language, colorScheme, viewport })),
  ),
);

const allStates = Object.values(STATES).flatMap(Object.values);

const isAskedFor = ({ language, colorScheme, viewport }) =>
  ['all', `${language}-${colorScheme}-${viewport.width}`].includes(SCREENSHOTS);

const looksOf = (state) =>
  SCREENSHOTS ? LOOKS.filter(isAskedFor) : [LOOKS[allStates.indexOf(state) % LOOKS.length]];

/** One page serves many states, since a new one costs as much as the checks. */
async function reset(page, { onboardingStep }) {
  await Promise.all([page.unrouteAll(), page.context().setOffline(false)]);
  await page.goto('/healthz');
  await page.evaluate((step) => {
    for (const key of Object.keys(localStorage))
      if (!['session', 'recording'].includes(key)) localStorage.removeItem(key);
    localStorage.setItem('kept', JSON.stringify({ 'onboarding-step': step }));
  }, onboardingStep);
}

const wear = (page, { colorScheme, viewport }) =>
  Promise.all([page.emulateMedia({ colorScheme }), page.setViewportSize(viewport)]);

async function reach(page, state, ids, texts) {
  const say = (key) => key.split('.').reduce((within, name) => within[name], texts);
  const isHeldBack = (url) => state.network === 'slow' && url.endsWith('/api/crossings');
  const settle = settler(page, (url) => isHeldBack(url) || !/\/(api|_expo)\//.test(url));

  if (state.network === 'slow') await page.route('**/api/crossings', () => {});
  if (state.network === 'cut') await page.route('**/api/crossings', (route) => route.abort());
  await page.goto(state.path.replace(/:(\w+)/, (_, name) => ids[name]));
  await page.getByRole('main').waitFor();
  await settle();
  if (state.network === 'offline') {
    await page.context().setOffline(true);
    await page.getByText(say('common.offlineNotice')).waitFor();
  }
  if (state.network === 'cut') await page.getByText(say('common.notLoaded')).waitFor();
  for (const step of state.steps ?? []) {
    const [key, typed] = [step].flat();
    const labelled = page.getByLabel(say(key), { exact: true });
    if (typed) await labelled.fill(typed);
    else
      await labelled
        .or(page.getByText(say(key), { exact: true }))
        .last()
        .click();
    await settle();
  }
  return settle;
}

for (const [group, states] of Object.entries(STATES)) {
  test(`the screens for ${group} are accessible and unclipped`, async ({ world, browse }) => {
    test.setTimeout((SCREENSHOTS ? 20 : 5) * MINUTE);
    const { viewers, ids } = await seedTown(world);
    const pages = {};
    const faults = [];

    for (const [name, state] of Object.entries(states)) {
      for (const [language, looks] of Map.groupBy(looksOf(state), (look) => look.language)) {
        const { texts, locale } = LANGUAGES[language];
        const { as = 'member', locationDenied } = state;
        const device = [as, language, locationDenied].join();
        const at = locationDenied ? undefined : PARIS;
        const page = (pages[device] ??= await (
          await browse(world.url, viewers[as], { locale, at })
        ).newPage());
        // An address gets one code every 30 seconds.
        if (as === 'visitor') await world.advance(MINUTE);
        await reset(page, state);
        await wear(page, looks[0]);
        const settle = await reach(page, state, ids, texts);

        async function inspect(look, ...checks) {
          await settle();
          await page.screenshot({ path: `screenshots/${name}.${language}-${look}.png` });
          for (const check of checks) {
            faults.push(
              ...(await check(page)).map((fault) => `${name}.${language}-${look} ${fault}`),
            );
          }
        }

        for (const { colorScheme, viewport } of looks) {
          await wear(page, { colorScheme, viewport });
          await inspect(`${colorScheme}-${viewport.width}`, clippedText, accessFaults);
        }
        await page.setViewportSize(PHONE);
        await page.evaluate(() => (document.documentElement.style.fontSize = '200%'));
        await inspect('large-text', clippedText);
        await page.goto('about:blank');
      }
    }
    expect(pages, 'pages opened').not.toEqual({});
    expect(faults).toEqual([]);
  });
}

test('every route has a picture', () => {
  const routes = globSync('**/[!_+]*.tsx', { cwd: 'app/src/app' }).map(
    (file) => `/${file}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '').replace('[id]', ':id') || '/',
  );
  const pictured = allStates.map(({ path }) => path.replace(/:\w+/, ':id'));
  expect(routes).toContain('/people/:id');
  expect(routes.filter((route) => !pictured.includes(route))).toEqual([]);
});
