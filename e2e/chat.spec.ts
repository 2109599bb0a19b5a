import { DAY, MINUTE } from '#core/time.ts';
import { directChat, groupChat } from '#dev/testing/chats.ts';
import { button, heading, link, sheet, shown } from './harness/locators.ts';
import { bubble, composer, sendMessage } from './harness/steps.ts';
import { expect, test } from './harness/test.ts';

test('a message is unread until its chat is opened, and its sender sees that', async ({
  world,
  open,
}) => {
  const { ann, bob } = await directChat(world);
  const page = await open(ann, '/chats', { viewport: { width: 1280, height: 800 } });
  await expect(link(page, 'Bob No messages yet')).toBeVisible();
  await bob.say('Hello Ann');
  await expect(page.getByRole('tab', { name: 'Chats, 1 new' })).toBeVisible();

  world.clock.advance(DAY);
  await link(page, /^Bob .* 1 unread message Hello Ann/).click();
  await expect.poll(ann.unread).toBe(0);
  await expect(link(page, /^Bob .* Hello Ann/)).toHaveAttribute('aria-current', 'page');
  await composer(page).fill('Hello Bob');
  await composer(page).press('Enter');
  await expect(bubble(page, 'Hello Bob')).toContainText('Sent');
  await expect(composer(page)).toBeFocused();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Yesterday', 'Today']);

  await bob.read((await bob.thread()).lastMessage.sentAt);
  await expect(bubble(page, 'Hello Bob')).toContainText('Read');
  world.clock.advance(MINUTE);
  await bob.say('Bye');
  await bob.say('Bye');
  await expect(page.locator('#announcements > *', { hasText: 'Bye' })).toHaveText([
    'Bob: Bye',
    'Bob: Bye',
  ]);

  await bob.call('DELETE /me');
  await expect(heading(page, 'Deleted user')).toBeVisible();
  await expect(shown(page, /deleted their account/)).toBeVisible();
  await expect(composer(page)).toBeHidden();
});

test('markup stays text, an address is a link, and a long text is kept but not sent', async ({
  world,
  open,
}) => {
  const { ann, bob, threadId } = await directChat(world);
  const text = '<b>Menu</b> at https://example.org/menu, not javascript:alert(1)';
  await bob.say(text);
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await open(ann, `/chats/${threadId}`, { permissions });

  const links = bubble(page, text).getByRole('link');
  await expect(links).toHaveAttribute('href', 'https://example.org/menu');
  await expect(links).toHaveAttribute('rel', /noreferrer/);
  await page.context().route('https://example.org/**', (route) => route.abort());
  const [opened] = await Promise.all([page.context().waitForEvent('page'), links.click()]);
  await opened.close();
  await expect(sheet(page)).toBeHidden();

  await button(page, /^Options for the message/).press('Enter');
  await button(sheet(page), 'Copy text').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(text);

  await composer(page).fill('é'.repeat(1002));
  await expect(shown(page, '2 characters too many')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
});

test("a Moment's chat has its place and time, one-tap news, and a way to block", async ({
  world,
  open,
}) => {
  const { host, ann, bob, threadId, momentId } = await groupChat(world);
  await bob.say('Something rude');
  await bob.call('POST /moments/:id/leave', { params: { id: momentId } });
  const page = await open(ann, `/chats/${threadId}`, { hasTouch: true });
  await expect(link(page, /Today 11:00 · Corner Café/)).toBeVisible();

  await button(page, 'Running late').click();
  const inFrench = await open(host, `/chats/${threadId}`, { locale: 'fr-FR' });
  await expect(bubble(inFrench, 'J’ai du retard')).toContainText('Ann');

  const finger = await page.context().newCDPSession(page);
  const { x, y } = await shown(bubble(page, 'Running late'), 'Running late').boundingBox();
  await finger.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  await button(sheet(page), 'Copy text').waitFor();
  await finger.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await test.step('the sheet of a long press outlasts the lifted finger', () =>
    button(sheet(page), 'Close').tap());

  await shown(page, 'Something rude').tap();
  await button(sheet(page), /^Block/).press('Enter');
  await button(sheet(page), 'Block').press('Enter');
  await expect(bubble(page, 'Something rude')).toBeHidden();
  await expect(bubble(inFrench, 'Something rude')).toBeVisible();
});

test('a long chat opens at its end, and scrolls back to its start', async ({ world, open }) => {
  const { ann, bob, threadId } = await directChat(world);
  for (let n = 1; n <= 150; n++) {
    world.clock.advance(MINUTE);
    await (n % 3 ? bob : ann).say(`Number ${n}.`);
  }
  const page = await open(ann, `/chats/${threadId}`);
  await expect(bubble(page, 'Number 150.')).toBeInViewport();

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -5000);
    await expect(bubble(page, 'Number 1.')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await expect(page.getByTestId('message').first()).toContainText('Number 1.');

  await sendMessage(page, 'The newest');
  await expect(bubble(page, 'The newest')).toBeInViewport();
});
