import sharp from 'sharp';
import { plainPhoto } from '#dev/testing/members.ts';
import { button, shown } from './harness/locators.ts';
import { expect, test } from './harness/test.ts';

test('a photo from a browser arrives upright and can become the main one; a broken file is named', async ({
  member,
  open,
}) => {
  const ana = await member('Ana');
  const page = await open(ana, '/settings/profile');
  async function choose(buffer) {
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Add a photo').press('Enter');
    await (await chooser).setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer });
  }

  await choose(Buffer.from('not a picture'));
  await expect(shown(page, /JPEG, PNG/)).toBeVisible();
  await choose(
    await sharp(await plainPhoto('red', 4000, 2000))
      .withMetadata({ orientation: 6 })
      .toBuffer(),
  );
  await button(page, 'Photo 2 of 2').click();
  await button(page, 'Make it my main photo').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  const [{ url }] = (await ana.call('GET /me')).photos;
  const { width, height } = await sharp(await (await ana.fetch(url)).bytes()).metadata();
  expect(height / width).toBe(2);
});

test('a member’s only photo cannot be removed, but can be replaced', async ({ member, open }) => {
  const ana = await member('Ana');
  const photoIds = async () => (await ana.call('GET /me')).photos.map(({ id }) => id);
  const [old] = await photoIds();
  const page = await open(ana, '/settings/profile');
  await button(page, /^Main photo/).click();
  await expect(button(page, 'Replace')).toBeVisible();
  await expect(button(page, 'Remove')).toBeHidden();

  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Replace').click();
  const buffer = Buffer.from(await plainPhoto('blue', 400, 400));
  await (await chooser).setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer });
  await expect.poll(photoIds).toEqual([expect.not.stringContaining(old)]);
});
