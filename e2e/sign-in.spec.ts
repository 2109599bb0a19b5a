import { plainPhoto } from '#dev/testing/members.ts';
import { button, heading, shown } from './harness/locators.ts';
import { expect, test } from './harness/test.ts';

const field = (page, name) => page.getByLabel(name, { exact: true });

async function askForCode(page, address, label = 'E-mail address') {
  await field(page, label).fill(address);
  await button(page, 'Get a code').click();
  await expect(field(page, 'Code')).toBeFocused();
}

test('a link leads through sign-in, and a reload on the way, back to its screen', async ({
  world,
  member,
  open,
}) => {
  const [ana, ben] = [await member('Ana'), await member('Ben')];
  await world.cross(ana, ben, 3);
  const page = await open(null, `/people/${ben.id}`);

  await field(page, 'E-mail address').fill('ana at home');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveText(/Enter an e-mail address/);
  await expect(field(page, 'E-mail address')).toHaveValue('ana at home');

  await askForCode(page, ` ${ana.email.toUpperCase()} `);
  await page.reload();
  const code = world.outbox.codeSentTo(ana.email);
  await field(page, 'Code').fill(code.replace(/\d/, (digit) => (Number(digit) + 1) % 10));
  await expect(page.getByRole('alert')).toHaveText(/isn’t the code we sent/);
  await expect(field(page, 'Code')).toHaveAttribute('autocomplete', 'one-time-code');
  await field(page, 'Code').fill(`Your code is ${code.slice(0, 4)} ${code.slice(4)}.`);

  await expect(heading(page, 'Ben')).toBeVisible();
  expect(await page.evaluate(() => [document.cookie, localStorage.getItem('token')])).toEqual([
    '',
    null,
  ]);
});

test('a newcomer signs up by phone, and all that they choose on the way is saved', async ({
  world,
  open,
}) => {
  const page = await open(null, '/');
  await button(page, 'Use a phone number instead').click();
  await askForCode(page, '+33 6 12 34 56 78', 'Phone number');
  await field(page, 'Code').fill(world.outbox.codeSentTo('+33612345678'));

  await field(page, 'First name').fill('Zoë');
  await field(page, 'Birth date').fill('1994-11-05');
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toHaveText('Accept the terms to continue.');
  await page.getByRole('checkbox', { name: 'I accept' }).check();
  await button(page, 'Continue').click();

  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Add a photo').click(),
  ]);
  await chooser.setFiles({
    name: 'me.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from(await plainPhoto()),
  });
  await expect(button(page, /^Main photo/)).toBeVisible();
  // The server now counts them as onboarded, but the steps go on.
  await page.reload();
  await button(page, 'Continue').click();

  await page.getByRole('checkbox', { name: 'Hiking' }).check();
  await page.getByRole('checkbox', { name: 'Spanish' }).check();
  await button(page, /^Home city/).click();
  await page.getByLabel('Search cities').fill('lyon');
  await button(page, /^Lyon/).first().click();
  await page.getByRole('switch', { name: 'new in town' }).check();
  await button(page, 'Continue').click();
  await button(page, 'Not now').click();
  await expect(page.getByRole('radio', { name: 'Discreet' })).toBeChecked();
  await page.getByRole('radio', { name: 'Invisible' }).check();
  await button(page, 'Open the map').click();

  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
  expect(await (await page.request.get('/api/me')).json()).toMatchObject({
    firstName: 'Zoë',
    interests: ['hiking'],
    languages: ['es'],
    homeCity: { name: 'Lyon' },
    newInTown: true,
    visibility: 'invisible',
    termsAcceptedAt: expect.any(String),
  });
});

test('a server that stays silent for 10 seconds gets a retry button', async ({ open }) => {
  const page = await open(null, '/');
  await page.clock.install();
  await page.route('**/api/auth/code', () => {}, { times: 1 });
  await field(page, 'E-mail address').fill('ana@example.org');
  await Promise.all([page.waitForRequest('**/api/auth/code'), button(page, 'Get a code').click()]);
  await page.clock.fastForward(10_000);

  await expect(page.getByRole('alert')).toHaveText('The server took too long to answer.');
  await button(page, 'Try again').click();
  await expect(heading(page, 'Check your e-mail')).toBeVisible();
});

test('signing out leaves nothing of the member in the browser', async ({ world, member, open }) => {
  const [ana, ben] = [await member('Anastasia'), await member('Benedikt')];
  await world.cross(ana, ben, 3);
  const page = await open(ana, '/crossings');
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).toMatch(/Benedikt/);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await ben.call('POST /people/:id/unlock', { params: { id: ana.id } });
  await expect(page.locator('#announcements')).toContainText('Benedikt');
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(shown(page, 'Meet the people you keep passing')).toBeVisible();
  expect(await page.content()).not.toContain('Benedikt');
  await expect(page).toHaveTitle(/^Welcome/);
  await expect.poll(stored).not.toMatch(new RegExp(`Anastasia|Benedikt|${ana.id}`));
  await expect.poll(async () => (await ana.fetch('/api/me')).status).toBe(401);
});

test('a suspended member is signed out and told why', async ({ world, member, open }) => {
  const [ana, moderator] = [await member('Ana'), await member('Mo', { moderator: true })];
  await world.cross(ana, moderator);
  const page = await open(ana, '/crossings');
  await expect(page.getByRole('link', { name: /1 crossing/ })).toBeVisible();

  await moderator.call('POST /people/:id/report', {
    params: { id: ana.id },
    body: { reason: 'fake', note: '' },
  });
  const [{ id }] = (await moderator.call('GET /moderation/reports')).items;
  await moderator.call('POST /moderation/reports/:id/actions', {
    params: { id },
    body: { action: 'suspend', reason: 'Borrowed photos' },
  });
  await expect(page.getByRole('alert')).toHaveText(/suspended.*Borrowed photos/);

  await askForCode(page, ana.email);
  await field(page, 'Code').fill(world.outbox.codeSentTo(ana.email));
  await expect(page.getByRole('alert')).toHaveText(/suspended.*Borrowed photos/);
});
