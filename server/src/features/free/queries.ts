import type { FreeNow } from '#core/free/contract.ts';
import { toInstant } from '#core/time.ts';
import { loadPeople } from '#server/access/people.ts';
import type { Context } from '#server/context.ts';
import { freeAround, ownFree } from './around.ts';
import { meetingsOf } from './meetings.ts';

/** Nobody browses without being seen: the list is empty unless the viewer is in the others'. */
export async function listFree(ctx: Context, viewerKey: number): Promise<FreeNow> {
  const now = ctx.clock.now();
  const own = await ownFree(ctx.db.read, viewerKey, now);
  const mine = own ? { activity: own.activity, until: toInstant(own.until) } : null;
  if (!own?.dot) return { items: [], next: null, mine, located: false };

  const nearest = await freeAround(ctx.db.read, viewerKey, own.dot, now);
  const people = await loadPeople(
    ctx,
    viewerKey,
    nearest.map(({ key }) => key),
  );
  const meetings = await meetingsOf(ctx.db.read, viewerKey, now);
  const items = nearest.flatMap(({ key, activity, until }) => {
    const person = people.get(key);
    return person ? { person, activity, until: toInstant(until), meeting: meetings.get(key) } : [];
  });
  return { items, next: null, mine, located: true };
}
