import { offset } from '#core/geo.ts';
import { cellOf } from '#core/presence/grid.ts';
import { MINUTE } from '#core/time.ts';
import { PARIS } from '#dev/testing/world.ts';
import { button, link, sheet, shown, tab } from './harness/locators.ts';
import { askForCode } from './harness/steps.ts';
import { expect, test } from './harness/test.ts';

test('a new browser asks for home first, sends nothing from there, and pings elsewhere', async ({
  world,
  member,
  open,
}) => {
  const ana = await member('Ana');
  const geolocation = { latitude: PARIS.lat, longitude: PARIS.lng, accuracy: 10 };
  const page = await open(ana, '/legal/terms', { at: PARIS });
  await page.evaluate(() => localStorage.removeItem('recording'));
  await page.goto('/crossings');
  const pings = async () => (await (await page.request.get('/api/me/privacy')).json()).pings;

  for (const name of ['Set up', 'This is home']) await button(page, name).click();
  await page.reload();
  await expect(link(page, 'Private zone: nothing is recorded here')).toBeVisible();

  await test.step('her zone is unreadable once she signs out, and back when she returns', async () => {
    const stored = () => page.evaluate(() => JSON.stringify(localStorage));
    expect(await stored()).toContain(String(cellOf(PARIS)));
    await tab(page, 'Settings').click();
    await button(page, 'Sign out').click();
    await button(sheet(page), 'Sign out').click();
    await expect.poll(stored).not.toContain(String(cellOf(PARIS)));
    await world.advance(MINUTE);
    const field = await askForCode(page, ana.email);
    await field.fill(world.outbox.codeSentTo(ana.email));
    await tab(page, 'Crossings').click();
    await expect(link(page, 'Private zone: nothing is recorded here')).toBeVisible();
  });
  expect(await pings()).toBe(0);

  const latitude = offset(PARIS, 2000, 0).lat;
  await page.context().setGeolocation({ ...geolocation, latitude, accuracy: 900 });
  await expect(shown(page, /too rough for crossings/)).toBeVisible();
  await page.context().setGeolocation({ ...geolocation, latitude });
  await expect(link(page, 'Crossings record only while the app is open')).toBeVisible();
  await expect.poll(pings).toBe(1);
});

test('with neither a position nor a city, the map offers to choose one and moves there', async ({
  member,
  open,
}) => {
  const ana = await member('Ana', { homeCity: null });
  const page = await open(ana, '/', { permissions: [] });
  await expect(shown(page, /Allow it for this site/)).toBeVisible();
  await page.getByTestId('ground').click({ position: { x: 40, y: 500 } });
  await expect(link(page, 'Crossings aren’t being recorded')).toBeVisible();
  await button(page, 'Choose my city').click();
  await page.getByRole('searchbox').fill('dijon');
  await button(page, 'Dijon France').click();
  await expect(button(page, 'Dijon · Change city')).toBeVisible();
  await expect(page.locator('[data-centre]')).toHaveAttribute('data-centre', /^47\.3/);
});
