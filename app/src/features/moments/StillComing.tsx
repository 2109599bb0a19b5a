import { useTranslation } from 'react-i18next';
import type { Moment } from '#core/moments/contract.ts';
import { act } from '@/data/act';
import { Button } from '@/ui/Button';
import { toast } from '@/ui/toast';
import { sayComing } from './participation';
import { Question } from './Question';
import { useWhen } from './words';

export function StillComing({ moment }: { moment: Moment }) {
  const { t } = useTranslation();
  const start = useWhen(moment);

  async function freeSpot() {
    await act('POST /moments/:id/leave', { params: { id: moment.id } });
    toast(t('moments.stillComing.freed'));
  }

  return (
    <Question title={t('moments.stillComing.title')} text={`${moment.title} · ${start}`}>
      <Button small label={t('moments.stillComing.yes')} onPress={() => sayComing(moment)} />
      <Button small kind="quiet" label={t('moments.stillComing.no')} onPress={freeSpot} />
    </Question>
  );
}
