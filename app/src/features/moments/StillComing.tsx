import { useTranslation } from 'react-i18next';
import type { Moment } from '#core/moments/contract.ts';
import { act } from '@/data/act';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { toast } from '@/ui/toast';
import { sayComing } from './participation';
import { useMomentWords } from './words';

export function StillComing({ moment }: { moment: Moment }) {
  const { t } = useTranslation();
  const { title, start } = useMomentWords(moment);

  async function freeSpot() {
    await act('POST /moments/:id/leave', { params: { id: moment.id } });
    toast(t('moments.stillComing.freed'));
  }

  return (
    <Card tone="marigold">
      <Stack gap="none">
        <Text variant="heading" level={2}>
          {t('moments.stillComing.title')}
        </Text>
        <Text variant="small">{`${title} · ${start}`}</Text>
      </Stack>
      <Stack row wrap gap="sm">
        <Button small label={t('moments.stillComing.yes')} onPress={() => sayComing(moment)} />
        <Button small kind="quiet" label={t('moments.stillComing.no')} onPress={freeSpot} />
      </Stack>
    </Card>
  );
}
