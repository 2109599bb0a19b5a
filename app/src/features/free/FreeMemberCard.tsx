import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '#core/api-error.ts';
import type { FreeMember } from '#core/free/contract.ts';
import type { Venue } from '#core/moments/contract.ts';
import { nameOf } from '#core/people/names.ts';
import { act } from '@/data/act';
import { ACTIVITY_ICONS } from '@/features/moments/activities';
import { PersonRow } from '@/features/people/PersonRow';
import { nameAndAge } from '@/features/people/words';
import { clockTime } from '@/i18n/times';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { IconTile } from '@/ui/Icon';
import { Stack } from '@/ui/Stack';
import { space } from '@/ui/tokens';
import { Meeting } from './Meeting';
import { MeetSheet } from './MeetSheet';

export function FreeMemberCard({
  member: { person, activity, until, meeting },
}: {
  member: FreeMember;
}) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const name = nameOf(person);

  async function meet(venue?: Venue) {
    try {
      await act('POST /free/:id/meet', { params: { id: person.id }, body: { venue } });
      setChoosing(false);
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'no_place_between')) throw error;
      setChoosing(true);
    }
  }

  return (
    <Card flush>
      <PersonRow
        person={person}
        title={nameAndAge(person)}
        subtitle={t('free.activityUntil', {
          activity: t(`moments.activities.${activity}`),
          time: clockTime(until),
        })}
        trailing={<IconTile icon={ACTIVITY_ICONS[activity]} tone="marigold" />}
      />
      {meeting ? (
        <Meeting key={meeting.momentId} {...meeting} name={name} />
      ) : (
        <Stack row wrap gap="xs" justify="flex-end" style={{ padding: space.md, paddingTop: 0 }}>
          <Button
            small
            kind="quiet"
            label={t('free.place.choose')}
            onPress={() => setChoosing(true)}
          />
          <Button
            small
            kind="marigold"
            label={t('free.meet')}
            spokenLabel={t('free.meetWith', { name })}
            onPress={() => meet()}
          />
        </Stack>
      )}
      {choosing && (
        <MeetSheet personId={person.id} send={meet} onClose={() => setChoosing(false)} />
      )}
    </Card>
  );
}
