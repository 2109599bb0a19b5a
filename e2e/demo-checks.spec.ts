import { MINUTE } from '#core/time.ts';
import {
  finishOnboarding,
  openTabFromBar,
  pressInBar,
  signInToDemo,
  test,
} from './harness/demo.ts';
import { button, heading, link, radio, row, sheet, shown, tab } from './harness/locators.ts';
import {
  agreeToReveal,
  bubble,
  composer,
  giveName,
  goToTab,
  pressAndConfirm,
  sendMessage,
  startMoment,
} from './harness/steps.ts';
import { expect } from './harness/test.ts';

async function publishAtNearestCafe(page) {
  await button(page, /^Place,/).click();
  await button(sheet(page), /^Café/).first().click();
  await button(page, 'Publish').click();
}

async function host(page, title, ...choices) {
  await startMoment(page, title, ...choices);
  await publishAtNearestCafe(page);
  await expect(heading(page, title)).toBeVisible();
}

async function openFromTab(page, name, rowName) {
  await goToTab(page, name);
  await row(page, rowName).first().click();
}

async function chooseMode(page, mode) {
  await goToTab(page, 'Map');
  await Promise.all([page.waitForResponse('**/me/visibility'), radio(page, mode).click()]);
}

async function expectOnMap(page, name, count) {
  await goToTab(page, 'Map');
  await pressInBar(page, '+5 min');
  await button(page, 'Show as a list').click();
  await expect(link(sheet(page), /away|Close by/).first()).toBeVisible();
  // The list begins with a few rows, and a row gets its name a moment later.
  const more = button(sheet(page), /^(Show more Moments|Show more people)$/).first();
  while (await more.isVisible()) await more.click();
  await expect(row(sheet(page), 'Someone nearby')).toHaveCount(0);
  await expect(row(sheet(page), name)).toHaveCount(count);
  await button(sheet(page), 'Close').click();
}

// It follows docs/demo.md: change the two together.
test('the twelve acceptance checks can be clicked through in the demo', async ({
  visitor: robin,
}) => {
  test.setTimeout(8 * MINUTE);
  let alex, billie;

  await test.step('1. a 17-year-old is refused', async () => {
    await signInToDemo(robin);
    await giveName(robin, 'Robin', `${new Date().getFullYear() - 17}-01-01`);
    await expect(shown(robin, /You must be 18 or older/)).toBeVisible();
    await robin.getByLabel('Birth date').fill('1994-06-12');
    await button(robin, 'Continue').click();
    await finishOnboarding(robin);
  });

  await test.step('2. a crossing', async () => {
    alex = await openTabFromBar(robin);
    await tab(alex, 'Map').waitFor();
    await pressInBar(alex, '+5 min');
    for (const [page, initial] of [
      [robin, 'A'],
      [alex, 'R'],
    ]) {
      await goToTab(page, 'Crossings');
      await link(page, new RegExp(`^${initial}\\..*1 crossing`))
        .first()
        .click();
      await expect(page.getByRole('img', { name: 'Blurred photo' })).toBeVisible();
    }
  });

  await test.step('3. the reveal', async () => {
    await pressInBar(robin, '+3 h');
    await pressInBar(robin, '+3 h');
    await openFromTab(robin, 'Crossings', 'Alex');
    await expect(robin.getByRole('img', { name: 'Photo of Alex' })).toBeVisible();
    await expect(heading(robin, 'Interests')).toBeVisible();
  });

  await test.step('4. Invisible', async () => {
    await chooseMode(robin, 'Open');
    await expectOnMap(alex, 'Robin', 1);
    await chooseMode(robin, 'Invisible');
    await pressInBar(robin, '+3 h');
    await expectOnMap(alex, 'Robin', 0);
    await goToTab(robin, 'Crossings');
    await expect(row(robin, 'Alex')).toContainText('3 crossings');
    await chooseMode(robin, 'Discreet');
  });

  await test.step('5. a mutual unlock', async () => {
    await openFromTab(robin, 'Crossings', 'Alex');
    await button(robin, 'Send request').click();
    await openFromTab(alex, 'Crossings', 'Robin');
    await button(alex, 'Accept request').click();
    await link(robin, 'Message').click();
    await sendMessage(robin, 'Hello Alex');
    await link(alex, 'Message').click();
    await expect(bubble(alex, 'Hello Alex')).toBeVisible();
  });

  await test.step('6. auto acceptance', async () => {
    await startMoment(robin, 'Three of us');
    await button(robin, 'Spots: less').click();
    await publishAtNearestCafe(robin);
    await agreeToReveal(robin);
    await expect(shown(robin, '2 spots left')).toBeVisible();
    await pressInBar(robin, 'Send a resident to my Moment');
    billie = await openTabFromBar(robin);
    await openFromTab(billie, 'Moments', 'Three of us');
    await button(billie, 'Request to join').click();
    await agreeToReveal(billie);
    await expect(shown(billie, 'Going')).toBeVisible();
    await goToTab(alex, 'Moments');
    await expect(row(alex, 'Three of us')).toContainText('Full');
  });

  await test.step('7. manual acceptance', async () => {
    await host(robin, 'By request', 'Manual');
    await openFromTab(billie, 'Moments', 'By request');
    await button(billie, 'Request to join').click();
    await expect(shown(billie, 'Pending')).toBeVisible();
    await pressInBar(billie, '+1 h');
    await expect(shown(billie, 'Declined')).toBeVisible();
  });

  await test.step('8. invite-only', async () => {
    await host(robin, 'Just us', 'Invite-only');
    await expectOnMap(billie, 'Just us', 0);
    await goToTab(billie, 'Moments');
    await expect(row(billie, 'Three of us')).toBeVisible();
    await expect(row(billie, 'Just us')).toHaveCount(0);
  });

  await test.step('9. stay in touch', async () => {
    await pressInBar(robin, '+3 h');
    for (const [page, name] of [
      [robin, 'Billie'],
      [billie, 'Robin'],
    ]) {
      await openFromTab(page, 'Moments', 'Who would you like to see again?');
      await page.getByRole('checkbox', { name }).click();
      await button(page, 'Keep 1 person').click();
    }
    await link(billie, 'History').click();
    await expect(link(billie, /^Robin.*New Connection/)).toBeVisible();
  });

  await test.step('10. blocking', async () => {
    await chooseMode(alex, 'Open');
    await expectOnMap(robin, 'Alex', 1);
    await openFromTab(robin, 'Crossings', 'Alex');
    await button(robin, 'Block or report').click();
    await pressAndConfirm(robin, 'Block', 'Block Alex?');
    await expect(row(robin, 'crossing').first()).toBeVisible();
    await expect(row(robin, 'Alex')).toHaveCount(0);
    await expectOnMap(robin, 'Alex', 0);
    await goToTab(robin, 'Chats');
    await expect(row(robin, 'Closed chat')).toBeVisible();
  });

  await test.step('11. sending offline', async () => {
    await link(robin, /^Billie/).click();
    await pressInBar(robin, 'Go offline');
    await sendMessage(robin, 'In a tunnel');
    await expect(bubble(robin, 'In a tunnel')).toContainText('Sending');
    await expect(bubble(robin, 'In a tunnel')).toContainText('Failed', { timeout: MINUTE });
    await pressInBar(robin, 'Go back online');
    await button(robin, 'Retry').click();
    await openFromTab(billie, 'Chats', 'In a tunnel');
    await expect(bubble(billie, 'In a tunnel')).toBeVisible();
  });

  await test.step('12. cancellation', async () => {
    await host(robin, 'Rain check');
    await openFromTab(billie, 'Moments', 'Rain check');
    await button(billie, 'Request to join').click();
    await link(billie, 'Open chat').click();
    await expect(composer(billie)).toBeVisible();
    await pressAndConfirm(robin, 'Cancel the Moment', 'Cancel this Moment?');
    await expect(billie.getByTestId('notification-banner')).toContainText('cancelled');
    await expect(composer(billie)).toHaveCount(0);
  });
});
