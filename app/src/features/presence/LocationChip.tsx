import { View } from 'react-native';
import { Icon, type Glyph } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { radius, size, space } from '@/ui/tokens';
import { Touch } from '@/ui/Touch';

interface Props {
  icon: Glyph;
  text: string;
  inZone?: boolean;
}

/** One line on what is recorded, which leads to the location settings. */
export function LocationChip({ icon, text, inZone }: Props) {
  const styles = useStyles();
  return (
    <Touch href="/settings/location" style={styles.target}>
      <View style={[styles.chip, inZone && styles.inZone]}>
        <Icon icon={icon} color={inZone ? 'teal' : 'muted'} size={16} />
        <Text variant="caption" style={styles.words}>
          {text}
        </Text>
      </View>
    </Touch>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // A slim chip, in a target of full height.
  target: {
    alignSelf: 'center',
    maxWidth: '100%',
    minHeight: size.target,
    marginVertical: -space.sm,
    paddingVertical: space.sm,
    borderRadius: radius.sheet,
  },
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  inZone: { borderColor: colors.tealSoft, backgroundColor: colors.tealSoft },
  words: { flexShrink: 1 },
}));
