import { usePathname } from 'expo-router';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMe } from '@/data/me';
import { useInboxLink } from '@/features/notifications/InboxButton';
import { useVisibility } from '@/features/presence/use-visibility';
import { Avatar } from '@/ui/Avatar';
import { Badge } from '@/ui/Badge';
import { Icon, type Glyph } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { radius, size, space } from '@/ui/tokens';
import { Touch } from '@/ui/Touch';
import { Wordmark } from '@/ui/Wordmark';
import { useOpenTab, useTabs } from './tabs';

interface EntryProps {
  label: string;
  icon: Glyph;
  count: number;
  selected: boolean;
  touch: Partial<ComponentProps<typeof Touch>>;
}

function Entry({ label, icon, count, selected, touch }: EntryProps) {
  const styles = useStyles();
  return (
    <Touch
      {...touch}
      style={[styles.entry, selected && styles.selected]}
      activeStyle={selected ? undefined : styles.active}
    >
      <Icon icon={icon} color={selected ? 'teal' : 'muted'} size={22} />
      <Text variant="strong" color={selected ? 'teal' : 'ink'} style={styles.label}>
        {label}
      </Text>
      <Badge count={count} />
    </Touch>
  );
}

function Inbox() {
  const { t } = useTranslation();
  const { href, icon, label, badge } = useInboxLink();
  const selected = usePathname() === href;
  return (
    <Entry
      label={t('notifications.title')}
      {...{ icon, selected, count: badge }}
      touch={{ role: 'link', href: selected ? undefined : href, 'aria-label': label }}
    />
  );
}

/** Who is signed in, and how visible they are. */
function Member() {
  const { t } = useTranslation();
  const styles = useStyles();
  const me = useMe();
  const { mode } = useVisibility();
  const openTab = useOpenTab();
  return (
    <View style={styles.member}>
      <Row
        leading={<Avatar url={me.photos[0]?.url} size={40} />}
        title={me.firstName}
        titleLines={1}
        subtitle={t(`presence.modes.${mode}`)}
        onPress={() => openTab('/settings')}
      />
    </View>
  );
}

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
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <Wordmark />
        </View>
        <View role="tablist" aria-orientation="vertical" style={styles.tabs}>
          {tabs.map((tab) => (
            <Entry key={tab.label} {...tab} />
          ))}
        </View>
        <View style={styles.rule} />
        <Inbox />
        <Member />
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  rail: {
    minWidth: size.rail,
    borderRightWidth: 1,
    borderRightColor: colors.line,
    backgroundColor: colors.card,
  },
  content: { flexGrow: 1, padding: space.md, paddingTop: 0 },
  brand: { paddingHorizontal: space.md, paddingVertical: space.xl },
  tabs: { gap: space.xs },
  rule: { height: 1, margin: space.md, backgroundColor: colors.line },
  entry: {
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
  // A long name is cut, and does not widen the rail.
  member: { width: 0, minWidth: '100%', marginTop: 'auto', paddingTop: space.md },
}));
