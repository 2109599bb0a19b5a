import { button, heading, link, radio, sheet } from './harness/locators.ts';
import { expect, test } from './harness/test.ts';

const tab = (page, name) => page.getByRole('tab', { name });

/** Presses Tab until the control has the focus, which must stay in sight all the way. */
async function tabTo(control) {
  const page = control.page();
  await control.waitFor();
  for (let presses = 0; presses < 60; presses++) {
    if (await control.evaluate((element) => element === document.activeElement))
      return page.keyboard;
    await page.keyboard.press('Tab');
    expect(await page.locator('[aria-hidden=true] :focus').count()).toBe(0);
  }
  throw new Error(`The Tab key never reaches ${control}.`);
}

test('the keyboard alone goes through tabs, a list, a sheet and a form', async ({
  world,
  member,
  open,
}) => {
  const [ana, ben] = [await member('Ana', { moderator: true }), await member('Ben')];
  await world.cross(ana, ben, 3);
  const page = await open(ana, '/settings');

  await (await tabTo(tab(page, 'Crossings'))).press('Space');
  await (await tabTo(link(page, /^Ben/))).press('Enter');
  await expect(heading(page, 'Ben')).toBeVisible();
  await expect(page.getByRole('main')).toBeFocused();

  const safety = button(page, 'Block or report');
  await (await tabTo(safety)).press('Enter');
  for (let presses = 0; presses < 6; presses++) {
    await expect(sheet(page).locator('button:focus')).toBeVisible();
    await page.keyboard.press('Tab');
  }
  await page.keyboard.press('Escape');
  await expect(safety).toBeFocused();

  await page.keyboard.press('Enter');
  await (await tabTo(button(page, 'Report'))).press('Enter');
  await (await tabTo(radio(page, 'Harassment'))).press('ArrowRight');
  await expect(radio(page, 'Fake profile')).toBeFocused();
  await page.keyboard.press('Space');
  await (await tabTo(button(page, 'Send report'))).press('Enter');
  await expect(heading(page, 'Report sent')).toBeVisible();
  expect((await ana.call('GET /moderation/reports')).items).toMatchObject([{ reason: 'fake' }]);
});

test('back, forward and reload keep their meaning, and the side rail works from any screen', async ({
  member,
  open,
}) => {
  const page = await open(await member('Ana'), '/chats', {
    viewport: { width: 1280, height: 800 },
  });
  const isOn = async (title, path) => {
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(title);
    await expect(page).toHaveURL(path);
  };
  await tab(page, 'Settings').click();
  await link(page, 'Blocked people').click();
  await isOn('Blocked people', '/settings/blocked');
  await page.goBack();
  await isOn('Settings', '/settings');
  await button(page, 'Sign out').click();
  await expect(sheet(page)).toBeVisible();
  await page.goBack();
  await isOn('Chats', '/chats');
  await expect(sheet(page)).toBeHidden();
  await page.goForward();
  await link(page, 'Blocked people').click();
  await tab(page, 'Crossings').click();
  await isOn('Crossings', '/crossings');

  await page.goto('/settings/blocked');
  await button(page, 'Back').click();
  await isOn('Settings', '/settings');
  await page.goto('/settings/blocked');
  await tab(page, 'Chats').click();
  await isOn('Chats', '/chats');
});

test('pulling a list down reads it again', async ({ member, open }) => {
  const page = await open(await member('Ana'), '/settings', { hasTouch: true });
  await page.route('**/api/blocks', (route) =>
    route.fulfill({ status: 429, json: { code: 'rate_limited', message: '' } }),
  );
  await link(page, 'Blocked people').click();
  await expect(heading(page, 'This didn’t load')).toBeVisible();
  await page.unrouteAll();

  const screen = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    screen.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', { x: 30, y: 120 });
  for (const y of [180, 240, 300]) await touch('touchMove', { x: 30, y });
  await touch('touchEnd');
  await expect(heading(page, 'You have blocked nobody')).toBeVisible();
});
