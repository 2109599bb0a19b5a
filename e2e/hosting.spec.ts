import { DAY, HOUR, MINUTE } from '#core/time.ts';
import { hostMoment } from '#dev/testing/moments.ts';
import { button, heading, link, radio, row, sheet, shown } from './harness/locators.ts';
import { agreeToReveal, choosePlace } from './harness/steps.ts';
import { expect, test } from './harness/test.ts';

const title = (page) => page.getByRole('textbox', { name: 'Title' });
const hosted = async (host) => (await host.call('GET /moments/mine')).items;

test('with its defaults, a Moment takes five taps and one search', async ({ member, open }) => {
  const hugo = await member('Hugo');
  const page = await open(hugo, '/moments');
  await link(page, 'Create a Moment').click();
  await choosePlace(page, 'sacre coeur', 'Sacré-Cœur');
  await button(page, 'Publish').dblclick();
  await agreeToReveal(page);

  await expect(heading(page, 'Coffee and a chat')).toBeVisible();
  await expect(shown(page, /^(10:30–12:30|11:00–13:00) · 2.h$/)).toBeVisible();
  expect(await hosted(hugo)).toMatchObject([
    { placeName: 'Sacré-Cœur', spots: 4, acceptance: 'auto', audience: 'public' },
  ]);
});

test('19:00 in Paris, set from New York on the day the clocks change, is 17:00 UTC', async ({
  world,
  member,
  open,
}) => {
  await world.advance(20 * DAY);
  const hugo = await member('Hugo');
  const page = await open(hugo, '/moments/new', { timezoneId: 'America/New_York' });
  await radio(page, 'Sun 28 Mar').click();
  await page.getByLabel('Start time').fill('7pm');
  await choosePlace(page, 'sacre', 'Sacré-Cœur');
  await expect(page.getByLabel('Start time')).toHaveValue('19:00');
  await button(page, 'Publish').click();
  await agreeToReveal(page);

  await expect(shown(page, 'Sunday 28 March')).toBeVisible();
  await expect(shown(page, '19:00–21:00 · Paris time')).toBeVisible();
  expect(await hosted(hugo)).toMatchObject([{ startsAt: '2027-03-28T17:00:00.000Z' }]);
});

test('the form names each mistake, needs a connection, and keeps its draft', async ({
  member,
  open,
}) => {
  const page = await open(await member('Hugo'), '/moments/new');
  await title(page).fill('é'.repeat(61));
  await page.getByLabel('Start time').fill('08:00');
  await button(page, 'Publish').click();
  await expect(page.getByRole('alert')).toContainText([
    'Choose a place',
    'too long',
    'This time has passed.',
  ]);

  await title(page).fill('Crêpes & <b>cider</b>');
  await page.getByLabel('Start time').fill('28h');
  await expect(shown(page, 'Times go from 00:00 to 23:59.')).toBeVisible();
  await page.getByLabel('Start time').fill('18h');
  await page.getByLabel('Description').fill('Top of the steps. Bring a cup.');
  await choosePlace(page, 'sacre', 'Sacré-Cœur');
  await page.context().setOffline(true);
  await button(page, 'Publish').click();
  await agreeToReveal(page);
  await expect(shown(page, /You need a connection/)).toBeVisible();
  await expect(page.getByTestId('toast')).toContainText('No connection');

  await page.context().setOffline(false);
  await page.reload();
  await button(page, 'Publish').click();
  await expect(heading(page, 'Crêpes & <b>cider</b>')).toBeVisible();
  await expect(shown(page, 'Top of the steps. Bring a cup.')).toBeVisible();
  await page.goto('/moments/new');
  await expect(title(page)).toHaveValue('');
});

test('a running Moment can be renamed, and "I’m here" puts it in History', async ({
  world,
  member,
  open,
}) => {
  const hugo = await member('Hugo');
  const { path } = await hostMoment(world, hugo, { startsInMs: HOUR, activity: 'games' });
  await world.advance(HOUR + 20 * MINUTE);
  const page = await open(hugo, path);
  await link(page, 'Edit the Moment').click();
  for (const width of [390, 1280, 320]) {
    await page.setViewportSize({ width, height: 844 });
    await expect(link(page, 'Notifications')).toBeVisible({ visible: width === 1280 });
    await expect(radio(page, 'Games')).toBeInViewport();
  }
  await title(page).fill('Upstairs, by the window');
  await button(page, 'Save').click();
  await expect(heading(page, 'Upstairs, by the window')).toBeVisible();

  await button(page, 'I’m here').click();
  await expect(shown(page, /Arrived/)).toBeVisible();
  await page.goto('/history');
  await expect(row(page, 'Upstairs, by the window')).toContainText('Met up');
});

test('a host answers requests in the inbox and on the Moment, removes a guest and hands over', async ({
  world,
  member,
  open,
}) => {
  const [h, ...guests] = await Promise.all(
    ['Hugo', 'Ana', 'Ben', 'Cleo'].map((name) => member(name)),
  );
  const { path } = await hostMoment(
    world,
    h,
    { title: 'Flat whites', acceptance: 'manual' },
    guests,
  );
  const hugo = await open(h, '/moments');
  await link(hugo, 'Requests, 3 waiting').click();
  await button(hugo, 'Accept: Ana').click();
  await expect(row(hugo, 'Flat whites')).toHaveCount(2);
  await button(hugo, 'Decline: Cleo').click();
  await expect(row(hugo, 'Flat whites')).toHaveCount(1);
  await row(hugo, 'Flat whites').click();
  await expect(heading(hugo, 'Asking to join')).toBeVisible();
  await button(hugo, 'Accept: Ben').click();
  await expect(shown(hugo, '1 spot left')).toBeVisible();

  await button(hugo, 'Options for Ben').click();
  await button(sheet(hugo), /^Remove from the Moment/).click();
  await expect(shown(hugo, '2 spots left')).toBeVisible();
  await button(hugo, 'Options for Ana').click();
  await button(sheet(hugo), /^Hand the Moment over/).click();

  const ana = await open(guests[0], path);
  await button(ana, 'Become the host').click();
  await expect(shown(ana, 'Hosted by you')).toBeVisible();
  await expect(shown(ana, '2 spots left')).toBeVisible();
  await expect(shown(hugo, 'Hosted by Ana')).toBeVisible();
});

test('next week takes two taps: Connections are invited, and other guests find a link', async ({
  world,
  member,
  open,
}) => {
  const [h, friend, other] = [await member('Hugo'), await member('Fay'), await member('Otto')];
  await world.connect(h, friend);
  const { path } = await hostMoment(world, h, { startsInMs: HOUR }, [friend, other]);
  await world.advance(4 * HOUR);
  const page = await open(h, '/moments?list=mine');
  await row(page, 'Host again').click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Fay');
  await button(page, 'Publish').click();
  await agreeToReveal(page);

  await expect(shown(page, 'Coffee · Mon 8 Mar 11:00')).toBeVisible();
  await expect(button(page, /^Take back the invitation/)).toHaveAccessibleName(/Fay$/);
  await page.goBack();
  await expect(row(page, 'Corner Café')).toContainText(['Hosting', 'Ended']);
  await expect(row(page, 'Host again')).toHaveCount(0);

  const otto = await open(other, path);
  await row(otto, 'Next edition').click();
  await expect(button(otto, 'Request to join')).toBeVisible();
});
