import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { TOPICS } from '#core/notifications/kinds.ts';
import { useMe } from '@/data/me';
import { useOnline } from '@/data/online';
import { useRead } from '@/data/read';
import { services } from '@/data/services';
import { useActive } from '@/platform/active';
import { askPermission, followToken, readPermission } from '@/platform/push';
import type { PushPermission, PushSetup } from '@/platform/push';

const usePermission = create<{ permission?: PushPermission }>(() => ({}));

const refreshPermission = async (setup: PushSetup) =>
  usePermission.setState({ permission: await readPermission(setup) });

function useSetup(): PushSetup {
  const { t } = useTranslation();
  const webPushKey = useRead('GET /me/notification-settings').data?.webPushKey ?? null;
  return useMemo(() => {
    const ids = [...TOPICS, 'account'] as const;
    return {
      webPushKey,
      channels: ids.map((id) => ({ id, name: t(`notifications.topics.${id}`) })),
    };
  }, [t, webPushKey]);
}

export function usePushPermission() {
  const setup = useSetup();
  return { ...usePermission(), ask: () => askPermission().then(() => refreshPermission(setup)) };
}

/** A failure is made good at the next return to the app or of the network. */
const register = (token: string) =>
  services.data
    .call('PUT /me/push-token', { body: { token, platform: Platform.OS } })
    .catch(() => undefined);

/** Keeps the server's token for this device true. It never asks for the permission itself. */
export function usePushRegistration() {
  const { id } = useMe();
  const setup = useSetup();
  const active = useActive();
  const online = useOnline();
  const { permission } = usePermission();

  useEffect(() => {
    if (active) void refreshPermission(setup);
  }, [active, setup]);

  useEffect(() => {
    // The demo's outbox lists pushes by token, with no permission needed.
    if (services.demo && online) void register(`demo:${id}`);
    else if (active && online && permission === 'granted') return followToken(setup, register);
  }, [active, online, permission, setup, id]);
}
