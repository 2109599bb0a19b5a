import { createHmac } from 'node:crypto';
import { refusal } from '#core/contract/errors.ts';
import { currentVisibility, isOpenForNow } from '#core/presence/visibility.ts';
import { readAbout } from '#core/profile/about.ts';
import type { HomeCity, Me } from '#core/profile/contract.ts';
import { photoUrl } from '#core/profile/photo-url.ts';
import { toInstant } from '#core/time.ts';
import { loadPeople } from '#server/access/people.ts';
import type { Viewer } from '#server/access/viewer.ts';
import type { Context } from '#server/context.ts';
import type { Sql } from '#server/db/database.ts';
import { readPhoto } from './photo-files.ts';

const instantOrNull = (at: number | null) => (at === null ? null : toInstant(at));

export const photosOf = (sql: Sql, memberKey: number) =>
  sql
    .selectFrom('photos')
    .selectAll()
    .where('memberKey', '=', memberKey)
    .orderBy('position')
    .execute();

/** From the one key that outlives a change of secret. No address holds a space, so none gives it. */
const zoneKeyOf = (keys: Context['keys'], memberId: string) =>
  createHmac('sha256', keys.addresses).update(`zones ${memberId}`).digest('hex');

export async function loadMe({ db, clock, keys }: Context, viewer: Viewer): Promise<Me> {
  const [member, photos] = await Promise.all([
    db.read.selectFrom('members').selectAll().where('key', '=', viewer.key).executeTakeFirst(),
    photosOf(db.read, viewer.key),
  ]);
  if (!member) throw refusal('signed_out');
  const now = clock.now();
  return {
    ...readAbout(member.about),
    id: member.id,
    address: member.address,
    birthDate: member.birthDate,
    homeCity: JSON.parse(member.homeCity ?? 'null') as HomeCity | null,
    photos: photos.map(({ id }) => ({ id, url: photoUrl(id) })),
    visibility: currentVisibility(member, now),
    openUntil: isOpenForNow(member, now) ? instantOrNull(member.openUntil) : null,
    lastingVisibility: member.visibility,
    zoneKey: zoneKeyOf(keys, member.id),
    language: member.language,
    onboarded: member.onboardedAt !== null,
    moderator: viewer.moderator,
    termsAcceptedAt: instantOrNull(member.termsAcceptedAt),
    createdAt: toInstant(member.createdAt),
  };
}

/** A photo is served only while the gate would give the viewer its URL, or a clearer one. */
export async function loadPhoto(ctx: Context, viewer: Viewer, id: string, size: 'small' | 'large') {
  const photo = await ctx.db.read
    .selectFrom('photos')
    .select(['id', 'memberKey'])
    .where((eb) => eb.or({ id, blurredId: id }))
    .executeTakeFirst();
  if (!photo) throw refusal('not_found');
  if (photo.memberKey !== viewer.key) {
    if (!viewer.onboarded) throw refusal('not_found');
    const owner = (await loadPeople(ctx, viewer.key, [photo.memberKey])).get(photo.memberKey);
    const urls = [photoUrl(id), photoUrl(photo.id)];
    if (!owner?.photos.some(({ url }) => urls.includes(url))) throw refusal('not_found');
  }
  return readPhoto(ctx, id, id === photo.id ? size : undefined);
}
