import { SECOND } from '#core/time.ts';
import { directChat } from '#dev/testing/chats.ts';
import { button, link, shown } from './harness/locators.ts';
import { networkSwitch } from './harness/network.ts';
import { bubble, composer, sendMessage } from './harness/steps.ts';
import { expect, test } from './harness/test.ts';

test('11. a message sent offline fails after 30 s, and a retry delivers it', async ({
  world,
  browse,
}) => {
  const { ann, bob, threadId } = await directChat(world);
  const page = await (await browse(world.url, ann)).newPage();
  const setOnline = await networkSwitch(page);
  await page.clock.install();
  await page.goto(`/chats/${threadId}`);
  await expect(composer(page)).toBeVisible();

  await setOnline(false);
  await sendMessage(page, 'Coffee at ten?');
  await expect(bubble(page, 'Coffee at ten?')).toContainText('Sending…');
  await page.clock.fastForward(30 * SECOND);
  await expect(bubble(page, 'Coffee at ten?')).toContainText('Failed to send');
  await expect(page.locator('#announcements > *', { hasText: 'wasn’t sent' })).toHaveCount(1);

  await setOnline(true);
  await expect(shown(page, /You’re offline/)).toBeHidden();
  expect(await bob.bodies()).toEqual([]);
  await button(page, 'Retry').click();
  await expect(bubble(page, 'Coffee at ten?')).toContainText('Sent');
  expect(await bob.bodies()).toEqual(['Coffee at ten?']);
});

test('a reload while offline shows the lists and the unsent message', async ({ world, browse }) => {
  const { ann, bob } = await directChat(world);
  await world.cross(ann, bob);
  await bob.say('Are you around?');
  const page = await (await browse(world.url, ann, { serviceWorkers: 'allow' })).newPage();
  const setOnline = await networkSwitch(page);
  await page.goto('/crossings');
  await expect(link(page, /Bob.*cross/is)).toBeVisible();
  await page.getByRole('tab', { name: /^Chats/ }).click();
  await link(page, /Are you around/).click();
  await expect(bubble(page, 'Are you around?')).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('GET /threads/:id'));

  await setOnline(false);
  await sendMessage(page, 'In the metro');
  await composer(page).fill('Half a thought');
  await page.reload();

  await expect(shown(page, /You’re offline/)).toBeVisible();
  await expect(bubble(page, 'Are you around?')).toBeVisible();
  await expect(bubble(page, 'In the metro')).toBeVisible();
  await expect(composer(page)).toHaveValue('Half a thought');
  await button(page, 'Back').click();
  await expect(link(page, /^Bob .*In the metro/)).toBeVisible();
  await page.getByRole('tab', { name: /^Crossings/ }).click();
  await expect(link(page, /Bob.*cross/is)).toBeVisible();
});
