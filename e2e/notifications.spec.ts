import { hostMoment } from '#dev/testing/moments.ts';
import { button, link, shown } from './harness/locators.ts';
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
