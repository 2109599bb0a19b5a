import { offset } from '#core/geo.ts';
import { HOUR } from '#core/time.ts';
import { PARIS } from '#dev/testing/world.ts';
import { button, heading, link, radio, row, sheet, shown } from './harness/locators.ts';
import { bubble, sendMessage } from './harness/steps.ts';
import { expect, test } from './harness/test.ts';

const beFree = (who) => who.call('PUT /me/free', { body: { activity: 'walk', minutes: 60 } });

test('two strangers go from the map to a chat and an agreed place in six taps', async ({
  member,
  open,
}) => {
  const a = await member('Ana');
  const ana = await open(a, '/', { at: PARIS });
  const ben = await open(await member('Ben'), '/', { at: offset(PARIS, 600, 400) });
  const taps = [
    link(ana, 'Free now'),
    button(ana, 'Coffee'),
    link(ben, 'Free now'),
    button(ben, 'Coffee'),
    button(ben, 'Meet now: A.'),
    button(ana, 'Accept: Ben'),
  ];
  for (const control of taps) await control.click();

  await sendMessage(ana, 'Yellow scarf');
  await expect(bubble(ben, 'Yellow scarf')).toBeVisible();
  const [{ placeName }] = (await a.call('GET /moments/mine')).items;
  for (const page of [ana, ben]) {
    await expect(page.getByText(placeName).filter({ visible: true }).first()).toBeVisible();
  }
});

test('with no place between them the sender drops a pin, and a decline is silent', async ({
  member,
  open,
}) => {
  const moor = { lat: 44.6, lng: 3.1 };
  const [a, b] = [await member('Ana'), await member('Ben')];
  for (const who of [a, b]) await who.ping(moor).then(() => beFree(who));
  const [ana, ben] = [await open(a, '/free'), await open(b, '/free')];
  await button(ana, 'Meet now: B.').click();
  await ana.getByLabel('Place name').fill('The old bridge');
  await button(sheet(ana), 'Use this place').click();

  await expect(row(ben, 'The old bridge')).toBeVisible();
  await button(ben, 'Decline: Ana').click();
  await expect(row(ben, 'The old bridge')).toHaveCount(0);
  await ana.reload();
  await expect(row(ana, 'The old bridge')).toContainText('Invitation sent');
});

test('a friend who asked hears that a member is free, which ends by itself', async ({
  world,
  member,
  open,
}) => {
  const [a, b] = [await member('Ana'), await member('Ben')];
  await world.connect(a, b);
  await Promise.all([a.ping(), b.ping()]);
  const ben = await open(b, '/settings/alerts');
  await ben.getByRole('switch', { name: 'Tell me when a friend is free' }).click();
  await expect.poll(() => b.call('GET /me/alerts')).toMatchObject({ friendsFree: true });

  const ana = await open(a, '/free');
  await radio(ana, /^2\sh$/).click();
  await button(ana, 'Walk').click();
  await expect(shown(ana, 'Walk, until 12:00')).toBeVisible();
  await expect(heading(ana, 'Nobody else is free just now')).toBeVisible();
  await expect(ben.getByTestId('notification-banner')).toContainText('Ana is free now');

  await button(ana, 'Back').click();
  await expect(radio(ana, 'Open')).toBeChecked();
  await world.advance(2 * HOUR);
  await expect(radio(ana, 'Discreet')).toBeChecked();
  await expect(link(ana, 'Free now')).toBeVisible();
});
