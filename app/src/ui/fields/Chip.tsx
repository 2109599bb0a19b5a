import type { ViewProps } from 'react-native';
import { Icon, type Glyph } from '../Icon';
import { Text } from '../Text';
import { makeStyles } from '../theme';
import { radius, size, space } from '../tokens';
import { Touch, type Press } from '../Touch';

interface Props extends Press, Pick<ViewProps, 'onLayout'> {
  label: string;
  icon?: Glyph;
  selected?: boolean;
  role?: 'button' | 'checkbox' | 'radio';
  tone?: 'teal' | 'marigold';
}

export function Chip({ label, icon, selected, role = 'button', tone = 'teal', ...press }: Props) {
  const styles = useStyles();
  const figure = selected ? ({ teal: 'onTeal', marigold: 'onMarigold' } as const)[tone] : 'ink';
  return (
    <Touch
      {...press}
      role={role}
      aria-checked={role === 'button' ? undefined : !!selected}
      style={[styles.chip, selected && styles[tone]]}
    >
      {icon && <Icon icon={icon} color={figure} size={16} />}
      <Text variant="label" color={figure} style={styles.label}>
        {label}
      </Text>
    </Touch>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chip: {
    minHeight: size.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  teal: { backgroundColor: colors.teal, borderColor: colors.teal },
  marigold: { backgroundColor: colors.marigold, borderColor: colors.marigold },
  label: { flexShrink: 1 },
}));
