import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useTheme } from './theme';
import { radius, size as sizes, tones, type Color, type Tone } from './tokens';

/** Import each from `lucide-react-native/icons/<name>`: the index brings all of them. */
export type Glyph = LucideIcon;

interface IconProps {
  icon: Glyph;
  color?: Color;
  size?: number;
}

export function Icon({ icon: Drawing, color = 'ink', size = sizes.icon }: IconProps) {
  const { colors } = useTheme();
  return <Drawing aria-hidden color={colors[color]} size={size} style={{ flexShrink: 0 }} />;
}

interface TileProps {
  icon: Glyph;
  tone?: Tone;
  size?: number;
}

/** An icon on a soft square, to lead a row or an empty state. */
export function IconTile({ icon, tone = 'teal', size = 40 }: TileProps) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: Math.max(radius.control, size * 0.3),
        backgroundColor: colors[tones[tone].ground],
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon icon={icon} color={tones[tone].figure} size={size / 2} />
    </View>
  );
}
