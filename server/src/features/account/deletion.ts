import type { Context } from '#server/context.ts';
import type { Change } from '#server/events/change.ts';
import { lockMember } from '#server/features/profile/members.ts';

/** Erases a member at once. Most rows go with the member's own, by cascade. */
export async function deleteAccount(change: Change, ctx: Context, memberKey: number) {
  await lockMember(change, memberKey);
  change.emit({ type: 'access', members: [memberKey] });
  for (const feature of ctx.features) await feature.erase?.(change, memberKey, ctx);
  await change.sql.deleteFrom('members').where('key', '=', memberKey).execute();
  change.afterCommit(() => ctx.db.scrub());
}
