import { ActivityIndicator, StyleSheet } from 'react-native';
import { Badge } from './Badge';
import { BUTTON_KINDS } from './Button';
import { Icon, type Glyph } from './Icon';
import { useTheme } from './theme';
import { radius, shadow, size } from './tokens';
import { Touch, type Press } from './Touch';

const KINDS = {
  ...BUTTON_KINDS,
  plain: { ground: null, figure: 'ink' },
  /** Over a map or a photo. */
  floating: { ground: 'card', figure: 'ink' },
} as const;

interface Props extends Press {
  icon: Glyph;
  label: string;
  kind?: keyof typeof KINDS;
  badge?: number;
}

export function IconButton({ icon, label, kind = 'plain', badge = 0, ...press }: Props) {
  const { colors } = useTheme();
  const { ground, figure } = KINDS[kind];
  return (
    <Touch
      {...press}
      aria-label={label}
      activeStyle={ground ? undefined : { backgroundColor: colors.sunken }}
      style={[
        styles.button,
        ground && { backgroundColor: colors[ground] },
        kind === 'floating' && {
          boxShadow: shadow.floating,
          borderWidth: 1,
          borderColor: colors.line,
        },
      ]}
    >
      {(busy) => (
        <>
          {busy ? (
            <ActivityIndicator aria-hidden color={colors[figure]} />
          ) : (
            <Icon icon={icon} color={figure} size={22} />
          )}
          <Badge count={badge} style={styles.badge} />
        </>
      )}
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.target,
    height: size.target,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: { position: 'absolute', top: 0, right: -2 },
});
