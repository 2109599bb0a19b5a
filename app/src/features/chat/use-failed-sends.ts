import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import type { UnsentMessage } from '#core/clients.ts';
import { services } from '@/data/services';
import { errorText } from '@/i18n/errors';
import { announce } from '@/platform/announce';
import { toast } from '@/ui/toast';

const failedOnes = () =>
  services.data.outbox.get().filter(({ localState }) => localState === 'failed');

/** Tells the member, once and wherever they have gone since, that a message was not sent. */
export function useFailedSends() {
  const { t } = useTranslation();
  const path = usePathname();

  const tell = useEffectEvent(({ threadId, refusal }: UnsentMessage) => {
    const text = refusal ? errorText(refusal) : t('chat.failed.text');
    const thread = `/chats/${threadId}`;
    if (path === thread) return announce(text);
    const action = { label: t('chat.failed.show'), onPress: () => router.navigate(thread) };
    toast(text, { failure: true, action });
  });

  useEffect(() => {
    let known = failedOnes();
    return services.data.outbox.subscribe(() => {
      const before = new Set(known.map(({ id }) => id));
      known = failedOnes();
      const fresh = known.find(({ id }) => !before.has(id));
      if (fresh) tell(fresh);
    });
  }, []);
}
