import { ApiError } from '#core/api-error.ts';
import { refusal } from '#core/contract/errors.ts';
import { LIMITS } from '#core/limits.ts';
import { HOUR } from '#core/time.ts';
import type { Viewer } from '#server/access/viewer.ts';
import type { Context } from '#server/context.ts';
import type { Sql } from '#server/db/database.ts';
import { gathered } from '#server/db/gathered.ts';
import { prepared, type Slots } from '#server/db/prepared.ts';
import { sessionIdOf } from './tokens.ts';

/** `lastUsedAt` is kept to this precision, so that most reads write nothing. */
const TOUCH_MS = HOUR;

const selectSessions = prepared((sql, $: Slots<{ ids: string[] }>) =>
  sql
    .selectFrom('sessions')
    .innerJoin('members', 'members.key', 'sessions.memberKey')
    .leftJoin('moderators', 'moderators.address', 'members.address')
    .select(['members.key', 'members.id', 'language', 'visibility', 'openUntil', 'onboardedAt'])
    .select(['sessions.key as sessionKey', 'lastUsedAt', 'moderators.address as moderatorAddress'])
    .select(['sessions.id as sessionId', 'suspendedAt'])
    .where($.includes('ids', 'sessions.id')),
);

const findSession = gathered(async (sql: Sql, ids: string[]) => {
  const rows = await selectSessions(sql, { ids });
  const byId = new Map(rows.map((row) => [row.sessionId, row]));
  return ids.map((id) => byId.get(id));
});

/** A 401, as for any sign-in that has ended, but with the moderator's reason. */
async function suspensionOf({ db }: Context, memberKey: number) {
  const suspension = await db.read
    .selectFrom('suspensions')
    .select('reason')
    .where('memberKey', '=', memberKey)
    .executeTakeFirst();
  return new ApiError(401, refusal('suspended', suspension).body);
}

/** The member that a token signs in, unless it is forged, revoked or idle. Throws if suspended. */
export async function authenticate(
  ctx: Context,
  token: string | undefined,
): Promise<Viewer | null> {
  const id = token && (await sessionIdOf(ctx.keys, token));
  const row = id && (await findSession(ctx.db.read, id));
  const now = ctx.clock.now();
  if (!row || now - row.lastUsedAt >= LIMITS.signInIdleMs) return null;
  if (row.suspendedAt !== null) throw await suspensionOf(ctx, row.key);

  if (now - row.lastUsedAt >= TOUCH_MS) {
    await ctx.db
      .write((sql) =>
        sql
          .updateTable('sessions')
          .set({ lastUsedAt: now })
          .where('key', '=', row.sessionKey)
          .execute(),
      )
      // Members can still read while the disk is full.
      .catch((err: unknown) => ctx.log.warn({ err }, 'sign-in not touched'));
  }
  return {
    key: row.key,
    id: row.id,
    sessionKey: row.sessionKey,
    language: row.language,
    visibility: row.visibility,
    openUntil: row.openUntil,
    onboarded: row.onboardedAt !== null,
    moderator: row.moderatorAddress !== null,
  };
}
