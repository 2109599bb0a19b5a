import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Crossing } from '#core/crossings/contract.ts';
import type { Interest } from '#core/profile/interests.ts';
import { compareInterests } from '@/features/people/InterestTags';
import { PersonRow } from '@/features/people/PersonRow';
import { nameAndAge, nextReveal } from '@/features/people/words';
import { capitalize, dayName } from '@/i18n/times';
import { Text } from '@/ui/Text';
import { todayAtLatest } from './past-day';

interface Props {
  crossing: Crossing;
  viewerInterests: Interest[];
  now: number;
}

export const CrossingRow = memo(function CrossingRow({ crossing, viewerInterests, now }: Props) {
  const { t } = useTranslation();
  const { person, count, lastDay, placeCategory } = crossing;
  const { shared, others } = compareInterests(person.interests, viewerInterests);
  const named = (interests: Interest[]) => interests.map((name) => t(`profile.interests.${name}`));
  const progress = person.connected ? t('people.connected') : nextReveal(person);
  return (
    <PersonRow
      person={person}
      title={nameAndAge(person)}
      titleLines={2}
      aside={capitalize(dayName(todayAtLatest(lastDay, now), now))}
      subtitle={`${t('crossings.count', { count })} · ${t(`crossings.places.${placeCategory}`)}`}
      trailing={false}
    >
      {!!person.interests?.length && (
        <Text variant="small" color="muted" numberOfLines={1}>
          <Text variant="label">{named(shared).join(', ')}</Text>
          {shared.length > 0 && others.length > 0 && ', '}
          {named(others).join(', ')}
        </Text>
      )}
      {!!person.bio && (
        <Text variant="small" color="muted" numberOfLines={1}>
          {person.bio}
        </Text>
      )}
      {!!progress && (
        <Text variant="caption" color="teal">
          {progress}
        </Text>
      )}
    </PersonRow>
  );
});
