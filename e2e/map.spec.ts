import { distance, offset } from '#core/geo.ts';
import { hostMoment } from '#dev/testing/moments.ts';
import { PARIS } from '#dev/testing/world.ts';
import { button, heading, link, sheet, shown, tab } from './harness/locators.ts';
import { expect, test } from './harness/test.ts';

test.use({ plainMap: false });

async function metresFromHome(page) {
  const [lat, lng] = (await page.locator('[data-centre]').getAttribute('data-centre'))
    .split(',')
    .map(Number);
  return Math.round(distance({ lat, lng }, PARIS));
}

test('every dot in one cell and every Moment at one place can be opened', async ({
  world,
  member,
  open,
}) => {
  const ana = await member('Ana');
  const others = await Promise.all(
    ['Ben', 'Cleo', 'Dev'].map((name) => member(name, { visibility: 'open' })),
  );
  for (const other of others) await other.ping(offset(PARIS, -300, -300));
  const place = offset(PARIS, 200, 300);
  await hostMoment(world, others[0], { ...place, title: 'Early coffee' });
  await hostMoment(world, others[1], { ...place, title: 'Late coffee' });
  const page = await open(ana, '/', { at: PARIS });
  await button(page, 'Zoom out').click();

  await test.step('the markers are one stop of the Tab key, and arrows lead between them', async () => {
    await page.getByRole('region', { name: /^Map of/ }).press('Tab');
    await expect(button(page, '2 Moments')).toBeFocused();
    await page.keyboard.press('Tab');
    await expect(tab(page, 'Map')).toBeFocused();
    await button(page, '2 Moments').press('ArrowRight');
    await expect(button(page, '3 people')).toBeFocused();
  });

  await button(page, '3 people').click();
  await expect(sheet(page).getByRole('link')).toHaveCount(3);
  await link(sheet(page), /^D\./).click();
  await expect(page).toHaveURL(`/people/${others[2].id}`);
  await page.goBack();

  await button(page, '2 Moments').click();
  await link(sheet(page), /^Late coffee/).click();
  await expect(heading(page, 'Late coffee')).toBeVisible();
});

test('the map is a list too, which a wide window shows beside it', async ({
  world,
  member,
  open,
}) => {
  const [ana, ben] = [await member('Ana'), await member('Ben', { visibility: 'open' })];
  await ben.ping(offset(PARIS, 2000, 0));
  await hostMoment(world, ben, offset(PARIS, 0, 200));
  const page = await open(ana, '/', { at: PARIS });

  await expect(shown(page, '1 Moment · 1 person')).toBeVisible();
  await button(page, 'Show as a list').click();
  await expect(link(sheet(page), /^B\. About 2\skm away/)).toBeVisible();
  await page.keyboard.press('Escape');
  await page.setViewportSize({ width: 1100, height: 700 });
  await expect(link(page, /^B\. About 2\skm away/)).toBeVisible();

  await test.step('a drag that starts on a pin moves the map and opens nothing', async () => {
    await page.getByTestId('pin').hover();
    await page.mouse.down();
    await page.mouse.move(700, 450, { steps: 4 });
    await page.mouse.up();
    await expect.poll(() => metresFromHome(page)).toBeGreaterThan(200);
    await button(page, 'Back to my position').click();
    await expect.poll(() => metresFromHome(page)).toBe(0);
  });
});

test('a browser without WebGL gets rings, place names and working pins', async ({
  world,
  member,
  browse,
}) => {
  const ana = await member('Ana');
  await hostMoment(world, await member('Ben'), offset(PARIS, -200, 200));
  const page = await (await browse(world.url, ana, { at: PARIS })).newPage();
  await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
  await page.goto('/');

  await expect(page.getByText('5 min walk')).toBeVisible();
  await expect(page.getByText('Hôtel de Ville')).toBeVisible();
  await page.getByTestId('pin').click();
  await expect(heading(page, 'Coffee and a chat')).toBeVisible();
});
