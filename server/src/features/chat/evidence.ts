import { sql as raw } from 'kysely';
import { refusal } from '#core/contract/errors.ts';
import type { QuotedMessage } from '#core/moderation/contract.ts';
import { QUOTED_MESSAGES } from '#core/moderation/reports.ts';
import { toInstant } from '#core/time.ts';
import { inEarshotAt, sharedSpells } from '#server/access/acquaintances.ts';
import type { Viewer } from '#server/access/viewer.ts';
import type { Context } from '#server/context.ts';
import { memberThreads } from './membership.ts';
import { visibleTo } from './visible.ts';

const COLUMNS = ['messages.threadKey', 'senderKey', 'body', 'sentAt'] as const;

/** For a report or a block, so also a message whose sender has since blocked the viewer. */
export const messageEvidence = ({ db }: Context, viewer: Viewer, messageId: string) =>
  memberThreads(db.read)
    .innerJoin('messages', 'messages.threadKey', 'threads.key')
    .select(COLUMNS)
    .where('messages.id', '=', messageId)
    .where('mine.memberKey', '=', viewer.key)
    .where('senderKey', '!=', viewer.key)
    .$narrowType<{ senderKey: number }>()
    .executeTakeFirstOrThrow(() => refusal('not_found'));

export type Heard = Awaited<ReturnType<typeof messageEvidence>>;

/** A member's last message that reached the viewer: in one thread, or else their direct one first. */
export const lastHeard = (
  { db }: Context,
  viewer: Viewer,
  from: { key: number; threadKey?: number },
) =>
  sharedSpells(db.read, viewer.key)
    .innerJoin('threads', 'threads.key', 'own.threadKey')
    .innerJoin('messages', 'messages.threadKey', 'threads.key')
    .select(COLUMNS)
    .where((eb) => eb.and({ 'theirs.memberKey': from.key, 'threads.key': from.threadKey }))
    .where('senderKey', '=', from.key)
    .where((eb) => eb('momentKey', 'is', null).or(inEarshotAt('sentAt')))
    .orderBy(raw`"momentKey" is null`, 'desc')
    .orderBy('sentAt', 'desc')
    .limit(1)
    .$narrowType<{ senderKey: number }>()
    .executeTakeFirst();

/** What led up to a message, as the viewer read it, oldest first. It names nobody. */
export async function leadUpTo({ db }: Context, viewer: Viewer, message: Heard) {
  const rows = await db.read
    .selectFrom('messages')
    .innerJoin('threads', 'threads.key', 'messages.threadKey')
    .select(COLUMNS)
    .where('messages.threadKey', '=', message.threadKey)
    .where('sentAt', '<', message.sentAt)
    // A block since then hides the sender's earlier messages, but the viewer did get them.
    .where((eb) => eb('senderKey', '=', message.senderKey).or(visibleTo(eb.val(viewer.key))))
    .orderBy('sentAt', 'desc')
    .limit(QUOTED_MESSAGES)
    .execute();
  const roles = new Map<number | null, QuotedMessage['from']>([
    [message.senderKey, 'reported'],
    [viewer.key, 'reporter'],
  ]);
  return rows.reverse().map(({ senderKey, body, sentAt }): QuotedMessage => ({
    from: roles.get(senderKey) ?? 'other',
    body,
    sentAt: toInstant(sentAt),
  }));
}
