import { offset } from '#core/geo.ts';
import { PARIS } from '#dev/testing/world.ts';
import { button, link, shown } from './harness/locators.ts';
import { expect, test } from './harness/test.ts';

test('a new browser asks for home first, sends nothing from there, and pings elsewhere', async ({
  member,
  open,
}) => {
  const ana = await member('Ana');
  const geolocation = { latitude: PARIS.lat, longitude: PARIS.lng, accuracy: 10 };
  const page = await open(ana, '/legal/terms', { at: PARIS });
  await page.evaluate(() => localStorage.removeItem('recording'));
  await page.goto('/crossings');
  const pings = async () => (await ana.call('GET /me/privacy')).pings;

  for (const name of ['Set up', 'This is home']) await button(page, name).click();
  await page.reload();
  await expect(link(page, 'Private zone: nothing is recorded here')).toBeVisible();
  expect(await pings()).toBe(0);

  const latitude = offset(PARIS, 2000, 0).lat;
  await page.context().setGeolocation({ ...geolocation, latitude, accuracy: 900 });
  await expect(shown(page, /too rough for crossings/)).toBeVisible();
  await page.context().setGeolocation({ ...geolocation, latitude });
  await expect(link(page, 'Crossings record only while the app is open')).toBeVisible();
  await expect.poll(pings).toBe(1);
});

test('a browser that denies location is told how to allow it', async ({ member, open }) => {
  const page = await open(await member('Ana'), '/crossings', { permissions: [] });
  await expect(shown(page, /Allow it for this site/)).toBeVisible();
});

test('with neither a position nor a city, the map offers to choose one and moves there', async ({
  member,
  open,
}) => {
  const ana = await member('Ana', { homeCity: null });
  const page = await open(ana, '/', { permissions: [] });
  await button(page, 'Choose my city').click();
  await page.getByRole('searchbox').fill('dijon');
  await button(page, 'Dijon France').click();
  await expect(button(page, 'Dijon · Change city')).toBeVisible();
  await expect(page.locator('[data-centre]')).toHaveAttribute('data-centre', /^47\.3/);
});
