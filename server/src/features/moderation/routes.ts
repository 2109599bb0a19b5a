import type { moderationRoutes } from '#core/moderation/contract.ts';
import type { Handlers } from '#server/http/handler.ts';
import { actOnReport } from './actions.ts';
import { reportedMessage, reportedMoment, reportedPerson } from './evidence.ts';
import { listLog, listReports, loadReport, loadReportPhoto } from './queries.ts';
import { fileReport } from './reports.ts';

export const handlers: Handlers<typeof moderationRoutes> = {
  'POST /people/:id/report': async (ctx, { viewer, params, body }) =>
    fileReport(ctx, viewer, await reportedPerson(ctx, viewer, params.id), body),
  'POST /messages/:id/report': async (ctx, { viewer, params, body }) =>
    fileReport(ctx, viewer, await reportedMessage(ctx, viewer, params.id), body),
  'POST /moments/:id/report': async (ctx, { viewer, params, body }) =>
    fileReport(ctx, viewer, await reportedMoment(ctx, viewer, params.id), body),

  'GET /moderation/reports': (ctx, { viewer, query }) =>
    listReports(ctx, viewer, query.state, query.cursor),
  'GET /moderation/reports/:id': (ctx, { viewer, params }) => loadReport(ctx, viewer, params.id),
  'GET /moderation/photos/:id': (ctx, { viewer, params }) =>
    loadReportPhoto(ctx, viewer, params.id),
  'GET /moderation/log': (ctx, { query }) => listLog(ctx, query.cursor),

  async 'POST /moderation/reports/:id/actions'(ctx, { viewer, params, body }) {
    await actOnReport(ctx, viewer, params.id, body);
    return loadReport(ctx, viewer, params.id);
  },
};
