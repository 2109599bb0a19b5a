import type { Viewer } from '#server/access/viewer.ts';
import type { Context } from '#server/context.ts';
import type { Body } from '#server/http/handler.ts';

/** A token has one owner and a sign-in one token. The last owner's queued pushes go with its row. */
export const registerToken = (ctx: Context, viewer: Viewer, device: Body<'PUT /me/push-token'>) =>
  ctx.db.write(async (sql) => {
    const { key: memberKey, sessionKey } = viewer;
    const tokens = sql.deleteFrom('pushTokens');
    await tokens.where('token', '=', device.token).where('sessionKey', '!=', sessionKey).execute();
    await tokens.where('sessionKey', '=', sessionKey).where('token', '!=', device.token).execute();
    await sql
      .insertInto('pushTokens')
      .values({ ...device, memberKey, sessionKey })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });

export const forgetToken = (ctx: Context, { sessionKey }: Viewer) =>
  ctx.db.write(async (sql) => {
    await sql.deleteFrom('pushTokens').where('sessionKey', '=', sessionKey).execute();
  });

export const listDevices = (ctx: Context, viewer: Viewer) =>
  ctx.db.read
    .selectFrom('pushTokens')
    .select('platform')
    .where('memberKey', '=', viewer.key)
    .execute();
