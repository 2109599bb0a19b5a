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
  const all = data?.items ?? [];
  // One of each kind at a time, so that they never push the Moments off the screen.
  const asked = all.filter(
    (moment) => moment === all.find(({ prompt }) => prompt === moment.prompt),
  );
  return asked.map((moment) =>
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
