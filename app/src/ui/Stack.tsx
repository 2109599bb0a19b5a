import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from './tokens';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Side by side, centred on one line, instead of one above the other. */
  row?: boolean;
  wrap?: boolean;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

export function Stack({ gap = 'md', row, wrap, grow, align, justify, style, ...rest }: Props) {
  return (
    <View
      {...rest}
      style={[
        {
          gap: gap === 'none' ? undefined : space[gap],
          flexDirection: row ? 'row' : 'column',
          flexWrap: wrap ? 'wrap' : undefined,
          flex: grow ? 1 : undefined,
          alignItems: align ?? (row ? 'center' : undefined),
          justifyContent: justify,
        },
        style,
      ]}
    />
  );
}
