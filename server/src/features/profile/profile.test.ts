import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { LIMITS } from '#core/limits.ts';
import { HOUR } from '#core/time.ts';
import { plainPhoto } from '#dev/testing/members.ts';
import { useWorld } from '#dev/testing/world.ts';
import { storeFiles } from './stray-files.ts';

const world = useWorld();

const save = (member, body) =>
  member.call('PUT /me/profile', { body: { firstName: 'Ada', ...body } });
const upload = async (member, bytes, query) =>
  member.call('POST /me/photos', {
    query,
    file: { bytes: bytes ?? (await plainPhoto()), type: 'image/jpeg' },
  });
const storedFiles = async () =>
  (await readdir(join(world.ctx.settings.DATA_DIR, 'photos'), { recursive: true })).filter((name) =>
    name.endsWith('.jpg'),
  );

test('a member is onboarded, and Discreet, once they have a profile and one photo', async () => {
  const ada = await world.member({ onboarded: false });
  expect(await save(ada, { birthDate: '1990-04-23', bio: '', interests: [] })).toMatchObject({
    onboarded: false,
  });
  await expect(ada.call('GET /blocks')).rejects.toMatchObject({ code: 'not_onboarded' });
  await upload(ada);
  expect(await ada.call('GET /me')).toMatchObject({
    onboarded: true,
    visibility: 'discreet',
    firstName: 'Ada',
  });
});

test('each bad field is refused by name, and nothing is saved', async () => {
  const ada = await world.member({ onboarded: false });
  for (const [body, fields] of [
    [{ birthDate: '2010-03-01' }, { birthDate: 'underage' }],
    [{ birthDate: '1850-01-01' }, { birthDate: 'implausible_birth_date' }],
    [{ birthDate: '1990-02-30' }, { birthDate: 'invalid' }],
    [{ birthDate: undefined }, { birthDate: 'required' }],
    [
      { firstName: '  ', bio: 'x'.repeat(301) },
      { firstName: 'required', bio: 'too_long' },
    ],
    [{ bio: 'a\0b' }, { bio: 'invalid' }],
    [{ firstName: '\u200b\u3164' }, { firstName: 'required' }],
    [{ bio: 'fuck off' }, { bio: 'offensive' }],
    [{ interests: Array(9).fill('chess') }, { interests: 'too_many' }],
  ]) {
    await expect(save(ada, { birthDate: '1990-04-23', ...body })).rejects.toMatchObject({
      status: 400,
      body: { fields },
    });
  }
  expect(await ada.call('GET /me')).toMatchObject({ firstName: '', birthDate: null });
});

test('the birth date is fixed after onboarding, and a field left out keeps its value', async () => {
  const homeCity = { name: 'Nantes', lat: 47.2, lng: -1.55 };
  const ada = await world.member({ bio: '🌍'.repeat(300), homeCity });
  await expect(save(ada, { birthDate: '1991-01-01' })).rejects.toMatchObject({
    code: 'birth_date_fixed',
  });
  expect(await save(ada, { newInTown: true })).toMatchObject({
    bio: '🌍'.repeat(300),
    homeCity,
    newInTown: true,
  });
});

test('a profile holds one to six photos, even when they are sent at once, and leaves no other file', async () => {
  const ada = await world.member();
  const before = (await storedFiles()).length;
  const sent = await Promise.allSettled(Array.from({ length: 8 }, () => upload(ada)));
  expect(sent.flatMap(({ reason }) => reason?.code ?? [])).toEqual(
    Array(3).fill('too_many_photos'),
  );

  const photoIds = async () => (await ada.call('GET /me')).photos.map(({ id }) => id);
  const full = await photoIds();
  const swapped = await upload(ada, undefined, { replaces: full[2] });
  expect(await photoIds()).toEqual(full.with(2, swapped.id));

  const ids = (await photoIds()).reverse();
  const { photos } = await ada.call('PUT /me/photos/order', { body: { ids } });
  expect(photos.map(({ id }) => id)).toEqual(ids);
  for (const params of photos.slice(1)) await ada.call('DELETE /me/photos/:id', { params });
  await expect(ada.call('DELETE /me/photos/:id', { params: photos[0] })).rejects.toMatchObject({
    code: 'last_photo',
  });
  expect(await storedFiles()).toHaveLength(before);
});

test('a photo is replaced only by its owner, and only by a picture', async () => {
  const [ada, bob] = [await world.member(), await world.member()];
  const { photos } = await ada.call('GET /me');
  const query = { replaces: photos[0].id };
  await expect(upload(bob, undefined, query)).rejects.toMatchObject({ code: 'not_found' });
  await expect(upload(ada, Buffer.from('text'), query)).rejects.toMatchObject({ status: 415 });
  expect(await ada.call('GET /me')).toMatchObject({ photos });
});

test('what is not a whole picture of a sane size is refused with its reason', async () => {
  const ada = await world.member();
  const vast = sharp({ create: { width: 9000, height: 8000, channels: 3, background: 'red' } });
  for (const [bytes, code] of [
    [Buffer.alloc(0), 'photo_unreadable'],
    [
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      'photo_unreadable',
    ],
    [(await plainPhoto('red', 900)).slice(0, 2000), 'photo_unreadable'],
    [await vast.jpeg({ optimiseCoding: false }).toBuffer(), 'photo_too_many_pixels'],
    [Buffer.alloc(LIMITS.photo.bytes + 1), 'too_large'],
  ]) {
    const answer = await world.server.app.inject({
      method: 'POST',
      url: '/api/me/photos',
      headers: { authorization: `Bearer ${ada.token}`, 'content-type': 'image/jpeg' },
      payload: Buffer.from(bytes),
    });
    expect(answer.json().code).toBe(code);
  }
});

test('files whose rows were never committed are swept', async () => {
  const crash = () => Promise.reject(new Error('crash'));
  await expect(
    storeFiles(world.ctx, { 'left-behind.jpg': await plainPhoto() }, crash),
  ).rejects.toThrow('crash');
  expect(await world.ctx.photos.get('left-behind.jpg')).not.toBeNull();
  await world.advance(2 * HOUR);
  expect(await world.ctx.photos.get('left-behind.jpg')).toBeNull();
});
