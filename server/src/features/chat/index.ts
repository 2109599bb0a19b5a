import type { Feature } from '#server/feature.ts';
import { exportChats, leaveThreads } from './account.ts';
import { handlers } from './routes.ts';
import { mountSockets } from './sockets/mount.ts';

export const chat: Feature = {
  handlers,
  mount: mountSockets,
  exportData: exportChats,
  erase: leaveThreads,
};
