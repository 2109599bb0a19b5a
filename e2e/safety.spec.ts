import { MINUTE } from '#core/time.ts';
import { say } from '#dev/testing/acts.ts';
import { accessFaults } from './gallery/faults.ts';
import { button, heading, link, radio, sheet, shown } from './harness/locators.ts';
import { expect, test } from './harness/test.ts';

test('someone who writes and then blocks is reported, suspended, told why and reinstated', async ({
  world,
  member,
  open,
}) => {
  const [ana, ben, mia] = [
    await member('Ana'),
    await member('Ben'),
    await member('Mia', { moderator: true }),
  ];
  const { threadId } = await world.connect(ana, ben);
  await say(ana, threadId, 'No, thank you');
  await say(ben, threadId, 'You will regret this');
  await ben.call('PUT /people/:id/block', { params: { id: ana.id } });

  const page = await open(ana, `/chats/${threadId}`);
  await button(page, 'Block or report').click();
  await button(sheet(page), 'Report').click();
  await button(page, 'Send report').click();
  await expect(shown(page, 'Choose a reason.')).toBeVisible();
  await radio(page, 'Harassment').click();
  await page.getByLabel('Anything to add?').fill('He scares me');
  await button(page, 'Send report').click();
  await button(sheet(page), 'Block').click();
  await expect(shown(page, 'You blocked this member').first()).toBeVisible();

  await page.goto('/settings/blocked');
  await expect(button(page, 'Report B.')).toBeVisible();
  await button(page, 'Unblock B.').click();
  await button(sheet(page), 'Unblock').click();
  await expect(heading(page, 'You have blocked nobody')).toBeVisible();

  const bens = await open(ben, '/report');
  await expect(button(bens, 'A.')).toBeVisible();
  const desk = await open(mia, '/moderation');
  await link(desk, /Harassment.*He scares me/).click();
  await expect(shown(desk, 'No, thank you')).toBeVisible();
  await expect(shown(desk, 'You will regret this')).toBeVisible();
  await button(desk, 'Suspend').click();
  await desk.getByLabel('Reason, which the member will read').fill('Threats');
  await button(sheet(desk), 'Suspend').click();
  await expect(bens.getByRole('alert').filter({ hasText: /suspended.*Threats/ })).toBeVisible();

  await button(desk, 'Back').click();
  await button(desk, 'Find a member').click();
  await desk.getByLabel('Address, number or link').fill(ben.email);
  await desk.getByLabel('Why, for the log').fill('He appealed');
  await button(desk, 'Find').click();
  await button(desk, 'Reinstate').click();
  await desk.getByLabel('Reason, which the member will read').fill('A last chance');
  await button(sheet(desk), 'Reinstate').click();
  await expect(button(desk, 'Suspend')).toBeVisible();
});

test('the public pages pass axe and fit a small dark screen, in French', async ({
  world,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await page.emulateMedia({ colorScheme: 'dark' });
  async function expectSound() {
    expect(await accessFaults(page)).toEqual([]);
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
  }
  await page.goto(`${world.url}/legal/privacy?lang=fr`);
  await expectSound();
  await link(page, 'Supprimer un compte').click();
  await page.getByRole('textbox').fill('ana@example.org');
  await button(page, 'Recevoir un code').click();
  await page.getByLabel('Le code envoyé').fill('1');
  await button(page, /Supprimer/).click();
  await expect(page.getByRole('alert')).toHaveText(/Ce n’est pas le code/);
  await expectSound();
});

test('a member sees themselves as others do, ends a sign-in, takes their data and leaves', async ({
  world,
  member,
  open,
}) => {
  const ana = await member('Ana', { bio: 'New to the street' });
  world.clock.advance(MINUTE);
  const otherDevice = await world.member({ email: ana.email, onboarded: false });

  const page = await open(ana, '/settings/privacy');
  await radio(page, '5').click();
  await expect(shown(page, 'New to the street')).toBeVisible();
  await radio(page, '1').click();
  await expect(heading(page, 'A.')).toBeVisible();
  await expect(shown(page, 'New to the street')).toBeHidden();

  await page.goto('/settings/sign-ins');
  await button(page, 'End').click();
  await button(sheet(page), 'End').click();
  await expect.poll(async () => (await otherDevice.fetch('/api/me')).status).toBe(401);

  await page.goto('/settings/account');
  const download = page.waitForEvent('download');
  await button(page, 'Download my data').click();
  expect((await download).suggestedFilename()).toBe('proximity-data.zip');
  await button(page, 'Delete my account').click();
  await button(page, 'Delete for good').click();
  await expect(button(page, 'Get a code')).toBeVisible();
  expect((await ana.fetch('/api/me')).status).toBe(401);
});
