import { FREE } from '#core/free/rules.ts';
import { MINUTE } from '#core/time.ts';
import { transact } from '#server/events/change.ts';
import type { Job } from '#server/jobs/job.ts';
import { announceFree } from './announce.ts';

export const freeJob: Job = {
  name: 'free',
  everyMs: MINUTE,
  async run(ctx) {
    const now = ctx.clock.now();
    const unannounced = await ctx.db.read
      .selectFrom('freeMembers')
      .innerJoin('dots', 'dots.memberKey', 'freeMembers.memberKey')
      .select('dots.memberKey')
      .where('until', '>', now)
      .where('announced', '=', 0)
      .execute();
    for (const { memberKey } of unannounced) {
      await transact(ctx, (change) => announceFree(change, memberKey));
    }
    await ctx.db.write((sql) =>
      sql
        .deleteFrom('freeMembers')
        .where('until', '<=', now - FREE.friendsQuietMs)
        .execute(),
    );
  },
};
