import { addEventListener, getLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { create } from 'zustand';
import { services } from '@/data/services';

// Stored, because fetching the code from a mailbox can reload the page or restart the app.
const KEY = 'wanted-link';

let launchUrl = getLinkingURL();

const useWanted = create<{ path?: string }>(() => ({}));

export const useCameForMoment = () => useWanted(({ path }) => !!path?.startsWith('/moments/'));

/** `https://town.example/moments/1` and `proximity://moments/1` both give `/moments/1`. */
function remember(url: string) {
  const path = `/${url.replace(/^(?:https?|exp):\/\/[^/]*(?:\/--)?|^[\w+.-]+:/, '').replace(/^\/+/, '')}`;
  if (/^\/(?:welcome|onboarding)?(?:[?#]|$)/.test(path)) return;
  useWanted.setState({ path });
  void services.storage.setItem(KEY, path);
}

/** Holds on to a link that arrives before its screen may open. */
export function useRememberLink(blocked: boolean) {
  useEffect(() => {
    if (!blocked) return;
    if (launchUrl) remember(launchUrl);
    launchUrl = null;
    const links = addEventListener('url', ({ url }) => remember(url));
    return () => links.remove();
  }, [blocked]);
}

/** Opens the link that led to sign-up, once. */
export async function openWantedLink() {
  launchUrl = null;
  useWanted.setState({ path: undefined });
  const path = await services.storage.getItem(KEY);
  if (!path) return;
  await services.storage.removeItem(KEY);
  router.navigate(path);
}
