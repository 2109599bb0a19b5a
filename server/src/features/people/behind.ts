// Who is behind a thing that a member blocks or reports, and the name that the member knows them by.
import { refusal } from '#core/contract/errors.ts';
import { loadKnownAs, sharedSpells } from '#server/access/acquaintances.ts';
import { loadSeated } from '#server/access/glimpses.ts';
import type { Viewer } from '#server/access/viewer.ts';
import type { Context } from '#server/context.ts';
import { messageEvidence } from '#server/features/chat/evidence.ts';
import { momentEvidence } from '#server/features/moments/safety.ts';

export async function requireHost(ctx: Context, viewer: Viewer, momentId: string) {
  const { key: momentKey, hostKey, ...moment } = await momentEvidence(ctx, viewer, momentId);
  const [host] = (await loadSeated(ctx, viewer.key, [hostKey], [hostKey])).values();
  if (hostKey === null || !host?.firstName) throw refusal('not_found');
  return { key: hostKey, name: host.firstName, momentKey, moment };
}

export async function requireSender(ctx: Context, viewer: Viewer, messageId: string) {
  const heard = await messageEvidence(ctx, viewer, messageId);
  const key = heard.senderKey;
  const knownAs = await loadKnownAs(ctx, viewer.key, [key]);
  return { key, name: knownAs(key).name, heard };
}

export async function requireAcquaintance(ctx: Context, viewer: Viewer, id: string) {
  const { key, threadKey } = await sharedSpells(ctx.db.read, viewer.key)
    .select(['theirs.memberKey as key', 'theirs.threadKey'])
    .where('theirs.id', '=', id)
    .executeTakeFirstOrThrow(() => refusal('not_found'));
  const knownAs = await loadKnownAs(ctx, viewer.key, [key]);
  return { key, threadKey, ...knownAs(key) };
}
