// What must run on every launch, also one in the background that mounts no screen.
import { services } from '@/data/services';
import { forgetWhereabouts, recordWithNoScreen } from '@/features/presence/pings';
import { i18n } from '@/i18n/i18n';
import { announce } from '@/platform/announce';
import { forgetPushes } from '@/platform/push';
import { followReleases } from '@/platform/releases';
import { dismissQuestion } from '@/ui/confirm';
import { toast } from '@/ui/toast';

recordWithNoScreen();

services.auth.onChange((session) => {
  if (session) return;
  dismissQuestion();
  void Promise.all([forgetWhereabouts(), forgetPushes()]);
});

const { online } = services.data;
online.subscribe(() => online.get() || announce(i18n.t('common.offlineNotice')));

followReleases((reload) =>
  toast(i18n.t('notifications.release.ready'), {
    action: { label: i18n.t('notifications.release.reload'), onPress: reload },
  }),
);
