import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOnline } from '@/data/online';
import { Icon } from './Icon';
import { Text } from './Text';
import { makeStyles } from './theme';
import { space } from './tokens';

export function OfflineNotice() {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useOnline()) return null;
  return (
    <View style={styles.strip}>
      <Icon icon={WifiOff} color="muted" size={16} />
      <Text variant="caption" style={styles.text}>
        {t('common.offlineNotice')}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: colors.sunken,
  },
  text: { flexShrink: 1 },
}));
