import { refusal } from '#core/contract/errors.ts';
import type { Viewer } from '#server/access/viewer.ts';
import type { Context } from '#server/context.ts';
import { directThreadId } from '#server/features/chat/threads.ts';
import { actOn } from '#server/features/moments/act.ts';
import { answerJoinRequest } from '#server/features/moments/guests.ts';
import { join, leave } from '#server/features/moments/joining.ts';
import { answerUnlock } from '#server/features/people/unlocks.ts';
import { waitingFor } from './inbox.ts';

/** Resolves to the chat that accepting opens for the viewer, if any. */
export async function answerRequest(ctx: Context, viewer: Viewer, id: string, accepted: boolean) {
  const { kind, fromKey, momentKey } = await waitingFor(ctx, viewer.key)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => refusal('not_found'));
  if (kind === 'unlock') {
    if (!(await answerUnlock(ctx, viewer, id, accepted))) throw refusal('not_found');
    return { threadId: await directThreadId(ctx.db.read, viewer.key, fromKey) };
  }

  const { momentId, threadId } = await ctx.db.read
    .selectFrom('moments')
    .innerJoin('threads', 'threads.momentKey', 'moments.key')
    .select(['moments.id as momentId', 'threads.id as threadId'])
    .where('moments.key', '=', momentKey)
    .executeTakeFirstOrThrow();
  if (kind === 'join') {
    await actOn(ctx, viewer.key, momentId, answerJoinRequest(fromKey, accepted));
    return {};
  }
  await actOn(ctx, viewer.key, momentId, accepted ? join : leave);
  return { threadId };
}
