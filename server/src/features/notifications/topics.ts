import type { Topic } from '#core/notifications/kinds.ts';
import type { Viewer } from '#server/access/viewer.ts';
import type { Context } from '#server/context.ts';

export async function notificationSettings(ctx: Context, viewer: Viewer) {
  const muted = await ctx.db.read
    .selectFrom('mutedTopics')
    .select('topic')
    .where('memberKey', '=', viewer.key)
    .execute();
  return { muted: muted.map(({ topic }) => topic), webPushKey: ctx.push.webPushKey ?? null };
}

export const switchTopic = (ctx: Context, { key: memberKey }: Viewer, topic: Topic, on: boolean) =>
  ctx.db.write(async (sql) => {
    const change = on
      ? sql.deleteFrom('mutedTopics').where('memberKey', '=', memberKey).where('topic', '=', topic)
      : sql
          .insertInto('mutedTopics')
          .values({ memberKey, topic })
          .onConflict((conflict) => conflict.doNothing());
    await change.execute();
  });
