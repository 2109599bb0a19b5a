import { offset } from '#core/geo.ts';
import { HOUR, MINUTE } from '#core/time.ts';
import { hostMoment } from '#dev/testing/moments.ts';
import { PARIS } from '#dev/testing/world.ts';
import { button, heading, link, radio, row, shown } from './harness/locators.ts';
import {
  agreeToReveal,
  choosePlace,
  composer,
  goToTab,
  pressAndConfirm,
  startMoment,
} from './harness/steps.ts';
import { expect, test } from './harness/test.ts';

test('check 6: the last spot of an auto Moment is taken, and the next member sees "Full"', async ({
  world,
  member,
  open,
}) => {
  await hostMoment(world, await member('Hugo'), { spots: 3 }, [await member('Gus')]);
  const ana = await open(await member('Ana'), '/moments');
  const ben = await open(await member('Ben'), '/moments');
  for (const page of [ana, ben]) {
    await row(page, '1 spot left').click();
    await button(page, 'Request to join').click();
  }

  await agreeToReveal(ana);
  await expect(link(ana, 'Open chat')).toBeVisible();
  await expect(ana.getByRole('img', { name: '3 of 3 spots taken' })).toBeInViewport();

  await agreeToReveal(ben);
  await expect(ben.getByTestId('toast')).toContainText('This Moment is full.');
  await expect(shown(ben, 'Full').first()).toBeVisible();
  await expect(button(ben, 'Request to join')).toHaveCount(0);
  await goToTab(ben, 'Moments');
  await expect(row(ben, 'Coffee and a chat')).toContainText('Full');
});

test('check 7: a request still pending at the start shows as declined', async ({
  world,
  member,
  open,
}) => {
  const { path } = await hostMoment(world, await member('Hugo'), {
    acceptance: 'manual',
    startsInMs: HOUR,
  });
  const ana = await open(await member('Ana'), path);
  await button(ana, 'Request to join').click();
  await agreeToReveal(ana);
  await expect(shown(ana, 'Pending')).toBeVisible();

  await world.advance(HOUR + MINUTE);
  await expect(shown(ana, 'Declined')).toBeVisible();
  await goToTab(ana, 'Moments');
  await radio(ana, 'Mine').click();
  await expect(row(ana, 'Coffee and a chat')).toContainText('Declined');
});

test('check 8: an invite-only Moment is in neither the list nor the map of a stranger', async ({
  world,
  member,
  open,
}) => {
  const [h, friend] = [await member('Hugo'), await member('Fay')];
  await world.connect(h, friend);
  await hostMoment(world, h, { title: 'Open to all', ...offset(PARIS, -200, 0) });
  const hugo = await open(h, '/moments');
  await startMoment(hugo, 'Friends only', 'Invite-only');
  await choosePlace(hugo, 'notre dame', 'Notre-Dame de Paris');
  await button(hugo, 'Publish').click();
  await agreeToReveal(hugo);
  await button(hugo, 'Invite Connections').click();
  await hugo.getByRole('checkbox', { name: 'Fay' }).click();
  await button(hugo, 'Send the invitation').click();
  await expect(heading(hugo, 'Invited')).toBeVisible();

  const fay = await open(friend, '/requests');
  await row(fay, 'Friends only').click();
  await expect(button(fay, 'Accept the invitation')).toBeVisible();

  const stranger = await open(await member('Sam'), '/');
  await expect(row(stranger, 'Open to all')).toBeVisible();
  await expect(stranger.getByTestId('pin')).toHaveCount(1);
  await goToTab(stranger, 'Moments');
  await expect(row(stranger, 'spots left')).toHaveText([/Open to all/]);
  await stranger.goto(hugo.url());
  await expect(heading(stranger, 'This isn’t available')).toBeVisible();
});

test('check 9: two who tick each other are connected, and History lists it', async ({
  world,
  member,
  open,
}) => {
  const [a, b] = [await member('Ana'), await member('Ben')];
  await hostMoment(world, a, { startsInMs: HOUR }, [b]);
  await world.advance(4 * HOUR);
  const [ana, ben] = [await open(a, '/moments'), await open(b, '/moments')];

  for (const [page, name] of [
    [ana, 'Ben'],
    [ben, 'Ana'],
  ]) {
    expect((await a.call('GET /connections')).items).toEqual([]);
    await row(page, 'Who would you like to see again?').click();
    await page.getByRole('checkbox', { name, checked: false }).click();
    await button(page, 'Keep 1 person').click();
    await expect(link(page, 'History')).toBeVisible();
  }

  await link(ana, 'History').click();
  await expect(heading(ana, 'Today')).toBeVisible();
  await expect(row(ana, 'Coffee and a chat')).toBeVisible();
  await link(ana, /^Ben.*New Connection/).click();
  await expect(link(ana, 'Message')).toBeVisible();
});

test('check 12: cancelling sends each participant a push and locks the chat', async ({
  world,
  member,
  open,
}) => {
  const [h, ...guests] = [await member('Hugo'), await member('Ana'), await member('Ben')];
  const { path } = await hostMoment(world, h, { startsInMs: HOUR }, guests);
  const [hugo, ana] = [await open(h, path), await open(guests[0], path)];
  await link(ana, 'Open chat').click();
  await expect(composer(ana)).toBeVisible();

  await pressAndConfirm(hugo, 'Cancel the Moment', 'Cancel this Moment?');

  await expect(ana.getByTestId('notification-banner')).toContainText('This Moment was cancelled.');
  await expect(composer(ana)).toHaveCount(0);
  await expect(shown(hugo, 'Cancelled')).toBeVisible();
  await world.advance();
  const told = world.outbox.sent.push.filter(({ data }) => data.kind === 'moment_cancelled');
  expect(told.map(({ to }) => to).sort()).toEqual(guests.map(({ pushToken }) => pushToken).sort());
});
