import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import type { Moment } from '#core/moments/contract.ts';
import { nextWeekly } from '#core/moments/weekly.ts';
import { useNow } from '@/data/now';
import { capitalize, dayAndTime } from '@/i18n/times';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

export function HostAgainCard({ moment }: { moment: Moment }) {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <Card flush>
      <Row
        icon={Repeat}
        tone="marigold"
        title={t('moments.again.title')}
        subtitle={moment.title}
        href={`/moments/${moment.id}/again`}
      >
        <Text variant="label" color="amber">
          {capitalize(dayAndTime(nextWeekly(moment, now), now, moment.timeZone))}
        </Text>
      </Row>
    </Card>
  );
}
