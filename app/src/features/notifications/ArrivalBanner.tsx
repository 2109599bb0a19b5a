import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Notification } from '#core/notifications/contract.ts';
import { notificationPath } from '#core/notifications/path.ts';
import { SECOND } from '#core/time.ts';
import { IconButton } from '@/ui/IconButton';
import { Appear } from '@/ui/motion';
import { Row } from '@/ui/Row';
import { makeStyles } from '@/ui/theme';
import { radius, shadow, space } from '@/ui/tokens';
import { lookOf } from './looks';

const SHOWN_MS = 6 * SECOND;
/** Clear of a screen's back button and actions, and of the map's visibility switch. */
const BELOW_TOP = 68;

export function ArrivalBanner({
  title,
  body,
  data,
  onClose,
}: Notification & { onClose: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${body}`);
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
        <View role="alert" testID="notification-banner" style={styles.message}>
          <Row
            {...lookOf(data.kind)}
            title={title}
            titleLines={1}
            subtitle={body}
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
