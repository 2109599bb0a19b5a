import { z } from 'zod';
import { byId, id, instant, list, paged, requiredText, text } from '../contract/fields.ts';
import type { ErrorTable, RouteTable } from '../contract/route.ts';
import { LIMITS } from '../limits.ts';
import { freeTexts } from '../profile/about.ts';
import { about } from '../profile/contract.ts';
import { MODERATOR_ACTIONS, REPORT_REASONS } from './reports.ts';

const reason = z.enum(REPORT_REASONS);

const message = z.object({ body: z.string(), sentAt: instant });

const quotedMessage = message.extend({ from: z.enum(['reported', 'reporter', 'other']) });
export type QuotedMessage = z.infer<typeof quotedMessage>;

/** A copy of what the reporter could see, made when they reported it. */
const evidence = z.object({
  name: z.string().optional(),
  ...freeTexts(about.partial().shape),
  /** The reported message, or a reported member's last one to the reporter. */
  message: message.optional(),
  moment: z
    .object({ title: z.string(), placeName: z.string(), description: z.string().nullish() })
    .optional(),
});
export type Evidence = z.infer<typeof evidence>;

const report = z.object({
  id,
  /** `lookup`: a moderator opened it, on a complaint or an appeal from outside the app. */
  about: z.enum(['person', 'message', 'moment', 'lookup']),
  reason,
  note: z.string(),
  state: z.enum(['open', 'dismissed', 'actioned']),
  createdAt: instant,
  evidence,
  suspended: z.boolean(),
});
export type Report = z.infer<typeof report>;

const logEntry = z.object({
  action: z.enum([...MODERATOR_ACTIONS, 'look_up']),
  reason: z.string(),
  /** The moderator's address, unless their account is deleted. */
  moderator: z.string().nullable(),
  reportId: id,
  at: instant,
});
export type LogEntry = z.infer<typeof logEntry>;

const reportDetail = report.extend({
  /** What came before the evidence's message, oldest first. */
  conversation: z.array(quotedMessage),
  photos: z.array(z.object({ id, url: z.string(), removable: z.boolean() })),
  /** What a moderator can still do about it. */
  actions: z.array(z.enum(MODERATOR_ACTIONS)),
  /** The latest other reports about the same member. */
  earlier: z.array(report),
  /** What moderators last did about the same member, newest first. */
  log: z.array(logEntry),
});
export type ReportDetail = z.infer<typeof reportDetail>;

const reporting = {
  access: 'member',
  params: byId,
  body: z.object({ reason, note: text(LIMITS.text.note).default('') }),
} as const;

export const moderationRoutes = {
  'POST /people/:id/report': { summary: 'Report a profile', ...reporting },
  'POST /messages/:id/report': { summary: 'Report a message', ...reporting },
  'POST /moments/:id/report': { summary: 'Report a Moment and its host', ...reporting },
  'POST /acquaintances/:id/report': {
    summary: 'Report an acquaintance, even one who is out of sight',
    ...reporting,
  },
  'POST /blocks/:id/report': { summary: 'Report someone from the blocked list', ...reporting },
  'POST /moderation/reports': {
    summary: 'Find a member and open a report on them. It shows only an initial, and is logged',
    access: 'moderator',
    body: z.object({
      /** Their exact e-mail address or phone number, or a link to their profile or their Moment. */
      who: requiredText(500),
      note: requiredText(LIMITS.text.note),
    }),
    response: reportDetail,
  },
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
  no_such_member: [404, 'No other member has this address, number or link.'],
  already_handled: [409, 'This can no longer be done. Another moderator may have acted first.'],
} satisfies ErrorTable;
