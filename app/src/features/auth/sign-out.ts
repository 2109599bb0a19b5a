import { services } from '@/data/services';
import { i18n } from '@/i18n/i18n';
import { confirm } from '@/ui/confirm';

/** Asks first, because drafts and unsent messages go too. */
export async function signOut() {
  const sure = await confirm({
    title: i18n.t('auth.signOut.question'),
    message: i18n.t('auth.signOut.consequence'),
    confirmLabel: i18n.t('auth.signOut.action'),
    destructive: true,
  });
  if (sure) await services.auth.signOut();
}
