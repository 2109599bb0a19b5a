import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Moment } from '#core/moments/contract.ts';
import { isOver } from '#core/moments/lifecycle.ts';
import { useNow } from '@/data/now';
import { PlaceMap } from '@/features/places/PlaceMap';
import { dayOf, dayTitle, duration } from '@/i18n/times';
import { Card } from '@/ui/Card';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Row';
import { space } from '@/ui/tokens';
import { foreignZone } from '../days';
import { hoursOf } from '../words';
import { addToCalendar, openDirections } from './other-apps';

/** When and where. */
export function Facts({ moment }: { moment: Moment }) {
  const { t } = useTranslation();
  const now = useNow();
  const { timeZone, placeName, approximate, state, lat, lng } = moment;
  const [startsAt, endsAt] = [Date.parse(moment.startsAt), Date.parse(moment.endsAt)];
  const city = foreignZone(startsAt, timeZone);
  const over = isOver(state);
  // A cancelled Moment's file takes the event off the calendar.
  const calendar = moment.myState === 'accepted' && state !== 'ended' && (
    <IconButton
      kind="secondary"
      icon={CalendarPlus}
      label={over ? t('moments.updateCalendar') : t('moments.addToCalendar')}
      onPress={() => addToCalendar(moment)}
    />
  );
  const directions = !approximate && !over && (
    <IconButton
      kind="secondary"
      icon={Navigation}
      label={t('moments.directions')}
      onPress={() => openDirections(moment)}
    />
  );
  return (
    <Card flush>
      <Row
        icon={CalendarDays}
        tone="neutral"
        title={dayTitle(dayOf(startsAt, timeZone), now, timeZone)}
        subtitle={`${hoursOf(moment)} · ${city ? t('moments.zone', { city }) : duration(endsAt - startsAt)}`}
        trailing={calendar}
      />
      {!!placeName && (
        <Row
          icon={MapPin}
          tone="neutral"
          title={placeName}
          subtitle={approximate ? t('moments.approximate') : undefined}
          trailing={directions}
        />
      )}
      {!over && (
        <View style={{ padding: space.sm, paddingTop: space.xs }}>
          <PlaceMap point={{ lat, lng }} label={placeName} approximate={approximate} />
        </View>
      )}
    </Card>
  );
}
