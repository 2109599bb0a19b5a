import type { moderationRoutes } from '#core/moderation/contract.ts';
import type { Handlers } from '#server/http/handler.ts';
import { actOnReport } from './actions.ts';
import {
  reportedAcquaintance,
  reportedBlocked,
  reportedMessage,
  reportedMoment,
  reportedPerson,
  type Gather,
} from './evidence.ts';
import { listLog } from './log.ts';
import { lookUp } from './look-up.ts';
import { listReports, loadReport, loadReportPhoto } from './queries.ts';
import { fileReport } from './reports.ts';

type ModerationHandlers = Handlers<typeof moderationRoutes>;

const reporting =
  (gather: Gather): ModerationHandlers['POST /people/:id/report'] =>
  async (ctx, { viewer, params, body }) =>
    fileReport(ctx, viewer, await gather(ctx, viewer, params.id), body);

export const handlers: ModerationHandlers = {
  'POST /people/:id/report': reporting(reportedPerson),
  'POST /messages/:id/report': reporting(reportedMessage),
  'POST /moments/:id/report': reporting(reportedMoment),
  'POST /acquaintances/:id/report': reporting(reportedAcquaintance),
  'POST /blocks/:id/report': reporting(reportedBlocked),

  'GET /moderation/reports': (ctx, { viewer, query }) =>
    listReports(ctx, viewer, query.state, query.cursor),
  'GET /moderation/reports/:id': (ctx, { viewer, params }) => loadReport(ctx, viewer, params.id),
  'GET /moderation/photos/:id': (ctx, { viewer, params }) =>
    loadReportPhoto(ctx, viewer, params.id),
  'GET /moderation/log': (ctx, { viewer, query }) => listLog(ctx, viewer, query.cursor),

  'POST /moderation/reports': async (ctx, { viewer, body }) =>
    loadReport(ctx, viewer, await lookUp(ctx, viewer, body)),

  async 'POST /moderation/reports/:id/actions'(ctx, { viewer, params, body }) {
    await actOnReport(ctx, viewer, params.id, body);
    return loadReport(ctx, viewer, params.id);
  },
};
