import ContactRound from 'lucide-react-native/icons/contact-round';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/data/read';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { StillComing } from '../StillComing';

/** The questions that the member's Moments are waiting to have answered. */
export function Prompts() {
  const { t } = useTranslation();
  const { data } = useRead('GET /moments/prompts');
  return data?.items.map((moment) =>
    moment.prompt === 'still_coming' ? (
      <StillComing key={moment.id} moment={moment} />
    ) : (
      <Card key={moment.id} flush>
        <Row
          icon={ContactRound}
          title={t('moments.stayInTouch.prompt')}
          subtitle={moment.title}
          href={`/moments/${moment.id}/stay-in-touch`}
        />
      </Card>
    ),
  );
}
