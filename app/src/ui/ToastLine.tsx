import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from './Icon';
import { Appear } from './motion';
import { Text } from './Text';
import { makeStyles } from './theme';
import { dismissToast, useToast } from './toast';
import { radius, shadow, size, space } from './tokens';
import { Touch } from './Touch';

/** Clear of the tabs, and of a screen's main action. */
const ABOVE_BOTTOM = 92;

export function ToastLine() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { shown } = useToast();
  const action = shown?.action;
  return (
    <View style={[styles.stage, { bottom: insets.bottom + ABOVE_BOTTOM }]}>
      {shown && (
        <Appear key={shown.text} style={styles.toast}>
          <View testID="toast" style={styles.message}>
            <Icon icon={shown.failure ? CircleAlert : CircleCheck} color="paper" />
            <Text variant="label" color="paper" style={styles.text}>
              {shown.text}
            </Text>
          </View>
          {action && (
            <Touch
              style={styles.action}
              onPress={() => {
                dismissToast();
                return action.onPress();
              }}
            >
              <Text variant="label" color="paper" style={styles.actionLabel}>
                {action.label}
              </Text>
            </Touch>
          )}
        </Appear>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stage: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.ink,
    boxShadow: shadow.floating,
    pointerEvents: 'box-none',
  },
  message: {
    flexShrink: 1,
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
  action: { minHeight: size.target, paddingHorizontal: space.lg, justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
}));
