import { DAY, MINUTE } from '#core/time.ts';
import { plainPhoto } from '#dev/testing/members.ts';
import { hostMoment } from '#dev/testing/moments.ts';
import { button, heading, link, radio, row, sheet, shown, tab } from './harness/locators.ts';
import {
  agreeToReveal,
  askForCode,
  continueFromPhoto,
  giveName,
  goToTab,
} from './harness/steps.ts';
import { expect, test } from './harness/test.ts';

test('Nearby filters by activity, day and language, here in French', async ({
  world,
  member,
  open,
}) => {
  const hugo = await member('Hugo');
  await hostMoment(world, hugo, { title: 'Espresso' });
  await hostMoment(world, hugo, { title: 'Canal', activity: 'walk' });
  await hostMoment(world, hugo, { title: 'Buttes', activity: 'walk', startsInMs: DAY });
  await hostMoment(world, hugo, {
    title: 'Paseo',
    activity: 'walk',
    startsInMs: DAY,
    language: 'es',
  });
  const page = await open(await member('Ana'), '/moments', { locale: 'fr-FR' });
  const rows = row(page, 'places libres');
  await expect(rows).toHaveCount(4);
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Aujourd’hui', 'Demain']);

  for (const [filter, choice, left] of [
    ['Activité', 'Balade', 3],
    ['Jour', 'Demain', 2],
    ['Langue', /^Espa/i, 1],
  ]) {
    await button(page, filter).click();
    await radio(sheet(page), choice).click();
    await expect(rows).toHaveCount(left);
  }
  await expect(rows).toContainText('Paseo');
});

test('an empty list suggests a real place, and a member who asked hears of it', async ({
  world,
  member,
  open,
}) => {
  const ana = await open(await member('Ana'), '/moments');
  await link(ana, 'Tell me when something starts near me').click();
  const saved = ana.waitForResponse(
    (answer) => answer.request().method() === 'PUT' && answer.url().endsWith('/alerts'),
  );
  await ana.getByRole('checkbox', { name: 'Lunch' }).click();
  await saved;

  const hugo = await open(await member('Hugo'), '/moments');
  await button(hugo, /^Host: Lunch/).click();
  await agreeToReveal(hugo);
  await expect(shown(hugo, 'Hosted by you')).toBeVisible();
  await world.advance(MINUTE);
  await expect(ana.getByTestId('notification-banner')).toContainText('Happening near you');
});

test('the next member to use a device is told, too, what hosting reveals', async ({
  world,
  member,
  open,
}) => {
  const page = await open(await member('Hugo'), '/moments');
  async function hostLunch() {
    await radio(page, 'Mine').click();
    await button(page, /^Host: Lunch/).click();
    await agreeToReveal(page);
    await expect(shown(page, 'Hosted by you')).toBeVisible();
  }
  await hostLunch();
  await goToTab(page, 'Settings');
  await button(page, 'Sign out').click();
  await button(sheet(page), 'Sign out').click();

  const { address } = await (await member('Ana')).call('GET /me');
  await world.advance(MINUTE);
  await (await askForCode(page, address)).fill(world.outbox.codeSentTo(address));
  await tab(page, 'Moments').click();
  await hostLunch();
});

test('where no place is known, an idea opens the form with its activity and time', async ({
  member,
  open,
}) => {
  const page = await open(await member('Ana'), '/moments', { at: { lat: 47.32, lng: 5.04 } });
  await row(page, 'Lunch Today 12:30').click();
  await expect(radio(page, 'Lunch')).toBeChecked();
  await expect(page.getByLabel('Start time')).toHaveValue('12:30');
});

test('a shared link names nobody, and leads through sign-up back to the Moment', async ({
  world,
  member,
  open,
}) => {
  const h = await member('Hugo');
  const { path } = await hostMoment(world, h, { title: 'Flat whites' });
  const hugo = await open(h, path, { permissions: ['clipboard-read', 'clipboard-write'] });
  await hugo.evaluate(() => delete Navigator.prototype.share);
  await button(hugo, 'Share the link').click();
  await expect(hugo.getByTestId('toast')).toContainText('Copied');

  const page = await open(null, await hugo.evaluate(() => navigator.clipboard.readText()));
  await expect(heading(page, 'Flat whites')).toBeVisible();
  expect(await page.content()).not.toMatch(/Hugo|Corner Café/);
  await link(page, 'See this Moment').click();
  await expect(page.getByText('we’ll take you straight to the Moment')).toBeVisible();
  const code = await askForCode(page, 'nina@example.org');
  await code.fill(world.outbox.codeSentTo('nina@example.org'));
  await giveName(page, 'Nina');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add a photo').click();
  await (
    await chooser
  ).setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(await plainPhoto()) });
  await continueFromPhoto(page);
  await button(page, 'Not now').click();
  await button(page, 'Open the map').click();

  await expect(button(page, 'Request to join')).toBeVisible();
  await expect(page).toHaveURL(path);
});
