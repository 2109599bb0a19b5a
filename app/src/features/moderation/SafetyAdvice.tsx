import DoorOpen from 'lucide-react-native/icons/door-open';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

const ADVICE = [
  ['public', Sun],
  ['friend', MessageCircle],
  ['leave', DoorOpen],
] as const;

export function SafetyAdvice() {
  const { t } = useTranslation();
  return (
    <Card tone="teal">
      <Text variant="strong">{t('moderation.advice.title')}</Text>
      {ADVICE.map(([name, icon]) => (
        <Stack key={name} row>
          <Icon icon={icon} color="teal" />
          <Stack grow>
            <Text variant="small">{t(`moderation.advice.${name}`)}</Text>
          </Stack>
        </Stack>
      ))}
    </Card>
  );
}
