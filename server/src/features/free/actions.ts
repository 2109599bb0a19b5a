import type { Activity } from '#core/moments/activities.ts';
import { MINUTE } from '#core/time.ts';
import type { Change } from '#server/events/change.ts';
import { setVisibility } from '#server/features/presence/visibility.ts';
import { lockMember } from '#server/features/profile/members.ts';
import { announceFree } from './announce.ts';
import { ownFree } from './around.ts';
import { endFree } from './end.ts';

export async function startFree(
  change: Change,
  memberKey: number,
  activity: Activity,
  minutes: number,
) {
  const { sql, now } = change;
  const { visibility, openUntil } = await lockMember(change, memberKey);
  const already = await ownFree(sql, memberKey, now);
  const until = now + minutes * MINUTE;
  const openBefore = already?.until === openUntil ? already.openBefore : openUntil;
  const free = { activity, until, openBefore, announced: 0 } as const;
  await sql
    .insertInto('freeMembers')
    .values({ memberKey, ...free })
    .onConflict((conflict) => conflict.column('memberKey').doUpdateSet(free))
    .execute();
  if (visibility !== 'open')
    await setVisibility(change, memberKey, 'open', Math.max(until, openBefore ?? 0));
  change.hint([memberKey], 'free');
  await announceFree(change, memberKey);
}

/** Takes back the Open that Free now gave, and not one that the member chose themselves. */
export async function stopFree(change: Change, memberKey: number) {
  const { visibility, openUntil } = await lockMember(change, memberKey);
  const free = await ownFree(change.sql, memberKey, change.now);
  await endFree(change, memberKey);
  if (free?.until !== openUntil) return;
  const stillOpen = free.openBefore !== null && free.openBefore > change.now;
  await setVisibility(
    change,
    memberKey,
    stillOpen ? 'open' : visibility,
    stillOpen ? free.openBefore : null,
  );
}
