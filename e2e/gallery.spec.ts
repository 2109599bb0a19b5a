// Photographs every screen and state into screenshots/, and checks each with axe and for clipped text.
// The twelve looks take turns. SCREENSHOTS=all gives each state all of them; `fr-dark-320`, that one.
import { globSync } from 'node:fs';
import { PARIS } from '#core/places/paris.ts';
import { MINUTE } from '#core/time.ts';
import * as en from '../app/src/i18n/en/index.ts';
import * as fr from '../app/src/i18n/fr/index.ts';
import { watchDrawing } from './gallery/drawn.ts';
import { accessFaults, clippedText } from './gallery/faults.ts';
import { largeText, LOOKS, PHONE } from './gallery/looks.ts';
import { filesOf, photographWhole } from './gallery/pictures.ts';
import { STATES } from './gallery/states.ts';
import { seedTown } from './gallery/town.ts';
import { signedIn } from './harness/browser.ts';
import { shown } from './harness/locators.ts';
import { expect, test } from './harness/test.ts';

test.use({ plainMap: false });

const { SCREENSHOTS } = process.env;

const LANGUAGES = { en: { texts: en, locale: 'en-GB' }, fr: { texts: fr, locale: 'fr-FR' } };

/** No app runs here. It is on the app's site, so that the browser keeps the code it has compiled. */
const RESTING_PLACE = '/healthz';

const allStates = Object.values(STATES).flatMap(Object.values);

function looksOf(state) {
  const looks = LOOKS.filter(({ viewport }) => !state.phoneOnly || viewport.width <= PHONE.width);
  return SCREENSHOTS
    ? looks.filter(({ name }) => ['all', name].includes(SCREENSHOTS))
    : [looks[allStates.indexOf(state) % looks.length]];
}

/** One tab serves many states, since a new one costs more than the checks. */
async function openTab(context) {
  const page = await context.newPage();
  const drawing = await watchDrawing(page);
  await page.goto(RESTING_PLACE);
  return { page, ...drawing };
}

/** Makes the tab's browser that of the state's viewer. */
async function handOver(page, { cookies, origins }, { onboardingStep, locationDenied }) {
  const context = page.context();
  await Promise.all([context.clearCookies(), context.clearPermissions()]);
  await context.addCookies(cookies);
  await context.grantPermissions(locationDenied ? [] : ['geolocation']);
  const kept = { name: 'kept', value: JSON.stringify({ 'onboarding-step': onboardingStep }) };
  await page.evaluate(
    (items) => {
      localStorage.clear();
      for (const { name, value } of items) localStorage.setItem(name, value);
    },
    [kept, ...origins.flatMap(({ localStorage }) => localStorage)],
  );
}

async function leave(page) {
  await page.context().setOffline(false);
  await page.goto(RESTING_PLACE);
  await page.unrouteAll();
}

const wear = (page, { colorScheme, viewport }) =>
  Promise.all([page.emulateMedia({ colorScheme }), page.setViewportSize(viewport)]);

async function reach({ page, drawn, ignore }, state, ids, texts) {
  const say = (key) => key.split('.').reduce((within, name) => within[name], texts);

  if (state.network === 'slow')
    await page.route('**/api/crossings', (route) => ignore(route.request()));
  if (state.network === 'cut') await page.route('**/api/crossings', (route) => route.abort());
  await page.goto(state.path.replace(/:(\w+)/, (_, name) => ids[name]));
  await page.getByRole('main').waitFor();
  await drawn();
  if (state.network === 'offline') {
    await page.context().setOffline(true);
    await shown(page, say('common.offlineNotice')).waitFor();
  }
  if (state.network === 'cut') await shown(page, say('common.notLoaded')).waitFor();
  for (const step of state.steps ?? []) {
    const [key, typed] = [step].flat();
    const labelled = page.getByLabel(say(key), { exact: true });
    if (typed) await labelled.fill(typed);
    else
      await labelled
        .or(shown(page, say(key)))
        .last()
        .click();
    await drawn();
  }
}

/** Photographs the open screen in looks of one language, then with large text. Gives its faults. */
async function inspect({ page, drawn }, name, looks) {
  const faults = [];
  async function check(look, ...finders) {
    await drawn();
    for (const find of finders)
      faults.push(...(await find(page)).map((fault) => `${name}.${look} ${fault}`));
    const files = filesOf(name, look);
    await page.screenshot({ path: files.window });
    if (SCREENSHOTS) await photographWhole(page, drawn, files.whole);
  }

  for (const look of looks) {
    await wear(page, look);
    await check(look.name, clippedText, accessFaults);
  }
  await page.setViewportSize(PHONE);
  await page.evaluate(() => (document.documentElement.style.fontSize = '200%'));
  await check(largeText(looks[0].language), clippedText);
  return faults;
}

for (const [group, states] of Object.entries(STATES)) {
  test(`the screens for ${group} are accessible and unclipped`, async ({ world, browse }) => {
    test.setTimeout((SCREENSHOTS ? 20 : 8) * MINUTE);
    const { viewers, ids } = await seedTown(world);
    const tabs = {};
    const faults = [];

    for (const [name, state] of Object.entries(states)) {
      for (const [language, looks] of Map.groupBy(looksOf(state), (look) => look.language)) {
        const { texts, locale } = LANGUAGES[language];
        const { as = 'member' } = state;
        const stored = viewers[as]
          ? signedIn(world.url, viewers[as])
          : { cookies: [], origins: [] };
        const tab = (tabs[language] ??= await openTab(
          await browse(world.url, null, { locale, at: PARIS }),
        ));
        // An address gets one code every 30 seconds.
        if (as === 'visitor') await world.advance(MINUTE);
        await test.step(`${name} (${language})`, async () => {
          await handOver(tab.page, stored, state);
          await wear(tab.page, looks[0]);
          await reach(tab, state, ids, texts);
          faults.push(...(await inspect(tab, name, looks)));
          await leave(tab.page);
        });
      }
    }
    expect(tabs, 'tabs opened').not.toEqual({});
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
