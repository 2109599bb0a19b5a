import type { InferResult } from 'kysely';
import { refusal } from '#core/contract/errors.ts';
import { LIMITS } from '#core/limits.ts';
import type { Evidence, QuotedMessage, Report, ReportDetail } from '#core/moderation/contract.ts';
import { MODERATOR_ACTIONS, type ModeratorAction } from '#core/moderation/reports.ts';
import { toInstant } from '#core/time.ts';
import type { Viewer } from '#server/access/viewer.ts';
import type { Context } from '#server/context.ts';
import type { Sql } from '#server/db/database.ts';
import { readPhoto } from '#server/features/profile/photo-files.ts';
import { openCursor, PAGE_ROWS, toPage } from '#server/http/paging.ts';
import { logAbout } from './log.ts';

/** A moderator neither reads nor decides a report about themselves. */
const reportsFor = (sql: Sql, moderator: Viewer) =>
  sql
    .selectFrom('reports')
    .leftJoin('suspensions', 'addressHash', 'targetHash')
    .selectAll('reports')
    .select('addressHash')
    .where('targetKey', 'is distinct from', moderator.key);

type Row = InferResult<ReturnType<typeof reportsFor>>[number];

const toReport = ({ id, about, reason, note, state, ...row }: Row): Report => ({
  id,
  about,
  reason,
  note,
  state,
  createdAt: toInstant(row.createdAt),
  evidence: JSON.parse(row.evidence) as Evidence,
  suspended: row.addressHash !== null,
});

export async function listReports(
  ctx: Context,
  viewer: Viewer,
  state: 'open' | 'decided',
  cursor?: string,
) {
  const after = openCursor(ctx, cursor, 'rank', 'key');
  const reports = reportsFor(ctx.db.read, viewer).limit(PAGE_ROWS);
  const query =
    state === 'open'
      ? reports
          .where('state', '=', 'open')
          .where((eb) =>
            eb(eb.refTuple('rank', 'key'), '>', eb.tuple(after?.rank ?? 0, after?.key ?? 0)),
          )
          .orderBy('rank')
          .orderBy('key')
      : reports
          .where('state', '!=', 'open')
          .where('key', '<', after?.key ?? Number.MAX_SAFE_INTEGER)
          .orderBy('key', 'desc');
  const { rows, next } = toPage(ctx, await query.execute(), (row) => [row.rank, row.key]);
  return { items: rows.map(toReport), next };
}

/** A report, its photos, and what can still be done about it. */
export async function findCase(sql: Sql, viewer: Viewer, id: string) {
  const report = await reportsFor(sql, viewer)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => refusal('not_found'));
  const photos = await sql
    .selectFrom('reportPhotos')
    .leftJoin('photos', 'photos.id', 'photoId')
    .select(['reportPhotos.id', 'photos.id as originalId'])
    .where('reportKey', '=', report.key)
    .execute();
  const possible: Record<ModeratorAction, boolean> = {
    dismiss: report.state === 'open',
    suspend: report.addressHash === null && report.targetAddress !== null,
    remove_photo: photos.some((photo) => photo.originalId !== null),
    remove_moment: report.momentKey !== null,
    reinstate: report.addressHash !== null,
  };
  return { report, photos, actions: MODERATOR_ACTIONS.filter((action) => possible[action]) };
}

export async function loadReport(ctx: Context, viewer: Viewer, id: string): Promise<ReportDetail> {
  const { report, photos, actions } = await findCase(ctx.db.read, viewer, id);
  const earlier = await reportsFor(ctx.db.read, viewer)
    .where('targetHash', '=', report.targetHash)
    .where('key', '!=', report.key)
    .orderBy('key', 'desc')
    .limit(LIMITS.pageSize)
    .execute();
  return {
    ...toReport(report),
    conversation: JSON.parse(report.conversation) as QuotedMessage[],
    photos: photos.map((photo) => ({
      id: photo.id,
      url: `/api/moderation/photos/${photo.id}`,
      removable: photo.originalId !== null,
    })),
    actions,
    earlier: earlier.map(toReport),
    log: await logAbout(ctx, viewer, report.targetHash),
  };
}

export async function loadReportPhoto(ctx: Context, viewer: Viewer, id: string) {
  await reportsFor(ctx.db.read, viewer)
    .innerJoin('reportPhotos', 'reportKey', 'reports.key')
    .where('reportPhotos.id', '=', id)
    .executeTakeFirstOrThrow(() => refusal('not_found'));
  return readPhoto(ctx, id);
}

export async function reportsMadeBy({ db }: Context, viewer: Viewer) {
  const reports = await db.read
    .selectFrom('reports')
    .select(['about', 'reason', 'note', 'createdAt'])
    .where('reporterKey', '=', viewer.key)
    .execute();
  return reports.map((report) => ({ ...report, createdAt: toInstant(report.createdAt) }));
}
