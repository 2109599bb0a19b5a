import { z } from 'zod';
import { byId, id, instant, list, paged, text } from '../contract/fields.ts';
import type { ErrorTable, RouteTable } from '../contract/route.ts';
import { LIMITS } from '../limits.ts';
import { MODERATOR_ACTIONS, REPORT_REASONS } from './reports.ts';

const reason = z.enum(REPORT_REASONS);

/** A copy of what the reporter could see, made when they reported it. */
const evidence = z.object({
  name: z.string().optional(),
  bio: z.string().optional(),
  message: z.object({ body: z.string(), sentAt: instant }).optional(),
  moment: z.object({ title: z.string(), placeName: z.string() }).optional(),
});
export type Evidence = z.infer<typeof evidence>;

const report = z.object({
  id,
  about: z.enum(['person', 'message', 'moment']),
  reason,
  note: z.string(),
  state: z.enum(['open', 'dismissed', 'actioned']),
  createdAt: instant,
  evidence,
  suspended: z.boolean(),
});
export type Report = z.infer<typeof report>;

const reportDetail = report.extend({
  photos: z.array(z.object({ id, url: z.string(), removable: z.boolean() })),
  /** What a moderator can still do about it. */
  actions: z.array(z.enum(MODERATOR_ACTIONS)),
  /** The latest other reports about the same member. */
  earlier: z.array(report),
});
export type ReportDetail = z.infer<typeof reportDetail>;

const logEntry = z.object({
  action: z.enum(MODERATOR_ACTIONS),
  reason: z.string(),
  /** The moderator's address, unless their account is deleted. */
  moderator: z.string().nullable(),
  reportId: id,
  at: instant,
});

const reporting = {
  access: 'member',
  params: byId,
  body: z.object({ reason, note: text(LIMITS.text.note).default('') }),
} as const;

export const moderationRoutes = {
  'POST /people/:id/report': { summary: 'Report a profile', ...reporting },
  'POST /messages/:id/report': { summary: 'Report a message', ...reporting },
  'POST /moments/:id/report': { summary: 'Report a Moment and its host', ...reporting },
  'GET /moderation/reports': {
    summary: 'The queue, "unsafe" first and then oldest first; or decided reports, newest first',
    access: 'moderator',
    query: paged.extend({ state: z.enum(['open', 'decided']).default('open') }),
    response: list(report),
  },
  'GET /moderation/reports/:id': {
    summary: 'A report with its evidence',
    access: 'moderator',
    params: byId,
    response: reportDetail,
  },
  'GET /moderation/photos/:id': {
    summary: "A report's copy of a photo",
    access: 'moderator',
    params: byId,
    download: 'image/jpeg',
  },
  'POST /moderation/reports/:id/actions': {
    summary: 'Act on a report. Except for a dismissal, the member is told the reason',
    access: 'moderator',
    params: byId,
    body: z.object({
      action: z.enum(MODERATOR_ACTIONS),
      reason: text(LIMITS.text.note).default(''),
      /** With `remove_photo`: one of the report's photos. */
      photoId: id.optional(),
    }),
    response: reportDetail,
  },
  'GET /moderation/log': {
    summary: "Every moderator's actions, newest first",
    access: 'moderator',
    query: paged,
    response: list(logEntry),
  },
} satisfies RouteTable;

export const moderationErrors = {
  offensive: [400, 'Others can read this text. Please word it more kindly.'],
  already_handled: [409, 'This can no longer be done. Another moderator may have acted first.'],
} satisfies ErrorTable;
