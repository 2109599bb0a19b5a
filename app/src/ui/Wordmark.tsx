import { useTranslation } from 'react-i18next';
import Svg, { Circle } from 'react-native-svg';
import { Stack } from './Stack';
import { Text } from './Text';
import { useTheme } from './theme';

export function Wordmark() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Stack row gap="sm">
      <Svg aria-hidden width={28} height={28} viewBox="-14 -14 28 28">
        <Circle
          r={12}
          fill="none"
          stroke={colors.teal}
          strokeWidth={3.5}
          strokeLinecap="round"
          strokeDasharray="9.08 6"
          strokeDashoffset={0.77}
        />
        <Circle r={5.5} fill={colors.marigold} />
      </Svg>
      <Text variant="title">{t('common.appName')}</Text>
    </Stack>
  );
}
