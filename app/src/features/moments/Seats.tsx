import { useTranslation } from 'react-i18next';
import type { Moment } from '#core/moments/contract.ts';
import { SeatDots } from '@/ui/SeatDots';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

export function Seats({
  moment: { spots, spotsLeft },
  large,
}: {
  moment: Moment;
  large?: boolean;
}) {
  const { t } = useTranslation();
  return (
    <Stack row wrap gap="sm" style={{ flexShrink: 1, rowGap: 2 }}>
      <SeatDots spots={spots} taken={spots - spotsLeft} large={large} />
      <Text variant={large ? 'label' : 'caption'} color={spotsLeft > 0 ? 'muted' : 'ink'}>
        {spotsLeft > 0 ? t('moments.spotsLeft', { count: spotsLeft }) : t('moments.full')}
      </Text>
    </Stack>
  );
}
