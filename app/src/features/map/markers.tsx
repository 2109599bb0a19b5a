import type { Point } from '#core/geo.ts';
import type { Moment } from '#core/moments/contract.ts';
import type { Dot } from '#core/presence/contract.ts';
import { ACTIVITY_ICONS } from '@/features/moments/activities';
import { Pin } from '@/features/places/Pin';
import { i18n } from '@/i18n/i18n';
import { dayAndTime } from '@/i18n/times';
import type { MapMarker } from '@/platform/map/types';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import type { Group } from './arrange';
import { OwnMark, PeopleMark } from './Marks';
import { dotDistanceText, type Origin } from './nearby';

export const ownMarker = (point: Point): MapMarker => ({
  id: 'own',
  point,
  label: i18n.t('map.you'),
  view: <OwnMark />,
});

export function dotMarker(
  { point, items }: Group<Dot>,
  from: Origin,
  openGroup: () => void,
): MapMarker {
  const dot = items[0]!;
  const { id } = dot;
  const count = items.length;
  const marker = { id, point, view: <PeopleMark count={count} /> };
  const label = `${i18n.t('map.someone')}. ${dotDistanceText(from, dot)}`;
  return count === 1
    ? { ...marker, testID: 'dot', label, href: `/people/${id}` }
    : { ...marker, testID: 'group', label: i18n.t('map.people', { count }), onPress: openGroup };
}

export function pinMarker(
  { point, items }: Group<Moment>,
  now: number,
  openGroup: () => void,
): MapMarker {
  const { id, title, activity, startsAt, timeZone } = items[0]!;
  const count = items.length;
  const view = (
    <Pin>
      {count === 1 ? (
        <Icon icon={ACTIVITY_ICONS[activity]} color="onMarigold" />
      ) : (
        <Text variant="strong" color="onMarigold">
          {count}
        </Text>
      )}
    </Pin>
  );
  const marker = { id, point, view, standing: true };
  const when = dayAndTime(startsAt, now, timeZone);
  return count === 1
    ? {
        ...marker,
        testID: 'pin',
        label: i18n.t('map.pin', { title, when }),
        href: `/moments/${id}`,
      }
    : { ...marker, testID: 'group', label: i18n.t('map.moments', { count }), onPress: openGroup };
}
