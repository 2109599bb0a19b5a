import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Avatar } from './Avatar';
import { IconTile, type Glyph } from './Icon';
import { makeStyles } from './theme';
import { radius, space, type Tone } from './tokens';

type Props = ComponentProps<typeof Avatar> & { icon: Glyph; tone: Tone };

/** A face, with an icon at its corner for what that person did. */
export function BadgedAvatar({ icon, tone, ...face }: Props) {
  const styles = useStyles();
  return (
    <View>
      <Avatar {...face} />
      <View style={styles.badge}>
        <IconTile icon={icon} tone={tone} size={22} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    right: -space.xs,
    bottom: -space.xs,
    borderWidth: 2,
    borderColor: colors.paper,
    borderRadius: radius.round,
  },
}));
