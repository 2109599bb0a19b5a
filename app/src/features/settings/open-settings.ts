import { Linking } from 'react-native';
import { i18n } from '@/i18n/i18n';

/** The button for a permission that only the phone's own settings can give. */
export const openSettingsAction = () => ({
  label: i18n.t('presence.openSettings'),
  onPress: () => Linking.openSettings(),
});
