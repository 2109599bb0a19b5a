import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { withText } from '@/platform/typeface';
import { Button, type ButtonProps } from './Button';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { radius, space, tones, type Tone } from './tokens';

interface Props {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: Glyph;
  /** The way to fix what the banner says. */
  action?: ButtonProps;
}

export function Banner({ text, title, tone = 'teal', icon, action }: Props) {
  const { colors } = useTheme();
  const { ground, figure } = tones[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[ground] }]}>
      <View role={tone === 'danger' ? 'alert' : 'status'} style={styles.message}>
        <Icon icon={icon ?? (tone === 'danger' ? CircleAlert : Info)} color={figure} />
        <View style={styles.lines}>
          {!!title && <Text variant="label">{title}</Text>}
          <Text variant="small">{text}</Text>
        </View>
      </View>
      {action && <Button small kind="quiet" style={{ backgroundColor: colors.card }} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: withText(200),
    flexDirection: 'row',
    gap: space.sm,
  },
  lines: { flex: 1 },
});
