import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge } from '@/ui/Badge';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { radius, size, space } from '@/ui/tokens';
import { Touch } from '@/ui/Touch';
import { useTabs } from './tabs';

type Tab = ReturnType<typeof useTabs>[number];

/** Apart from its button, so that a change of tab draws two icons again and not five. */
const Face = memo(function Face({ label, icon, count, selected }: Omit<Tab, 'touch'>) {
  const styles = useStyles();
  const color = selected ? 'teal' : 'muted';
  return (
    <>
      <View style={[styles.pill, selected && styles.selected]}>
        <Icon icon={icon} color={color} size={22} />
      </View>
      <Text
        variant="caption"
        color={color}
        allowFontScaling={false}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      <Badge count={count} style={styles.badge} />
    </>
  );
});

export const BottomBar = memo(function BottomBar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const tabs = useTabs();
  return (
    <View
      role="navigation"
      aria-label={t('common.tabs.label')}
      style={[styles.bar, { paddingBottom: bottom }]}
    >
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ touch, ...face }) => (
          <Touch key={face.label} {...touch} style={styles.tab}>
            <Face {...face} />
          </Touch>
        ))}
      </View>
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.line },
  tabs: { width: '100%', maxWidth: size.column, alignSelf: 'center', flexDirection: 'row' },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm, outlineOffset: -2 },
  pill: { paddingHorizontal: 14, paddingVertical: space.xs, borderRadius: radius.card },
  selected: { backgroundColor: colors.tealSoft },
  badge: { position: 'absolute', top: space.xs, left: '50%', marginLeft: space.xs },
  // As on both platforms' own tab bars, five labels keep their size so that they fit.
  label: { fontSize: 11, lineHeight: 16 },
}));
