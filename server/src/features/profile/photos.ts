import { randomUUID } from 'node:crypto';
import { fieldRefusal, refusal } from '#core/contract/errors.ts';
import { LIMITS } from '#core/limits.ts';
import { photoUrl } from '#core/profile/photo-url.ts';
import type { Viewer } from '#server/access/viewer.ts';
import type { Context } from '#server/context.ts';
import { spend } from '#server/db/rate-limits.ts';
import { transact, type Change } from '#server/events/change.ts';
import { lockMember, profileChanged } from './members.ts';
import { filesOfPhoto } from './photo-files.ts';
import { renderPhoto } from './pictures.ts';
import { photosOf } from './queries.ts';
import { discardFiles, storeFiles } from './stray-files.ts';

async function lockPhotos(change: Change, memberKey: number) {
  const member = await lockMember(change, memberKey);
  return { member, photos: await photosOf(change.sql, memberKey) };
}

function requirePhoto<Photo extends { id: string }>(photos: Photo[], id: string) {
  const found = photos.find((photo) => photo.id === id);
  if (!found) throw refusal('not_found');
  return found;
}

/** A new photo goes last, unless it replaces one. */
async function positionFor(change: Change, memberKey: number, replaces: string | undefined) {
  const { photos } = await lockPhotos(change, memberKey);
  if (replaces) return requirePhoto(photos, replaces).position;
  if (photos.length >= LIMITS.photo.perMember) throw refusal('too_many_photos');
  return (photos.at(-1)?.position ?? -1) + 1;
}

export async function addPhoto(
  ctx: Context,
  { key: memberKey }: Viewer,
  upload: Buffer,
  replaces?: string,
) {
  // Limits come before the costly decoding.
  await transact(ctx, async (change) => {
    await positionFor(change, memberKey, replaces);
    await spend(change, 'photos', memberKey);
  });
  const { large, small, blurred } = await renderPhoto(upload);
  const photo = { id: randomUUID(), blurredId: randomUUID() };
  const names = filesOfPhoto(photo);
  const files = { [names.large]: large, [names.small]: small, [names.blurred]: blurred };
  await storeFiles(ctx, files, async (change) => {
    const position = await positionFor(change, memberKey, replaces);
    if (replaces) await deletePhotos(change, ctx, { memberKey, id: replaces });
    await change.sql
      .insertInto('photos')
      .values({ ...photo, memberKey, position })
      .execute();
    await profileChanged(change, memberKey);
  });
  return { id: photo.id, url: photoUrl(photo.id) };
}

export const orderPhotos = (ctx: Context, viewer: Viewer, ids: string[]) =>
  transact(ctx, async (change) => {
    const { photos } = await lockPhotos(change, viewer.key);
    if (ids.length !== photos.length || photos.some(({ id }) => !ids.includes(id))) {
      throw fieldRefusal('ids', 'invalid');
    }
    for (const [position, id] of ids.entries()) {
      await change.sql.updateTable('photos').set({ position }).where('id', '=', id).execute();
    }
    await profileChanged(change, viewer.key);
  });

/** Deletes one of a member's photos, or all of them, with their files. Gives how many went. */
export async function deletePhotos(
  change: Change,
  ctx: Context,
  which: { memberKey: number; id?: string },
) {
  const photos = await change.sql
    .deleteFrom('photos')
    .where((eb) => eb.and(which))
    .returning(['id', 'blurredId'])
    .execute();
  await discardFiles(
    change,
    ctx,
    photos.flatMap((photo) => Object.values(filesOfPhoto(photo))),
  );
  change.hint([which.memberKey], 'me');
  return photos.length;
}

export const removeOwnPhoto = (ctx: Context, viewer: Viewer, id: string) =>
  transact(ctx, async (change) => {
    const { member, photos } = await lockPhotos(change, viewer.key);
    requirePhoto(photos, id);
    if (member.onboardedAt !== null && photos.length === 1) throw refusal('last_photo');
    await deletePhotos(change, ctx, { memberKey: viewer.key, id });
  });
