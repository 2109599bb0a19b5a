import { router, usePathname } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Footprints from 'lucide-react-native/icons/footprints';
import MapIcon from 'lucide-react-native/icons/map';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/data/read';
import { useWaitingRequests } from '@/features/requests/use-requests';

/** `holds` names the other screens that count as being under a tab. */
export const TABS = [
  { name: 'map', route: 'index', path: '/', icon: MapIcon, holds: /^\/(free|$)/ },
  {
    name: 'crossings',
    route: 'crossings',
    path: '/crossings',
    icon: Footprints,
    holds: /^\/(crossings|people|requests)/,
  },
  { name: 'moments', route: 'moments', path: '/moments', icon: CalendarDays, holds: /^\/moments/ },
  { name: 'chats', route: 'chats', path: '/chats', icon: MessageCircle, holds: /^\/chats/ },
  {
    name: 'settings',
    route: 'settings',
    path: '/settings',
    icon: Settings,
    holds: /^\/(settings|history|moderation)/,
  },
] as const;

/** From a screen above the tabs, this closes it first. */
export function useOpenTab() {
  const pathname = usePathname();
  const onTab = TABS.some(({ path }) => path === pathname);
  return (path: string) => (onTab ? router.navigate(path) : router.dismissTo(path));
}

/** What the bottom bar and the side rail both show. */
export function useTabs() {
  const { t } = useTranslation();
  const pathname = usePathname();
  const openTab = useOpenTab();
  const waiting: Record<string, number | undefined> = {
    chats: useRead('GET /threads/unread').data?.unread,
    crossings: useWaitingRequests().length,
  };

  return TABS.map(({ name, path, icon, holds }) => {
    const label = t(`common.tabs.${name}`);
    const count = waiting[name] ?? 0;
    const selected = holds.test(pathname);
    const touch = {
      role: 'tab',
      'aria-selected': selected,
      'aria-label': count ? t('common.tabs.waiting', { tab: label, count }) : label,
      onPress: () => openTab(path),
    } as const;
    return { label, icon, count, selected, touch };
  });
}
