import { Linking } from 'react-native';
import type { Moment } from '#core/moments/contract.ts';
import { sharePath } from '#core/moments/nearby.ts';
import { services } from '@/data/services';
import { currentLanguage, i18n } from '@/i18n/i18n';
import { clockTime, dayOf, fullDate } from '@/i18n/times';
import { directionsLink, mapLink } from '@/platform/directions';
import { saveFile } from '@/platform/save-file';
import { shareText } from '@/platform/share';
import { toast } from '@/ui/toast';

async function share(text: string) {
  if ((await shareText(text)) === 'copied') toast(i18n.t('moments.copied'));
}

/** It names the language, since a messenger asks for its preview in none. */
export const shareLink = ({ id }: Moment) =>
  share(`${services.serverUrl}${sharePath(id)}?lang=${currentLanguage()}`);

/** The date is written out, since the friend may read it on another day. */
export function tellFriend(moment: Moment) {
  const { title, placeName, startsAt, endsAt, timeZone } = moment;
  const plan = i18n.t('moments.more.friendMessage', {
    title,
    place: placeName,
    date: fullDate(dayOf(startsAt, timeZone)),
    from: clockTime(startsAt, timeZone),
    to: clockTime(endsAt, timeZone),
  });
  return share(`${plan}\n${mapLink(moment)}`);
}

export const openDirections = (moment: Moment) => Linking.openURL(directionsLink(moment));

export async function addToCalendar({ id }: Moment) {
  const bytes = await services.data.call('GET /moments/:id/calendar.ics', { params: { id } });
  await saveFile({ bytes, name: 'moment.ics', type: 'text/calendar' });
}
