import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/ui/Banner';
import { usePushPermission } from './use-push';

/** Offers push where it would be of use, until the member has answered the system's question. */
export function PushPrompt() {
  const { t } = useTranslation();
  const { permission, ask } = usePushPermission();
  if (permission !== 'unasked') return null;
  const action = { label: t('notifications.push.allow'), onPress: ask };
  return <Banner icon={Bell} text={t('notifications.push.offer')} action={action} />;
}
