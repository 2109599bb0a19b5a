import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { radius, space, tones, type Tone } from './tokens';

interface Props {
  label: string;
  tone?: Tone;
  icon?: Glyph;
  large?: boolean;
}

/** A word of state, such as "Full" or "New in town". It cannot be pressed. */
export function Tag({ label, tone = 'neutral', icon, large }: Props) {
  const { colors } = useTheme();
  const { ground, figure } = tones[tone];
  return (
    <View style={[styles.tag, large && styles.large, { backgroundColor: colors[ground] }]}>
      {icon && <Icon icon={icon} color={figure} size={14} />}
      <Text variant={large ? 'label' : 'caption'} color={figure} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.small,
  },
  large: { paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: radius.control },
  label: { flexShrink: 1 },
});
