import type { PersonDetail } from '#core/people/contract.ts';
import { mayAskAgainAt, senderView } from '#core/people/unlocks.ts';
import { DAY, toDay } from '#core/time.ts';
import { requirePerson } from '#server/access/people.ts';
import type { Viewer } from '#server/access/viewer.ts';
import type { Context } from '#server/context.ts';
import { directThreadId } from '#server/features/chat/threads.ts';
import { requestsBetween } from './pairs.ts';

export async function loadPerson(ctx: Context, viewer: Viewer, id: string): Promise<PersonDetail> {
  const { key, person } = await requirePerson(ctx, viewer, id);
  if (person.connected) {
    return {
      ...person,
      unlock: 'none',
      threadId: await directThreadId(ctx.db.read, viewer.key, key),
    };
  }
  const now = ctx.clock.now();
  const { mine, theirs } = await requestsBetween(ctx.db.read, viewer.key, key);
  if (theirs?.declinedAt === null && senderView(theirs, now) === 'sent') {
    return { ...person, unlock: 'received', requestId: theirs.id };
  }
  const unlock = senderView(mine, now);
  const askAgainOn = mine && unlock === 'waiting' ? toDay(mayAskAgainAt(mine) + DAY) : undefined;
  return { ...person, unlock, askAgainOn };
}
