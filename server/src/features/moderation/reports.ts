import { randomUUID } from 'node:crypto';
import { refusal } from '#core/contract/errors.ts';
import type { ReportReason } from '#core/moderation/reports.ts';
import type { Viewer } from '#server/access/viewer.ts';
import type { Context } from '#server/context.ts';
import { spend } from '#server/db/rate-limits.ts';
import type { Change } from '#server/events/change.ts';
import { hashAddress, isEmail } from '#server/features/auth/address.ts';
import { queueMail } from '#server/features/notifications/send-mail.ts';
import { lockMember } from '#server/features/profile/members.ts';
import { photoFile } from '#server/features/profile/photo-files.ts';
import { photosOf } from '#server/features/profile/queries.ts';
import { storeFiles } from '#server/features/profile/stray-files.ts';
import type { Body } from '#server/http/handler.ts';
import type { Reported } from './evidence.ts';
import { texts } from './texts.ts';

/** The member may change or delete the originals at any time. */
async function copyPhotos(ctx: Context, { targetKey, photoIds }: Reported) {
  const copies = [];
  for (const photo of await photosOf(ctx.db.read, targetKey)) {
    const seen = [photo.id, photo.blurredId].find((id) => photoIds.includes(id));
    const bytes = seen && (await ctx.photos.get(photoFile(seen)));
    if (bytes) copies.push({ id: randomUUID(), photoId: photo.id, bytes });
  }
  return copies;
}

async function mailModerators(change: Change, ctx: Context, reason: ReportReason, except: string) {
  const moderators = await change.sql
    .selectFrom('moderators')
    .leftJoin('members', 'members.address', 'moderators.address')
    .select(['moderators.address', 'language', 'key'])
    .where('moderators.address', '!=', except)
    .where('suspendedAt', 'is', null)
    .execute();
  const link = `${ctx.settings.PUBLIC_URL ?? ''}/moderation`;
  for (const { address: to, language, key } of moderators.filter(({ address }) =>
    isEmail(address),
  )) {
    await queueMail(
      change,
      { to, ...texts[language ?? 'en'].newReport(reason, link) },
      key ?? undefined,
    );
  }
}

export async function fileReport(
  ctx: Context,
  viewer: Viewer,
  reported: Reported,
  { reason, note }: Body<'POST /people/:id/report'>,
) {
  const { about, targetKey, momentKey = null, evidence, conversation = [] } = reported;
  if (targetKey === viewer.key) throw refusal('forbidden');
  const copies = await copyPhotos(ctx, reported);
  const files = Object.fromEntries(copies.map(({ id, bytes }) => [photoFile(id), bytes]));

  await storeFiles(ctx, files, async (change) => {
    await spend(change, 'reports', viewer.key);
    const { address } = await lockMember(change, targetKey);
    const { key: reportKey } = await change.sql
      .insertInto('reports')
      .values({
        id: randomUUID(),
        reporterKey: viewer.key,
        targetKey,
        targetAddress: address,
        targetHash: hashAddress(ctx, address),
        momentKey,
        about,
        reason,
        rank: reason === 'unsafe' ? 0 : 1,
        note,
        evidence: JSON.stringify(evidence),
        conversation: JSON.stringify(conversation),
        state: 'open',
        createdAt: change.now,
      })
      .returning('key')
      .executeTakeFirstOrThrow();
    for (const { id, photoId } of copies) {
      await change.sql.insertInto('reportPhotos').values({ id, photoId, reportKey }).execute();
    }
    await mailModerators(change, ctx, reason, address);
  });
}
