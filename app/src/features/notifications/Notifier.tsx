import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import type { Notification } from '#core/notifications/contract.ts';
import { KINDS } from '#core/notifications/kinds.ts';
import { notificationPath } from '#core/notifications/path.ts';
import { useRead } from '@/data/read';
import { useActive } from '@/platform/active';
import { followTaps, muteScreen, setBadge } from '@/platform/push';
import { ArrivalBanner } from './ArrivalBanner';
import { markRead } from './mark-read';
import { useArrival } from './use-arrival';
import { usePushRegistration } from './use-push';

/** Whether a screen shows what a notification is about. A chat marks its own messages. */
function shows(path: string, { data }: Notification) {
  if (path === '/requests') return ['requests', 'invitations'].includes(KINDS[data.kind].channel);
  return data.kind !== 'message' && path === notificationPath(data);
}

/** Registers for push, follows taps, keeps the icon's badge true and draws the banner. */
export function Notifier() {
  const path = usePathname();
  const active = useActive();
  const inbox = useRead('GET /notifications').data;
  const chats = useRead('GET /threads/unread').data;
  const { arrival, dismiss } = useArrival(inbox?.items, path);
  const badge = inbox && chats && inbox.unread + chats.unread;

  usePushRegistration();
  useEffect(() => followTaps((screen) => router.navigate(screen)), []);
  useEffect(() => {
    if (active) void muteScreen(path);
  }, [active, path]);
  useEffect(() => {
    if (active && badge !== undefined) void setBadge(badge);
  }, [active, badge]);
  useEffect(() => {
    const seen = inbox?.items.filter((item) => !item.read && shows(path, item)) ?? [];
    if (active && seen.length > 0) markRead(seen.map(({ id }) => id));
  }, [active, inbox, path]);

  return active && arrival && <ArrivalBanner key={arrival.id} {...arrival} onClose={dismiss} />;
}
