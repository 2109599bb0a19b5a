import { useCallback, useState } from 'react';
import type { Notification } from '#core/notifications/contract.ts';
import { KINDS, type Channel } from '#core/notifications/kinds.ts';
import { INBOX_PATH, notificationPath } from '#core/notifications/path.ts';
import { useRead } from '@/data/read';

/** The latest notification to have come while the app was open, unless it is muted or in sight. */
export function useArrival(items: Notification[] | undefined, path: string) {
  const muted: Channel[] = useRead('GET /me/notification-settings').data?.muted ?? [];
  const [before, setBefore] = useState(items);
  const [arrival, setArrival] = useState<Notification>();

  const inSight = (data: Notification['data']) =>
    path === INBOX_PATH || (data.kind === 'message' && path === notificationPath(data));
  const deservesBanner = ({ id, read, data, createdAt }: Notification) =>
    !read &&
    before?.every((old) => old.id !== id && old.createdAt <= createdAt) &&
    !muted.includes(KINDS[data.kind].channel) &&
    !inSight(data);

  if (items !== before) {
    setBefore(items);
    setArrival(items?.find(deservesBanner) ?? arrival);
  } else if (arrival && inSight(arrival.data)) setArrival(undefined);
  return { arrival, dismiss: useCallback(() => setArrival(undefined), []) };
}
