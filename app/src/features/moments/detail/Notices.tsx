import { useTranslation } from 'react-i18next';
import type { Moment } from '#core/moments/contract.ts';
import { isOver } from '#core/moments/lifecycle.ts';
import { act } from '@/data/act';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Question } from '../Question';
import { STATUS_TONES, statusOf } from '../status';
import { StillComing } from '../StillComing';

const EXPLAINED = [
  'cancelled',
  'declined',
  'removed',
  'requested',
  'waitlisted',
  'invited',
] as const;

function HandoverOffer({ moment: { id, host } }: { moment: Moment }) {
  const { t } = useTranslation();
  const input = { params: { id } };
  return (
    <Question
      title={t('moments.handover.offered', { name: host?.firstName ?? t('moments.guests.host') })}
      text={t('moments.firstTime.host.text')}
    >
      <Button
        small
        label={t('moments.handover.accept')}
        onPress={() => act('POST /moments/:id/handover/accept', input)}
      />
      <Button
        small
        kind="quiet"
        label={t('requests.decline')}
        onPress={() => act('DELETE /moments/:id/handover', input)}
      />
    </Question>
  );
}

/** What the viewer should know, or answer, before anything else. */
export function Notices({ moment }: { moment: Moment }) {
  const { t } = useTranslation();
  const status = EXPLAINED.find((explained) => explained === statusOf(moment));
  return (
    <>
      {status && (
        <Banner
          tone={STATUS_TONES[status]}
          text={t(`moments.notices.${status}`, { position: moment.waitlistPosition ?? 1 })}
        />
      )}
      {moment.prompt === 'still_coming' && <StillComing moment={moment} />}
      {!!moment.offeredTo && !moment.hosting && !isOver(moment.state) && (
        <HandoverOffer moment={moment} />
      )}
    </>
  );
}
