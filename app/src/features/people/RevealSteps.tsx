import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Person } from '#core/people/contract.ts';
import { Card } from '@/ui/Card';
import { IconTile } from '@/ui/Icon';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { nextReveal } from './words';

/** How a profile comes clear, and how far this one has. */
export function RevealSteps({ person }: { person: Person }) {
  const { t } = useTranslation();
  const steps = [
    ...([3, 5] as const).map((tier) => ({
      shows: t(`people.steps.tier${tier}`),
      needs: t('people.steps.after', { times: tier }),
      reached: person.tier >= tier,
    })),
    { shows: t('people.steps.all'), needs: t('people.steps.mutual'), reached: false },
  ];
  return (
    <Card>
      <Text variant="strong" color="teal" level={2}>
        {nextReveal(person) ?? t('people.steps.onlyUnlockLeft')}
      </Text>
      {steps.map(({ shows, needs, reached }) => (
        <Stack key={shows} row>
          <View
            accessible
            role="img"
            aria-label={reached ? t('people.steps.shown') : t('people.steps.hidden')}
          >
            <IconTile size={32} icon={reached ? Check : Lock} tone={reached ? 'teal' : 'neutral'} />
          </View>
          <Stack grow gap="none">
            <Text variant="label">{shows}</Text>
            <Text variant="small" color="muted">
              {needs}
            </Text>
          </Stack>
        </Stack>
      ))}
    </Card>
  );
}
