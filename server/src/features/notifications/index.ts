import { HOUR, MINUTE, SECOND } from '#core/time.ts';
import type { Feature } from '#server/feature.ts';
import { listDevices, readSettings } from './devices.ts';
import { deliverNotices } from './fan-out.ts';
import { wholeInbox } from './inbox.ts';
import { handlers } from './routes.ts';
import { sendMail } from './send-mail.ts';
import { sendPushes } from './send-pushes.ts';
import { purgeInboxes, readReceipts } from './tidy.ts';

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
      inbox: await wholeInbox(ctx, viewer),
      muted: (await readSettings(ctx, viewer)).muted,
      devices: await listDevices(ctx, viewer),
    },
  }),
};
