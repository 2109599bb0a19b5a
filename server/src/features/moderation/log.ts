import type { Insertable, InferResult } from 'kysely';
import { LIMITS } from '#core/limits.ts';
import type { LogEntry } from '#core/moderation/contract.ts';
import { toInstant } from '#core/time.ts';
import type { Viewer } from '#server/access/viewer.ts';
import type { Context } from '#server/context.ts';
import type { Change } from '#server/events/change.ts';
import { openCursor, PAGE_ROWS, toPage } from '#server/http/paging.ts';
import type { ModerationTables } from './tables.ts';

type Deed = Pick<Insertable<ModerationTables['moderationLog']>, 'reportKey' | 'action' | 'reason'>;

export const record = ({ sql, now }: Change, moderator: Viewer, deed: Deed) =>
  sql
    .insertInto('moderationLog')
    .values({ ...deed, moderatorKey: moderator.key, createdAt: now })
    .execute();

/** Newest first. A moderator is not shown what was decided about them. */
const entriesFor = ({ db }: Context, moderator: Viewer) =>
  db.read
    .selectFrom('moderationLog as log')
    .innerJoin('reports', 'reports.key', 'reportKey')
    .leftJoin('members', 'members.key', 'moderatorKey')
    .select(['log.key', 'action', 'log.reason', 'log.createdAt'])
    .select(['reports.id as reportId', 'address as moderator'])
    .where('targetKey', 'is distinct from', moderator.key)
    .orderBy('log.key', 'desc');

type Row = InferResult<ReturnType<typeof entriesFor>>[number];

const toEntry = ({ action, reason, reportId, moderator, createdAt }: Row): LogEntry => ({
  action,
  reason,
  reportId,
  moderator,
  at: toInstant(createdAt),
});

export async function listLog(ctx: Context, viewer: Viewer, cursor?: string) {
  const found = await entriesFor(ctx, viewer)
    .where('log.key', '<', openCursor(ctx, cursor, 'key')?.key ?? Number.MAX_SAFE_INTEGER)
    .limit(PAGE_ROWS)
    .execute();
  const { rows, next } = toPage(ctx, found, (row) => [row.key]);
  return { items: rows.map(toEntry), next };
}

export async function logAbout(ctx: Context, viewer: Viewer, targetHash: string) {
  const rows = await entriesFor(ctx, viewer)
    .where('targetHash', '=', targetHash)
    .limit(LIMITS.pageSize)
    .execute();
  return rows.map(toEntry);
}
