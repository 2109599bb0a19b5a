import {
  finishOnboarding,
  openTabFromBar,
  pressInBar,
  signInToDemo,
  test,
} from './harness/demo.ts';
import { button, heading, link, row, shown } from './harness/locators.ts';
import { agreeToReveal, bubble, giveName, goToTab, sendMessage } from './harness/steps.ts';
import { expect } from './harness/test.ts';

test('a newcomer signs up, crosses a resident, unlocks, gets a reply and joins a Moment', async ({
  visitor: page,
}) => {
  await signInToDemo(page);
  await giveName(page, 'Robin');
  await finishOnboarding(page);
  await expect(page.getByTestId('dot').first()).toBeVisible();
  await expect(page.getByTestId('pin').first()).toBeVisible();
  await pressInBar(page, 'Put me here');
  await expect(page.getByText('You are now in the middle of the map.')).toBeAttached();

  await goToTab(page, 'Crossings');
  await expect(row(page, '1 crossing').first()).toBeVisible();
  await goToTab(page, 'Chats');
  for (const advice of [/^Press \+3\sh twice/, /^Once more/]) {
    await expect(shown(page, advice)).toBeVisible();
    await pressInBar(page, '+3 h');
  }
  await expect(shown(page, /^Now open Crossings/)).toBeVisible();
  await goToTab(page, 'Crossings');
  await expect(shown(page, /^Now open Crossings/)).toBeHidden();
  await row(page, '3 crossings').first().click();
  await expect(page.getByRole('img', { name: 'Photo of' })).toBeVisible();

  await button(page, /^(Send|Accept) request$/).click();
  await link(page, 'Message').click();
  await sendMessage(page, 'Hello, I am new here');
  await expect(bubble(page, 'Hello, I am new here')).toBeVisible();
  await expect(
    page.getByTestId('message').filter({ hasNotText: 'Hello, I am new here' }).first(),
  ).toBeVisible();

  await goToTab(page, 'Moments');
  await row(page, 'spots left').first().click();
  await button(page, 'Request to join').click();
  await agreeToReveal(page);
  await expect(link(page, 'Open chat')).toBeVisible();
  await expect(shown(page, 'Going')).toBeVisible();

  const moderator = await openTabFromBar(page, 'Moderation console');
  await expect(heading(moderator, /^Moderation/)).toBeVisible();
});
