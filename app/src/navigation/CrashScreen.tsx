import type { ErrorBoundaryProps } from 'expo-router';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { Empty } from '@/ui/Empty';
import { Stack } from '@/ui/Stack';
import { useTheme } from '@/ui/theme';

/** Drawn outside every provider, so it uses none. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Stack grow role="main" justify="center" style={{ backgroundColor: colors.paper }}>
      <Empty
        icon={Wrench}
        tone="marigold"
        title={t('common.crash.title')}
        text={t('common.crash.text')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    </Stack>
  );
}
