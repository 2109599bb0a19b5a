import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import Eye from 'lucide-react-native/icons/eye';
import Flag from 'lucide-react-native/icons/flag';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPin from 'lucide-react-native/icons/map-pin';
import Radar from 'lucide-react-native/icons/radar';
import Shield from 'lucide-react-native/icons/shield';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '#core/languages.ts';
import { useMe } from '@/data/me';
import { signOut } from '@/features/auth/sign-out';
import { InboxButton } from '@/features/notifications/InboxButton';
import { VisibilityPill } from '@/features/presence/VisibilityPill';
import { currentLanguage } from '@/i18n/i18n';
import { chooseLanguage, LANGUAGE_NAMES } from '@/i18n/language';
import { Avatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Segmented } from '@/ui/fields/Segmented';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { LegalLinks } from './LegalLinks';

const GROUPS = [
  {
    name: 'privacy',
    rows: [
      { title: 'account.privacy.title', icon: Eye, href: '/settings/privacy' },
      { title: 'presence.title', icon: MapPin, href: '/settings/location' },
      { title: 'moderation.blocked.title', icon: Ban, href: '/settings/blocked' },
      { title: 'moderation.someone.title', icon: Flag, href: '/report' },
    ],
  },
  {
    name: 'activity',
    rows: [
      { title: 'history.title', icon: BookOpen, href: '/history' },
      { title: 'notifications.settings', icon: Bell, href: '/settings/notifications' },
      { title: 'moments.alerts.title', icon: Radar, href: '/settings/alerts' },
    ],
  },
  {
    name: 'account',
    rows: [
      { title: 'account.signIns.title', icon: Smartphone, href: '/settings/sign-ins' },
      { title: 'account.title', icon: UserRound, href: '/settings/account' },
    ],
  },
] as const;

export function SettingsScreen() {
  const { t } = useTranslation();
  const me = useMe();
  return (
    <Screen title={t('common.tabs.settings')} actions={<InboxButton />}>
      <Card flush>
        <Row
          href="/settings/profile"
          leading={<Avatar url={me.photos[0]?.url} size={64} />}
          title={me.firstName}
          subtitle={t('profile.edit')}
        />
        {me.moderator && (
          <Row
            href="/moderation"
            icon={Shield}
            tone="marigold"
            title={t('moderation.console.title')}
          />
        )}
      </Card>
      <Section title={t('presence.visibility')}>
        <VisibilityPill />
      </Section>
      {GROUPS.map((group) => (
        <Section key={group.name} title={t(`settings.groups.${group.name}`)}>
          <Card flush>
            {group.rows.map(({ title, ...row }) => (
              <Row key={title} {...row} title={t(title)} />
            ))}
          </Card>
        </Section>
      ))}
      <Section title={t('settings.language')}>
        <Segmented
          hideLabel
          label={t('settings.language')}
          value={currentLanguage()}
          options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          onChange={chooseLanguage}
        />
      </Section>
      <Button kind="quietDanger" icon={LogOut} label={t('auth.signOut.action')} onPress={signOut} />
      <LegalLinks centred pages={['terms', 'privacy', 'child-safety']} />
    </Screen>
  );
}
