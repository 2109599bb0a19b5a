import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '@/data/now';
import { capitalize, dayName, dayOf } from '@/i18n/times';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { space } from '@/ui/tokens';

interface Props {
  /** Any instant of the day that starts here. */
  day?: string;
  /** The unread messages start here. */
  news: boolean;
}

/** A rule across the thread. It is a heading, so a screen reader can jump from one to the next. */
export function Separator({ day, news }: Props) {
  const { t } = useTranslation();
  const now = useNow();
  const { colors } = useTheme();
  const words = [day && capitalize(dayName(dayOf(day), now)), news && t('chat.news')];
  const rule = (
    <View style={{ flex: 1, height: 1, backgroundColor: colors[news ? 'marigold' : 'line'] }} />
  );
  return (
    <Stack row style={{ paddingTop: space.lg, paddingBottom: space.xs }}>
      {rule}
      <Text
        variant="caption"
        color={news ? 'amber' : 'muted'}
        level={2}
        center
        style={{ flexShrink: 1 }}
      >
        {words.filter(Boolean).join(' · ')}
      </Text>
      {rule}
    </Stack>
  );
}
