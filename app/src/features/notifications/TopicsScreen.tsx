import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { TOPICS } from '#core/notifications/kinds.ts';
import { act } from '@/data/act';
import { useRead } from '@/data/read';
import { openSettingsAction } from '@/features/settings/open-settings';
import { Banner } from '@/ui/Banner';
import { Card } from '@/ui/Card';
import { Switch } from '@/ui/fields/Switch';
import { Loaded } from '@/ui/Loaded';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { PushPrompt } from './PushPrompt';
import { usePushPermission } from './use-push';

export function TopicsScreen() {
  const { t } = useTranslation();
  const settings = useRead('GET /me/notification-settings');
  return (
    <Screen title={t('notifications.settings')} back="/settings">
      <PushPrompt />
      <NoPush hasWebPush={!!settings.data?.webPushKey} />
      <Loaded read={settings}>
        {({ muted }) => (
          <Section title={t('notifications.tellMe')} hint={t('notifications.stillInInbox')}>
            <Card>
              {TOPICS.map((topic) => (
                <Switch
                  key={topic}
                  label={t(`notifications.topics.${topic}`)}
                  value={!muted.includes(topic)}
                  onChange={(on) => act('PUT /me/notification-settings', { body: { topic, on } })}
                />
              ))}
            </Card>
          </Section>
        )}
      </Loaded>
    </Screen>
  );
}

function NoPush({ hasWebPush }: { hasWebPush: boolean }) {
  const { t } = useTranslation();
  const { permission } = usePushPermission();
  const inBrowser = Platform.OS === 'web';
  if (permission === 'unsupported') {
    const why = inBrowser && hasWebPush ? 'install' : 'unsupported';
    return <Banner tone="neutral" icon={BellOff} text={t(`notifications.push.${why}`)} />;
  }
  if (permission !== 'denied') return null;
  return (
    <Banner
      tone="marigold"
      icon={BellOff}
      text={t(`notifications.push.${inBrowser ? 'deniedInBrowser' : 'denied'}`)}
      action={inBrowser ? undefined : openSettingsAction()}
    />
  );
}
