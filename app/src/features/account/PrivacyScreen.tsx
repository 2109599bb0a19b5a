import Download from 'lucide-react-native/icons/download';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Person } from '#core/people/contract.ts';
import { useMe } from '@/data/me';
import { useNow } from '@/data/now';
import { useRead } from '@/data/read';
import { ProfileView } from '@/features/people/ProfileView';
import { PlaceMap } from '@/features/places/PlaceMap';
import { dayAndTime, fullDate } from '@/i18n/times';
import { Card } from '@/ui/Card';
import { Segmented } from '@/ui/fields/Segmented';
import { Loaded } from '@/ui/Loaded';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

function Views({ views }: { views: Person[] }) {
  const { t } = useTranslation();
  const [chosen, choose] = useState(0);
  const options = views.map(({ connected, crossings }, value) => ({
    value,
    label: connected ? t('account.privacy.connection') : String(crossings),
  }));
  const person = views[chosen];
  return (
    <>
      <Segmented
        label={t('account.privacy.as')}
        options={options}
        value={chosen}
        onChange={choose}
      />
      <Card>{person && <ProfileView person={person} />}</Card>
    </>
  );
}

function Held({ pings, oldestPingAt }: { pings: number; oldestPingAt: string | null }) {
  const { t } = useTranslation();
  const { address, birthDate, homeCity } = useMe();
  const now = useNow();
  const born = birthDate && t('account.privacy.birthDate', { date: fullDate(birthDate) });
  return (
    <Card flush>
      <Row
        icon={MapPin}
        title={t('account.privacy.pings', { count: pings })}
        subtitle={t('account.privacy.pingsKept')}
      >
        {!!oldestPingAt && (
          <Text variant="small">
            {t('account.privacy.oldest', { time: dayAndTime(oldestPingAt, now) })}
          </Text>
        )}
      </Row>
      <Row
        icon={Lock}
        title={t('account.privacy.neverShown')}
        subtitle={[address, born, homeCity?.name].filter(Boolean).join('\n')}
      />
      <Row icon={Download} title={t('account.privacy.all')} href="/settings/account" />
    </Card>
  );
}

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.privacy.title')} back="/settings">
      <Loaded read={useRead('GET /me/privacy', undefined, { staleTime: 0 })}>
        {({ views, dot, ...held }) => (
          <>
            <Views views={views} />
            <Section
              title={t('account.privacy.map')}
              hint={dot ? t('account.privacy.dot') : t('account.privacy.noDot')}
            >
              {dot && (
                <PlaceMap point={dot} label={t('account.privacy.map')} approximate color="teal" />
              )}
            </Section>
            <Section title={t('account.privacy.held')}>
              <Held {...held} />
            </Section>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
