import { DOT_LIFE_MS } from '#core/presence/dots.ts';
import { PING_RULES } from '#core/presence/pings.ts';
import {
  currentVisibility,
  type Visibility,
  type VisibilityFacts,
} from '#core/presence/visibility.ts';
import type { Context } from '#server/context.ts';
import { transact, type Change } from '#server/events/change.ts';
import { lockMember } from '#server/features/profile/members.ts';
import { moveDot } from './dots.ts';
import { erasePings, pingsOf } from './tracks.ts';

/** The one way to change visibility: it brings the dot and the stored pings into line. */
async function changeVisibility(
  change: Change,
  memberKey: number,
  decide: (before: VisibilityFacts) => VisibilityFacts,
) {
  const { sql, now } = change;
  const after = decide(await lockMember(change, memberKey));
  await sql.updateTable('members').set(after).where('key', '=', memberKey).execute();
  change.hint([memberKey], 'me');

  const mode = currentVisibility(after, now);
  if (mode === 'open') {
    const pings = await pingsOf(sql, [memberKey], now - DOT_LIFE_MS, now + PING_RULES.maxAheadMs);
    const latest = pings.at(-1);
    if (latest) await moveDot(sql, memberKey, latest);
    return;
  }
  await sql.deleteFrom('dots').where('memberKey', '=', memberKey).execute();
  if (mode === 'invisible') await erasePings(sql, memberKey);
}

/** With `until`, Open ends by itself and the member returns to the mode they had. */
export const setVisibility = (
  change: Change,
  memberKey: number,
  mode: Visibility,
  until: number | null = null,
) =>
  changeVisibility(change, memberKey, ({ visibility }) =>
    mode === 'open' && until !== null
      ? { visibility: visibility === 'open' ? 'discreet' : visibility, openUntil: until }
      : { visibility: mode, openUntil: null },
  );

/** Reads already treat an Open whose time is up as over. This erases what it left behind. */
export async function endTimedOpens(ctx: Context) {
  const now = ctx.clock.now();
  const ended = await ctx.db.read
    .selectFrom('members')
    .select('key')
    .where('openUntil', '<=', now)
    .execute();
  for (const { key } of ended) {
    await transact(ctx, (change) =>
      changeVisibility(change, key, ({ visibility, openUntil }) => ({
        visibility,
        openUntil: openUntil !== null && openUntil > now ? openUntil : null,
      })),
    );
  }
}
