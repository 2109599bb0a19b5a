import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import type { Interest } from '#core/profile/interests.ts';
import { Stack } from '@/ui/Stack';
import { Tag } from '@/ui/Tag';

export interface Interests {
  /** Those that the viewer has too. */
  shared: Interest[];
  others: Interest[];
}

export const compareInterests = (theirs: Interest[] = [], mine: Interest[] = []): Interests => ({
  shared: theirs.filter((interest) => mine.includes(interest)),
  others: theirs.filter((interest) => !mine.includes(interest)),
});

export function InterestTags({ shared, others }: Interests) {
  const { t } = useTranslation();
  return (
    <Stack row wrap gap="sm">
      {shared.map((name) => (
        <Tag key={name} large tone="teal" icon={Sparkles} label={t(`profile.interests.${name}`)} />
      ))}
      {others.map((name) => (
        <Tag key={name} large label={t(`profile.interests.${name}`)} />
      ))}
    </Stack>
  );
}
