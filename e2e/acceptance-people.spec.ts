import { offset } from '#core/geo.ts';
import { HOUR, MINUTE } from '#core/time.ts';
import { PARIS } from '#dev/testing/world.ts';
import { button, heading, link, radio, row, shown } from './harness/locators.ts';
import {
  askForCode,
  bubble,
  composer,
  giveName,
  goToTab,
  pressAndConfirm,
  sendMessage,
} from './harness/steps.ts';
import { expect, test } from './harness/test.ts';

const NEXT_DOOR = offset(PARIS, 30, 0);

const photo = (page, name) => page.getByRole('img', { name });

/** Opens the app, and waits until the server has taken the ping that it sends. */
async function openAndPing(page, path) {
  const answered = page.waitForResponse('**/api/pings');
  await page.goto(path);
  expect(await (await answered).json()).toMatchObject({ accepted: 1 });
}

test('check 1: a 17-year-old is refused with the age message', async ({ world, open }) => {
  const page = await open(null, '/');
  const code = await askForCode(page, 'teen@example.org');
  await code.fill(world.outbox.codeSentTo('teen@example.org'));
  await giveName(page, 'Sam', '2010-03-01');

  await expect(shown(page, 'You must be 18 or older to use Proximity.')).toBeVisible();
  await expect(page.getByLabel('First name')).toHaveValue('Sam');
  await page.goto('/crossings');
  await expect(heading(page, 'What should we call you?')).toBeVisible();
});

test('checks 2 and 3: a crossing shows a blurred photo, and three reveal the name', async ({
  world,
  member,
  browse,
}) => {
  const phone = async (who, at) => (await browse(world.url, who, { at })).newPage();
  const ana = await phone(await member('Ana', { interests: ['chess'] }), PARIS);
  const ben = await phone(await member('Ben', { interests: ['hiking'] }), NEXT_DOOR);
  async function crossPaths() {
    await Promise.all([ana, ben].map((page) => openAndPing(page, '/crossings')));
    await world.advance(5 * MINUTE);
  }

  await test.step('check 2: within 5 minutes each sees count 1 and a blurred photo', async () => {
    await crossPaths();
    for (const [page, initial] of [
      [ana, 'B.'],
      [ben, 'A.'],
    ]) {
      await row(page, '1 crossing').click();
      await expect(photo(page, 'Blurred photo')).toBeVisible();
      await expect(heading(page, initial).last()).toBeVisible();
      await expect(page.getByText(/Ana|Ben|Chess|Hiking/)).toHaveCount(0);
    }
  });

  await test.step('check 3: the third shows first name, clear photo and interests', async () => {
    for (const count of [2, 3]) {
      await world.advance(3 * HOUR);
      await crossPaths();
      await expect(row(ana, `${count} crossings`)).toBeVisible();
    }
    for (const [page, name, interest] of [
      [ana, 'Ben', 'Hiking'],
      [ben, 'Ana', 'Chess'],
    ]) {
      await row(page, name).click();
      await expect(photo(page, `Photo of ${name}`)).toBeVisible();
      await expect(shown(page, interest)).toBeVisible();
    }
  });
});

test('check 4: an Invisible member adds no crossing and leaves the map', async ({
  world,
  member,
  open,
}) => {
  const [a, b] = [await member('Ana', { visibility: 'open' }), await member('Ben')];
  await Promise.all([a.ping(PARIS), b.ping(NEXT_DOOR)]);
  await world.advance(5 * MINUTE);
  const ana = await open(a, '/', { at: PARIS });
  const ben = await open(b, '/', { at: NEXT_DOOR });
  await expect(ben.getByTestId('dot')).toHaveCount(1);

  await radio(ana, 'Invisible').click();
  await expect.poll(async () => (await a.call('GET /me')).visibility).toBe('invisible');
  await world.advance(3 * HOUR);
  await ana.reload();
  await expect(shown(ana, 'You’re hidden, and nothing is recorded.')).toBeVisible();
  await openAndPing(ben, '/');
  await world.advance(5 * MINUTE);

  await expect(shown(ben, 'All quiet around here')).toBeVisible();
  await expect(ben.getByTestId('dot')).toHaveCount(0);
  await ben.goto('/crossings');
  await expect(heading(ben, /^No crossings yet/)).toBeVisible();

  await ana.close();
  await a.call('PUT /me/visibility', { body: { mode: 'discreet' } });
  await ben.reload();
  await expect(row(ben, '1 crossing')).toBeVisible();
});

test('check 5: two requests make a Connection, with full profiles and a chat', async ({
  world,
  member,
  open,
}) => {
  const a = await member('Ana', { bio: 'Maps and marmalade.', birthDate: '1990-01-10' });
  const b = await member('Ben', { bio: 'New in the 11th.', birthDate: '1996-01-10' });
  await world.cross(a, b);
  const [ana, ben] = [await open(a, '/crossings'), await open(b, '/crossings')];

  await row(ana, '1 crossing').click();
  await button(ana, 'Send request').click();
  await expect(button(ana, 'Withdraw request')).toBeVisible();
  await expect(photo(ana, 'Blurred photo')).toBeVisible();
  await row(ben, '1 crossing').click();
  await button(ben, 'Accept request').click();

  await test.step('a profile that was open when the unlock arrived turns full with no reload', async () => {
    await expect(shown(ana, 'New in the 11th.')).toBeVisible();
    await expect(shown(ana, '31 years old')).toBeVisible();
  });
  await expect(shown(ben, 'Maps and marmalade.')).toBeVisible();
  await expect(shown(ben, '37 years old')).toBeVisible();

  await link(ana, 'Message').click();
  await sendMessage(ana, 'Hello at last');
  await goToTab(ben, 'Chats');
  await row(ben, '1 unread message').click();
  await expect(bubble(ben, 'Hello at last')).toBeVisible();
});

test('check 10: a block closes the thread and hides the member from crossings and map', async ({
  world,
  member,
  open,
}) => {
  const [a, b] = [await member('Ana'), await member('Ben', { visibility: 'open' })];
  await world.cross(a, b);
  const { threadId } = await world.connect(a, b);
  await b.ping(offset(PARIS, -250, 0));
  const [ana, ben] = [await open(a, '/'), await open(b, `/chats/${threadId}`)];
  await expect(composer(ben)).toBeVisible();
  await expect(ana.getByTestId('dot')).toHaveCount(1);

  await goToTab(ana, 'Crossings');
  await row(ana, 'Ben').click();
  await button(ana, 'Block or report').click();
  await pressAndConfirm(ana, 'Block', 'Block Ben?');

  await expect(heading(ana, /^No crossings yet/)).toBeVisible();
  await goToTab(ana, 'Map');
  await expect(ana.getByTestId('dot')).toHaveCount(0);
  await goToTab(ana, 'Chats');
  await row(ana, 'Closed chat').click();
  for (const page of [ana, ben]) {
    await expect(shown(page, /This chat is closed/)).toBeVisible();
    await expect(composer(page)).toHaveCount(0);
  }
});
