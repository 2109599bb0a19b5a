import { fieldRefusal } from '#core/contract/errors.ts';
import type { ModeratorAction } from '#core/moderation/reports.ts';
import type { Context } from '#server/context.ts';
import type { Change } from '#server/events/change.ts';
import { hashMailbox, isEmail } from '#server/features/auth/address.ts';
import { removeMoment, withdrawFromMoments } from '#server/features/moments/safety.ts';
import { notify, type Detail } from '#server/features/notifications/notify.ts';
import { queueMail } from '#server/features/notifications/send-mail.ts';
import { deletePhotos } from '#server/features/profile/photos.ts';
import type { Body } from '#server/http/handler.ts';
import type { Mail } from '#server/ports/mail.ts';
import { contactOf } from '#server/settings.ts';
import type { findCase } from './queries.ts';
import { texts } from './texts.ts';

export type Decision = Body<'POST /moderation/reports/:id/actions'>;
type Case = Awaited<ReturnType<typeof findCase>> & Decision;

/** A suspended member has no sign-in, and so no inbox or push. */
async function writeTo(change: Change, ctx: Context, mail: Mail, memberKey: number) {
  if (isEmail(mail.to)) return queueMail(change, mail, memberKey);
  change.afterCommit(async () =>
    ctx.sms
      ?.send({ to: mail.to, text: mail.text })
      .catch((err: unknown) => ctx.log.error({ err }, 'SMS not sent')),
  );
}

const tellInApp = (change: Change, { report, reason }: Case, action: Detail['action']) =>
  notify(change, {
    to: report.targetKey === null ? [] : [report.targetKey],
    kind: 'moderation',
    detail: { action, reason },
  });

const setSuspendedAt = (
  { sql }: Change,
  who: { address: string } | { key: number },
  suspendedAt: number | null,
) =>
  sql
    .updateTable('members')
    .set({ suspendedAt })
    .where((eb) => eb.and(who))
    .returning(['key', 'address', 'language'])
    .executeTakeFirst();

/** What each of a moderator's actions does to the reported member. */
export const effects: Record<
  ModeratorAction,
  (change: Change, ctx: Context, found: Case) => Promise<void>
> = {
  dismiss: () => Promise.resolve(),

  async suspend(change, ctx, found) {
    const { report, reason } = found;
    // By address: the member may have deleted their account and signed up again since the report.
    const address = report.targetAddress ?? '';
    const member = await setSuspendedAt(change, { address }, change.now);
    await change.sql
      .insertInto('suspensions')
      .values({
        addressHash: report.targetHash,
        mailboxHash: hashMailbox(ctx, address),
        memberKey: member?.key ?? null,
        reason,
      })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    if (!member) return;
    // Their sign-ins stay until reinstatement, good only for being told the reason.
    await change.sql.deleteFrom('pushTokens').where('memberKey', '=', member.key).execute();
    change.emit({ type: 'access', members: [member.key] });
    await withdrawFromMoments(change, member.key);
    const deleteLink = `${ctx.settings.PUBLIC_URL ?? ''}/delete-account`;
    const letter = texts[member.language].suspended(reason, contactOf(ctx.settings), deleteLink);
    await writeTo(change, ctx, { to: member.address, ...letter }, member.key);
  },

  async reinstate(change, ctx, found) {
    const lifted = await change.sql
      .deleteFrom('suspensions')
      .where('addressHash', '=', found.report.targetHash)
      .returning('memberKey')
      .executeTakeFirst();
    const member =
      lifted?.memberKey && (await setSuspendedAt(change, { key: lifted.memberKey }, null));
    if (!member) return;
    await change.sql.deleteFrom('sessions').where('memberKey', '=', member.key).execute();
    const letter = texts[member.language].reinstated(found.reason);
    await writeTo(change, ctx, { to: member.address, ...letter }, member.key);
    await tellInApp(change, found, 'reinstated');
  },

  async remove_photo(change, ctx, found) {
    const id = found.photos.find((photo) => photo.id === found.photoId)?.originalId;
    const memberKey = found.report.targetKey;
    if (!id || !memberKey) throw fieldRefusal('photoId', 'invalid');
    await deletePhotos(change, ctx, { memberKey, id });
    await tellInApp(change, found, 'photo_removed');
  },

  async remove_moment(change, _ctx, found) {
    const { momentKey } = found.report;
    if (momentKey === null) return;
    await removeMoment(change, momentKey);
    await change.sql
      .updateTable('reports')
      .set({ momentKey: null })
      .where('momentKey', '=', momentKey)
      .execute();
    await tellInApp(change, found, 'moment_removed');
  },
};
