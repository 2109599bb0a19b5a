import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { scratchFolder } from '#dev/testing/scratch.ts';
import { diskPhotoStore } from './disk-photos.ts';

test('a photo can be read until it is deleted, and deleting twice is harmless', async () => {
  await using folder = await scratchFolder();
  const store = diskPhotoStore(join(folder.path, 'photos'));

  await store.put('abc.webp', Buffer.from('first'));
  await store.put('abc.webp', Buffer.from('second'));
  expect(String(await store.get('abc.webp'))).toBe('second');
  expect(await readdir(join(folder.path, 'photos/ab'))).toEqual(['abc.webp']);

  await store.delete('abc.webp');
  await store.delete('abc.webp');
  expect(await store.get('abc.webp')).toBeNull();
});

test.each(['../secret', 'ab/../../secret', '..', ''])('the name %j is refused', async (name) => {
  await using folder = await scratchFolder();
  await expect(diskPhotoStore(folder.path).get(name)).rejects.toThrow("Not a photo's name");
});
