import { ActivityIndicator, StyleSheet, type ViewProps } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { radius, size, space, type Color } from './tokens';
import { Touch, type Press } from './Touch';

export const BUTTON_KINDS = {
  primary: { ground: 'teal', figure: 'onTeal' },
  secondary: { ground: 'tealSoft', figure: 'teal' },
  /** For Moments and "now". */
  marigold: { ground: 'marigold', figure: 'onMarigold' },
  quiet: { ground: null, figure: 'teal' },
  danger: { ground: 'danger', figure: 'onDanger' },
  quietDanger: { ground: null, figure: 'danger' },
} satisfies Record<string, { ground: Color | null; figure: Color }>;

export interface ButtonProps extends Press {
  label: string;
  /** Read out instead of a label that means little alone, such as "Accept" in a list. */
  spokenLabel?: string;
  kind?: keyof typeof BUTTON_KINDS;
  icon?: Glyph;
  small?: boolean;
  busy?: boolean;
  style?: ViewProps['style'];
}

export function Button(props: ButtonProps) {
  const { label, spokenLabel, kind = 'primary', icon, small, busy, style, ...press } = props;
  const { colors } = useTheme();
  const { ground, figure } = BUTTON_KINDS[kind];
  return (
    <Touch
      {...press}
      onPress={busy ? undefined : press.onPress}
      aria-label={spokenLabel}
      style={[
        styles.button,
        small && styles.small,
        ground && { backgroundColor: colors[ground] },
        style,
      ]}
    >
      {(pending) => (
        <>
          {busy || pending ? (
            <ActivityIndicator aria-hidden color={colors[figure]} />
          ) : (
            icon && <Icon icon={icon} color={figure} size={small ? 18 : size.icon} />
          )}
          <Text variant={small ? 'label' : 'strong'} color={figure} center style={styles.label}>
            {label}
          </Text>
        </>
      )}
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    maxWidth: '100%',
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: size.control / 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  small: { minHeight: size.target, paddingHorizontal: space.lg, borderRadius: radius.sheet },
  label: { flexShrink: 1 },
});
