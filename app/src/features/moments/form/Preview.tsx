import { useWatch, type Control } from 'react-hook-form';
import type { WallTime } from '#core/moments/wall-time.ts';
import { useNow } from '@/data/now';
import { dayTitle } from '@/i18n/times';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { useWide } from '@/ui/theme';
import { Poster } from '../Poster';
import { zoneOf, type MomentValues } from './values';

interface Props {
  control: Control<MomentValues>;
  start: WallTime;
  proposedTitle: string;
}

/** The Moment as it will be published, redrawn with every choice. */
export function Preview({ control, start: { day, time }, proposedTitle }: Props) {
  const [activity, title, place] = useWatch({ control, name: ['activity', 'title', 'place'] });
  const facts = [dayTitle(day, useNow(), zoneOf(place)), time, place?.name];
  return (
    <Stack>
      <Poster activity={activity} time={time} height={useWide() ? 184 : 124} />
      <Stack gap="xs">
        <Text variant="label" color="amber">
          {facts.filter(Boolean).join(' · ')}
        </Text>
        <Text variant="title">{title.trim() || proposedTitle}</Text>
      </Stack>
    </Stack>
  );
}
