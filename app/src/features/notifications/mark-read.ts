import { act } from '@/data/act';

/** All of them, without `ids`. Offline, they stay unread until they are next in sight. */
export const markRead = (ids?: string[]) =>
  void act('PUT /notifications/read', { body: { ids } }).catch(() => undefined);
