import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { distance } from '#core/geo.ts';
import { inTurn } from '#core/in-turn.ts';
import type { Alerts } from '#core/moments/contract.ts';
import { NEARBY } from '#core/moments/nearby.ts';
import { useRead } from '@/data/read';
import { services } from '@/data/services';
import { useBrowsePoint } from '@/features/presence/use-position';
import { Banner } from '@/ui/Banner';
import { Card } from '@/ui/Card';
import { Chips } from '@/ui/fields/Chips';
import { Switch } from '@/ui/fields/Switch';
import { Loaded } from '@/ui/Loaded';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { useActivityOptions } from './activities';
import { showAtOnce } from './show-at-once';

/** From this far, the saved area is no longer "near me". */
const MOVED_M = 1000;

const inOrder = inTurn();

/** Shows the choice at once, so that a quick second tap builds on the first. */
const save = (body: Partial<Alerts>) =>
  showAtOnce<Alerts>(
    ['GET /me/alerts'],
    (alerts) => void Object.assign(alerts, body),
    () => inOrder(() => services.data.call('PUT /me/alerts', { body })),
  );

function Choices({ alerts }: { alerts: Alerts }) {
  const { t } = useTranslation();
  const here = useBrowsePoint();
  const watching = alerts.activities.length > 0;
  const elsewhere = here && (!alerts.point || distance(here, alerts.point) > MOVED_M);
  return (
    <>
      <Section
        title={t('moments.alerts.nearby')}
        hint={t('moments.alerts.nearbyHint', { most: NEARBY.alertsPerDay })}
      >
        <Chips
          hideLabel
          label={t('moments.alerts.nearby')}
          tone="marigold"
          options={useActivityOptions()}
          value={alerts.activities}
          onChange={(activities) => save({ activities, point: watching ? alerts.point : here })}
        />
      </Section>
      {watching && elsewhere && (
        <Banner
          icon={MapPin}
          text={t('moments.alerts.elsewhere')}
          action={{
            label: t('moments.alerts.useHere'),
            onPress: () => save({ point: here }),
          }}
        />
      )}
      {!here && !alerts.point && (
        <Banner tone="marigold" icon={MapPin} text={t('moments.nearby.nowhereText')} />
      )}
      <Card>
        <Switch
          label={t('moments.alerts.friends')}
          hint={t('moments.alerts.friendsHint')}
          value={alerts.friendsFree}
          onChange={(friendsFree) => save({ friendsFree })}
        />
      </Card>
    </>
  );
}

export function AlertsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('moments.alerts.title')} back="/settings">
      <Loaded read={useRead('GET /me/alerts')}>{(alerts) => <Choices alerts={alerts} />}</Loaded>
    </Screen>
  );
}
