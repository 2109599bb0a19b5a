import { useTranslation } from 'react-i18next';
import { services } from '@/data/services';
import { Banner } from '@/ui/Banner';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { BackgroundChoices } from './BackgroundChoices';
import { useDevice } from './device';
import { RecordingNotice } from './RecordingNotice';
import { Zones } from './Zones';

export function LocationScreen() {
  const { t } = useTranslation();
  const { access, recording } = useDevice();
  return (
    <Screen title={t('presence.title')} back="/settings">
      {services.demo && <Banner text={t('presence.simulated')} />}
      <RecordingNotice except={['privateZone', 'onlyWhileOpen']} />
      {recording && <Zones zones={recording.zones} />}
      {recording && access && (
        <Section title={t('presence.background.title')}>
          {access.background === 'unsupported' ? (
            <Text variant="small" color="muted">
              {t('presence.background.unsupported')}
            </Text>
          ) : (
            <BackgroundChoices nightPause={recording.nightPause} />
          )}
        </Section>
      )}
      <Section title={t('presence.sent.title')}>
        <Text variant="small" color="muted">
          {t('presence.sent.text')}
        </Text>
      </Section>
    </Screen>
  );
}
