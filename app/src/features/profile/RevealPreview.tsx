import { useTranslation } from 'react-i18next';
import { nameOf } from '#core/people/names.ts';
import { ABOUT } from '#core/profile/about.ts';
import { useRead } from '@/data/read';
import { PersonAvatar } from '@/features/people/PersonAvatar';
import { Card } from '@/ui/Card';
import { Appear } from '@/ui/motion';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

/** The member's own face and name coming clear, as the server gives them to others. */
export function RevealPreview() {
  const { t } = useTranslation();
  const views = useRead('GET /me/privacy').data?.views;
  if (!views) return null;
  // Later tiers change neither.
  const stages = views.filter(({ tier }) => tier <= ABOUT.firstName.tier);
  return (
    <Appear>
      <Card>
        <Text variant="label" level={2}>
          {t('profile.onboarding.photo.preview')}
        </Text>
        <Stack row wrap gap="sm" align="flex-start" justify="space-evenly">
          {stages.map((person) => (
            <Stack key={person.tier} gap="xs" align="center" style={{ maxWidth: '100%' }}>
              <PersonAvatar person={person} size={88} />
              <Text variant="label" center>
                {nameOf(person)}
              </Text>
              <Text variant="caption" color="muted" center>
                {t('crossings.count', { count: person.crossings })}
              </Text>
            </Stack>
          ))}
        </Stack>
      </Card>
    </Appear>
  );
}
