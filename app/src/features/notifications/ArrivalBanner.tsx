import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Notification } from '#core/notifications/contract.ts';
import { notificationPath } from '#core/notifications/path.ts';
import { SECOND } from '#core/time.ts';
import { announce } from '@/platform/announce';
import { IconButton } from '@/ui/IconButton';
import { Appear } from '@/ui/motion';
import { makeStyles } from '@/ui/theme';
import { radius, shadow, space } from '@/ui/tokens';
import { NotificationRow } from './NotificationRow';

const SHOWN_MS = 6 * SECOND;
/** Clear of a screen's back button and actions, and of the map's visibility switch. */
const BELOW_TOP = 68;

export function ArrivalBanner({
  onClose,
  ...notification
}: Notification & { onClose: () => void }) {
  const { t } = useTranslation();
  const { title, body, data } = notification;
  const styles = useStyles();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    announce(`${title}. ${body}`);
    const timer = setTimeout(onClose, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [title, body, onClose]);

  function open() {
    onClose();
    router.navigate(notificationPath(data));
  }

  return (
    <View style={[styles.stage, { top: top + BELOW_TOP }]}>
      <Appear entrance="fade" style={styles.banner}>
        <View testID="notification-banner" style={styles.message}>
          <NotificationRow
            notification={notification}
            titleLines={1}
            subtitleLines={2}
            onPress={open}
          />
        </View>
        <IconButton icon={X} label={t('notifications.dismiss')} onPress={onClose} />
      </Appear>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stage: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  banner: {
    width: '100%',
    maxWidth: 420,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    boxShadow: shadow.floating,
  },
  message: { flex: 1 },
}));
