import { button, heading, link, sheet, tab } from './harness/locators.ts';
import { expect, test } from './harness/test.ts';

/** Runs in the page. */
function focusShows() {
  const focused = document.activeElement;
  const ringed = getComputedStyle(focused).outlineStyle !== 'none';
  return focused === document.body || (ringed && !focused.closest('[aria-hidden=true]'));
}

/** Presses Tab until the control has the focus, which must show all the way. */
async function tabTo(control) {
  const page = control.page();
  await control.waitFor();
  for (let presses = 0; presses < 60; presses++) {
    if (await control.evaluate((element) => element === document.activeElement))
      return page.keyboard;
    await page.keyboard.press('Tab');
    expect(await page.evaluate(focusShows)).toBe(true);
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
  const page = await open(ana, '/chats');
  const safety = button(page, 'Block or report');

  await test.step('a new screen starts at its heading, under a title of its own', async () => {
    await (await tabTo(tab(page, 'Chats'))).press('Home');
    await page.keyboard.press('ArrowRight');
    await page.keyboard.press('Space');
    await expect(heading(page, 'Crossings')).toBeFocused();
    await (await tabTo(link(page, /^Ben/))).press('Enter');
    await expect(page.getByRole('heading', { level: 1, name: 'Ben' })).toBeFocused();
    await expect(page).toHaveTitle('Ben · Proximity');
  });

  await test.step('a sheet keeps the focus, and gives it back', async () => {
    await (await tabTo(safety)).press('Enter');
    for (let presses = 0; presses < 5; presses++) {
      await expect(sheet(page).locator('button:focus')).toBeVisible();
      await page.keyboard.press('Tab');
    }
    await page.keyboard.press('Escape');
    await expect(safety).toBeFocused();
  });

  await test.step('the first field with an error takes the focus, and is described by it', async () => {
    await page.keyboard.press('Enter');
    await (await tabTo(button(page, 'Report'))).press('Enter');
    await (await tabTo(button(page, 'Send report'))).press('Enter');
    await expect(page.getByRole('radio').first()).toBeFocused();
    await expect(sheet(page).getByRole('radiogroup')).toHaveAccessibleDescription(
      await sheet(page).getByRole('alert').innerText(),
    );
  });

  await test.step('arrows move within a radio group, and Tab leaves it', async () => {
    await page.keyboard.press('ArrowLeft');
    await page.keyboard.press('Space');
    await page.keyboard.press('ArrowRight');
    await page.keyboard.press('Tab');
    await expect(sheet(page).getByRole('textbox')).toBeFocused();
    await (await tabTo(button(page, 'Send report'))).press('Enter');
    await expect(page.getByRole('dialog', { name: 'Report sent' })).toBeVisible();
    expect((await ana.call('GET /moderation/reports')).items).toMatchObject([{ reason: 'other' }]);
  });

  await test.step('going back returns to the row that was opened', async () => {
    await page.keyboard.press('Escape');
    await expect(safety).toBeFocused();
    await page.goBack();
    await expect(link(page, /^Ben/)).toBeFocused();
  });
});
