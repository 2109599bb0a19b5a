import Repeat from 'lucide-react-native/icons/repeat';
import Share from 'lucide-react-native/icons/share';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import type { Moment } from '#core/moments/contract.ts';
import { isOver } from '#core/moments/lifecycle.ts';
import { canHostAgain } from '#core/moments/weekly.ts';
import { useNow } from '@/data/now';
import { capitalize, dayAndTime } from '@/i18n/times';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { HostAgainCard } from '../HostAgainCard';
import { Question } from '../Question';
import { choosesGuests } from '../status';
import { shareLink } from './other-apps';

/** Where a Moment leads: to its first guests while it is new, and to its next edition. */
export function NextStep({ moment, onInvite }: { moment: Moment; onInvite: () => void }) {
  const { t } = useTranslation();
  const now = useNow();
  const { next, participants, pending, audience } = moment;
  if (next) {
    return (
      <Card flush>
        <Row
          icon={Repeat}
          tone="marigold"
          title={t('moments.again.next')}
          subtitle={capitalize(dayAndTime(next.startsAt, now, moment.timeZone))}
          href={`/moments/${next.id}`}
        />
      </Card>
    );
  }
  if (isOver(moment.state)) return canHostAgain(moment, now) && <HostAgainCard moment={moment} />;
  if (!choosesGuests(moment) || participants.length > 1 || pending?.length) return null;
  return (
    <Question title={t('moments.gather.title')} text={t(`moments.gather.${audience}`)}>
      <Button small icon={UserPlus} label={t('moments.gather.ask')} onPress={onInvite} />
      {audience === 'public' && (
        <Button
          small
          kind="quiet"
          icon={Share}
          label={t('moments.gather.share')}
          onPress={() => shareLink(moment)}
        />
      )}
    </Question>
  );
}
