import { useSyncExternalStore } from 'react';
import type { Watched } from '#core/clients.ts';
import { services } from './services';

export const useWatched = <Value>({ subscribe, get }: Watched<Value>) =>
  useSyncExternalStore(subscribe, get);

/** Whether the server answered the last attempt to reach it. */
export const useOnline = () => useWatched(services.data.online);
