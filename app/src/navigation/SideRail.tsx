import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge } from '@/ui/Badge';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { radius, size, space } from '@/ui/tokens';
import { Touch } from '@/ui/Touch';
import { Wordmark } from '@/ui/Wordmark';
import { useTabs } from './tabs';

export function SideRail() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const tabs = useTabs();
  return (
    <View
      role="navigation"
      aria-label={t('common.tabs.label')}
      style={[styles.rail, { paddingTop: top }]}
    >
      <View style={styles.brand}>
        <Wordmark />
      </View>
      <View role="tablist" aria-orientation="vertical" style={styles.tabs}>
        {tabs.map(({ label, icon, count, selected, touch }) => (
          <Touch
            key={label}
            {...touch}
            style={[styles.tab, selected && styles.selected]}
            activeStyle={selected ? undefined : styles.active}
          >
            <Icon icon={icon} color={selected ? 'teal' : 'muted'} size={22} />
            <Text variant="strong" color={selected ? 'teal' : 'ink'} style={styles.label}>
              {label}
            </Text>
            <Badge count={count} />
          </Touch>
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  rail: {
    minWidth: size.rail,
    paddingHorizontal: space.md,
    borderRightWidth: 1,
    borderRightColor: colors.line,
    backgroundColor: colors.card,
  },
  brand: { paddingHorizontal: space.md, paddingVertical: space.xl },
  tabs: { gap: space.xs },
  tab: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.sheet,
  },
  selected: { backgroundColor: colors.tealSoft },
  active: { backgroundColor: colors.sunken },
  label: { flexGrow: 1 },
}));
