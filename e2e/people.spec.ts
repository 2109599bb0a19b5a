import { HOUR } from '#core/time.ts';
import { plainPhoto } from '#dev/testing/members.ts';
import { button, heading, link, radio, sheet, shown } from './harness/locators.ts';
import { expect, test } from './harness/test.ts';

test('an open profile comes clear as crossings add up', async ({ world, member, open }) => {
  const ana = await member('Ana', { interests: ['chess', 'yoga'] });
  const ben = await member('Ben', {
    bio: 'Slow runner.',
    interests: ['running', 'chess'],
    languages: ['pt'],
    newInTown: true,
    visibility: 'open',
  });
  await ben.ping();
  const page = await open(ana, `/people/${ben.id}`);
  await expect(button(page, 'Send request')).toBeDisabled();
  await expect(shown(page, /once you’ve crossed paths/)).toBeVisible();

  await world.advance(60_000);
  await world.cross(ana, ben);
  await expect(shown(page, '2 more crossings to see their name')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Blurred photo' })).toBeVisible();

  await world.cross(ana, ben, 2);
  await expect(heading(page, 'Ben')).toBeVisible();
  for (const text of ['You have 1 in common', 'Portuguese', 'New in town']) {
    await expect(shown(page, text)).toBeVisible();
  }
  await expect(shown(page, 'Slow runner.')).toBeHidden();

  await world.cross(ana, ben, 2);
  await expect(shown(page, 'Slow runner.')).toBeVisible();
});

test('a new Connection is celebrated once, and nothing moves for those who ask so', async ({
  world,
  member,
  open,
}) => {
  const [ana, ben, cleo] = [await member('Ana'), await member('Ben'), await member('Cleo')];
  for (const other of [ben, cleo]) {
    await world.cross(ana, other);
    await other.call('POST /people/:id/unlock', { params: { id: ana.id } });
  }
  const page = await open(ana, '/requests', { reducedMotion: 'no-preference' });
  const bursts = await page.evaluateHandle(() => {
    const seen = new Set();
    const note = () => document.querySelectorAll('[data-testid=burst]').forEach(seen.add, seen);
    new MutationObserver(note).observe(document.body, { childList: true, subtree: true });
    return seen;
  });
  async function burstsOnSeeing(name) {
    await expect(page.getByRole('img', { name: `Photo of ${name}` })).toBeVisible();
    return bursts.evaluate(({ size }) => size);
  }

  await button(page, 'Accept: B.').click();
  expect(await burstsOnSeeing('Ben')).toBe(1);
  await page.goBack();
  await expect(heading(page, 'Requests')).toBeVisible();
  await page.goForward();
  expect(await burstsOnSeeing('Ben')).toBe(1);

  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goBack();
  await button(page, 'Accept: C.').click();
  expect(await burstsOnSeeing('Cleo')).toBe(1);
});

test('a request can be sent once, withdrawn, accepted and undone', async ({
  world,
  member,
  open,
}) => {
  const [ana, ben] = [await member('Ana'), await member('Ben')];
  await ben.call('POST /me/photos', {
    file: { bytes: await plainPhoto('gold'), type: 'image/jpeg' },
  });
  await world.advance(15 * HOUR);
  await world.cross(ana, ben);
  const waitingForBen = async () => (await ben.call('GET /requests')).items.length;
  // Midnight has passed in Paris, but not on this device.
  const page = await open(ana, '/crossings', { timezoneId: 'America/Montreal' });
  await link(page, /^B\. · 35–\u206039 Today/).dblclick();

  await button(page, 'Send request').dblclick({ delay: 80 });
  await expect(button(page, 'Withdraw request')).toBeVisible();
  expect(await waitingForBen()).toBe(1);
  await button(page, 'Withdraw request').click();
  await expect(button(page, 'Send request')).toBeVisible();
  expect(await waitingForBen()).toBe(0);

  await ben.call('POST /people/:id/unlock', { params: { id: ana.id } });
  await button(page, 'Accept request').click();
  await expect(shown(page, '36 years old')).toBeVisible();
  await radio(page, 'Photo 2 of 2').check();

  await button(page, 'Remove Connection').click();
  await button(sheet(page), 'Remove Connection').click();
  await expect(heading(page, 'B.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(heading(page, 'Crossings')).toBeVisible();
});

test('profile edits survive a reload, are checked beside their field, and are saved', async ({
  member,
  open,
}) => {
  const ana = await member('Ana');
  const page = await open(ana, '/settings/profile');
  const bio = page.getByLabel('Bio');
  await bio.fill('👩‍👩‍👧'.repeat(301));
  await page.getByLabel('First name').fill('  Anaïs ');
  await page.getByRole('checkbox', { name: 'Cooking' }).press('Space');
  await page.reload();

  await button(page, 'Save').click();
  await expect(bio).toHaveAccessibleDescription(/too long/);
  await expect(bio).toBeFocused();
  await bio.fill('👩‍👩‍👧'.repeat(300));
  await button(page, 'Save').click();

  await expect(link(page, 'Anaïs Edit profile')).toBeVisible();
  expect(await ana.call('GET /me')).toMatchObject({ firstName: 'Anaïs', interests: ['cooking'] });
});

test('the chosen language lasts, and reaches the server', async ({ member, open }) => {
  const ana = await member('Ana');
  const page = await open(ana, '/settings');
  await radio(page, 'Français').click();
  await expect.poll(async () => (await ana.call('GET /me')).language).toBe('fr');
  await page.reload();
  await expect(page).toHaveTitle('Réglages · Proximity');
  await expect(page.locator('html')).toHaveAttribute('lang', 'fr');
});
