import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { radius, shadow, size } from '@/ui/tokens';

/** The haze round a dot says that its position is not exact. */
export function PeopleMark({ count }: { count: number }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.disc, styles.haze]}>
      <View style={[styles.disc, styles.dot]}>
        {count === 1 ? (
          <Icon icon={UserRound} color="onTeal" size={14} />
        ) : (
          <Text variant="caption" color="onTeal" numberOfLines={1}>
            {count}
          </Text>
        )}
      </View>
    </View>
  );
}

export function OwnMark() {
  const styles = useStyles();
  return (
    <View style={[styles.disc, styles.own]}>
      <View style={[styles.disc, styles.core]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  disc: { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
  haze: { minWidth: size.target, minHeight: size.target, backgroundColor: `${colors.teal}1f` },
  dot: {
    minWidth: 28,
    minHeight: 28,
    paddingHorizontal: 4,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.teal,
  },
  own: {
    width: 24,
    height: 24,
    backgroundColor: colors.card,
    boxShadow: `0 0 0 8px ${colors.ink}14, ${shadow.floating}`,
  },
  core: { width: 16, height: 16, backgroundColor: colors.ink },
}));
