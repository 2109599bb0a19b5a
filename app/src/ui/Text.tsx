import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { font } from '@/platform/typeface';
import { useTheme } from './theme';
import type { Color } from './tokens';

export const textStyles = StyleSheet.create({
  display: { ...font(800, 30, 36), letterSpacing: -0.6 },
  title: { ...font(800, 22, 28), letterSpacing: -0.3 },
  heading: font(600, 18, 24),
  strong: font(600, 16, 22),
  body: font(400, 16, 23),
  label: font(600, 14, 20),
  small: font(400, 14, 20),
  caption: font(600, 12, 16),
});

interface Props extends TextProps {
  variant?: keyof typeof textStyles;
  color?: Color;
  center?: boolean;
  /** Makes it a heading for screen readers. A screen's title is level 1. */
  level?: 1 | 2 | 3;
  /** Read out, and not seen. */
  spokenOnly?: boolean;
}

// VoiceOver skips anything with no opacity or no size.
const unseen = {
  position: 'absolute',
  width: 1,
  height: 1,
  overflow: 'hidden',
  color: 'transparent',
} as const;

export function Text(props: Props) {
  const { variant = 'body', color = 'ink', center, level, spokenOnly, style, ...rest } = props;
  const { colors } = useTheme();
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      style={[
        textStyles[variant],
        { color: colors[color] },
        center && { textAlign: 'center' },
        spokenOnly && unseen,
        style,
      ]}
    />
  );
}
