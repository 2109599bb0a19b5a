import Hand from 'lucide-react-native/icons/hand';
import { useTranslation } from 'react-i18next';
import { faceOf } from '@/features/people/PersonAvatar';
import { BadgedAvatar } from '@/ui/BadgedAvatar';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { useWaitingRequests } from './use-requests';

/** Shows only while someone waits. */
export function RequestsCard() {
  const { t } = useTranslation();
  const waiting = useWaitingRequests();
  if (!waiting[0]) return null;
  return (
    <Card flush>
      <Row
        href="/requests"
        leading={<BadgedAvatar {...faceOf(waiting[0].person)} icon={Hand} tone="marigold" />}
        title={t('requests.title')}
        subtitle={t('requests.unanswered', { count: waiting.length })}
      />
    </Card>
  );
}
