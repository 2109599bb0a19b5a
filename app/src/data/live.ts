import { focusManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { Platform } from 'react-native';
import type { Unsubscribe } from '#core/clients.ts';
import { SECOND } from '#core/time.ts';
import { useActive } from '@/platform/active';
import { cache, refresh } from './cache';
import { refreshAfter } from './changes';
import { tick } from './now';
import { services } from './services';

const TICK_MS = 30 * SECOND;

/** Keeps the cache true by the server's hints. */
export const followHints = (memberId: string): Unsubscribe =>
  services.data.subscribe(`user:${memberId}`, (event) => {
    if (event.type === 'hint') void refreshAfter(event.data.kind);
    // Hints sent while the socket was down are lost.
    if (event.type === 'subscribed') void refresh();
  });

/** Keeps the socket, the cache and the clock true as the app and the network come and go. */
export function followDevice(): Unsubscribe {
  const { data, demo } = services;
  // A phone's socket dies silently in the background. A hidden browser tab's goes on.
  const mayConnect = () => Platform.OS === 'web' || useActive.getState();

  // A call is what finds out whether the server can be reached.
  function probe() {
    if (!mayConnect()) return;
    data.setActive(true);
    void refresh();
  }

  const network = addNetworkStateListener(probe);
  const stopActive = useActive.subscribe((active) => {
    data.setActive(mayConnect());
    focusManager.setFocused(active);
    tick();
  });
  const timer = setInterval(tick, TICK_MS);
  // Each answer carries the server's time.
  const stopAnswers = cache.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success') tick();
  });
  const stopDemo = demo?.online.subscribe(probe);
  demo?.onSkip(() => refresh());

  return () => {
    network.remove();
    stopActive();
    clearInterval(timer);
    stopAnswers();
    stopDemo?.();
  };
}
