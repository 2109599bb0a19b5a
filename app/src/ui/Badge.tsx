import { View, type ViewProps } from 'react-native';
import { Text } from './Text';
import { makeStyles } from './theme';
import { radius } from './tokens';

/** A count of what waits. Nothing at 0. The control that holds it says the count in words. */
export function Badge({ count, style }: { count: number; style?: ViewProps['style'] }) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View aria-hidden testID="badge" style={[styles.badge, style]}>
      <Text
        variant="caption"
        color="onMarigold"
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.count}
      >
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  badge: {
    minWidth: 20,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.round,
    alignItems: 'center',
    backgroundColor: colors.marigold,
  },
  // Any larger, it would hide the icon that it sits on.
  count: { fontSize: 12, lineHeight: 16 },
}));
