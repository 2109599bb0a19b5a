import { MINUTE } from '#core/time.ts';
import { button, heading, link, radio, sheet, shown } from './harness/locators.ts';
import { expect, test } from './harness/test.ts';

test('a report offers to block, a moderator suspends, and the block can be undone', async ({
  world,
  member,
  open,
}) => {
  const [ana, ben, mia] = [
    await member('Ana'),
    await member('Ben', { bio: 'Buy my coins' }),
    await member('Mia', { moderator: true }),
  ];
  await world.connect(ana, ben);

  const page = await open(ana, `/people/${ben.id}`);
  await button(page, 'Block or report').click();
  await button(sheet(page), 'Report').click();
  await button(page, 'Send report').click();
  await expect(shown(page, 'Choose a reason.')).toBeVisible();
  await radio(page, 'Fake profile').click();
  await page.getByLabel('Anything to add?').fill('He only sells things');
  await button(page, 'Send report').click();
  await button(sheet(page), 'Block').click();
  await expect(shown(page, 'You blocked Ben')).toBeVisible();

  await page.goto('/settings/blocked');
  await button(page, 'Unblock').click();
  await button(sheet(page), 'Unblock').click();
  await expect(heading(page, 'You have blocked nobody')).toBeVisible();

  const bens = await open(ben, '/settings');
  const desk = await open(mia, '/moderation');
  await link(desk, /Fake profile/).click();
  await expect(shown(desk, 'Buy my coins')).toBeVisible();
  await expect(shown(desk, 'He only sells things')).toBeVisible();
  await button(desk, 'Suspend').click();
  await desk.getByLabel('Reason, which the member will read').fill('Advertising');
  await button(sheet(desk), 'Suspend').click();
  await expect(button(desk, 'Reinstate')).toBeVisible();
  await expect(button(bens, 'Get a code')).toBeVisible();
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
