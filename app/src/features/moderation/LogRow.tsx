import Gavel from 'lucide-react-native/icons/gavel';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useTranslation } from 'react-i18next';
import type { LogEntry } from '#core/moderation/contract.ts';
import { useNow } from '@/data/now';
import { dayAndTime } from '@/i18n/times';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

export function LogRow({ entry, linked = true }: { entry: LogEntry; linked?: boolean }) {
  const { t } = useTranslation();
  const now = useNow();
  const { action, reason, moderator, reportId, at } = entry;
  return (
    <Row
      href={linked ? `/moderation/${reportId}` : undefined}
      icon={action === 'look_up' ? UserSearch : Gavel}
      title={t(`moderation.actions.${action}.done`)}
      subtitle={`${moderator ?? t('chat.names.deleted')} · ${dayAndTime(at, now)}`}
    >
      {!!reason && <Text variant="small">{reason}</Text>}
    </Row>
  );
}
