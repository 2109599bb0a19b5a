import { hostMoment } from '#dev/testing/moments.ts';
import { button, link, shown } from './harness/locators.ts';
import { bubble, sendMessage } from './harness/steps.ts';
import { expect, test } from './harness/test.ts';

test('with no permission, a notification is a banner, then waits in the inbox and leads to its screen', async ({
  world,
  member,
  open,
}) => {
  const [ana, ben] = [await member('Ana'), await member('Ben')];
  const moment = await hostMoment(world, ana, { title: 'Canal coffee' });
  const page = await open(ana, '/notifications');
  await expect(shown(page, 'Nothing new')).toBeVisible();
  await link(page, 'Find a Moment').click();
  await page.getByRole('tab', { name: 'Crossings' }).click();

  await ben.call('POST /moments/:id/join', moment);
  await expect(page.getByTestId('notification-banner')).toContainText('Ben is coming.');
  await button(page, 'Dismiss notification').click();
  await link(page, 'Notifications, 1 new').click();
  await link(page, /Ben is coming\. New/).click();
  await expect(page).toHaveURL(`/moments/${moment.params.id}`);
  await expect.poll(async () => (await ana.call('GET /notifications')).unread).toBe(0);
});

test('a message’s banner goes as its chat opens', async ({ world, member, open }) => {
  const [ana, ben] = [await member('Ana'), await member('Ben')];
  await world.connect(ana, ben);
  const [thread] = (await ben.call('GET /threads')).items;
  const page = await open(ana, '/chats');
  const bens = await open(ben, `/chats/${thread.id}`);
  await expect(link(page, /^Ben/)).toBeVisible();
  await sendMessage(bens, 'Coffee?');

  const banner = page.getByTestId('notification-banner');
  await expect(banner).toContainText('Coffee?');
  await link(page, /^Ben/).press('Enter');
  await expect(bubble(page, 'Coffee?')).toBeVisible();
  expect(await banner.isVisible()).toBe(false);
});
