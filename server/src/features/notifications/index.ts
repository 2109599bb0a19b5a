import { DAY, HOUR, MINUTE, SECOND } from '#core/time.ts';
import type { Context } from '#server/context.ts';
import type { Feature } from '#server/feature.ts';
import { deleteBelow } from '#server/jobs/purge.ts';
import { listDevices } from './devices.ts';
import { deliverNotices } from './fan-out.ts';
import { exportInbox } from './inbox.ts';
import { readReceipts } from './receipts.ts';
import { handlers } from './routes.ts';
import { sendMail } from './send-mail.ts';
import { sendPushes } from './send-pushes.ts';
import { notificationSettings } from './topics.ts';

const INBOX_KEPT_MS = 30 * DAY;

const purgeInboxes = (ctx: Context) =>
  deleteBelow(ctx, 'notifications', 'createdAt', ctx.clock.now() - INBOX_KEPT_MS);

export const notifications: Feature = {
  handlers,
  // Apart, so that a mail server or a push service that hangs holds up nothing else.
  jobs: [
    { name: 'deliver-notices', everyMs: MINUTE, wakeOn: 'outbox', run: deliverNotices },
    { name: 'send-pushes', everyMs: 10 * SECOND, wakeOn: 'push', run: sendPushes },
    { name: 'send-mail', everyMs: 10 * SECOND, wakeOn: 'mail', run: sendMail },
    { name: 'read-push-receipts', everyMs: MINUTE, callsOutside: true, run: readReceipts },
    { name: 'purge-inboxes', everyMs: HOUR, run: purgeInboxes },
  ],
  exportData: async (ctx, viewer) => ({
    'notifications.json': {
      inbox: await exportInbox(ctx, viewer),
      muted: (await notificationSettings(ctx, viewer)).muted,
      devices: await listDevices(ctx, viewer),
    },
  }),
};
