import Footprints from 'lucide-react-native/icons/footprints';
import Handshake from 'lucide-react-native/icons/handshake';
import Sprout from 'lucide-react-native/icons/sprout';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Person } from '#core/people/contract.ts';
import { nameOf } from '#core/people/names.ts';
import type { Interest } from '#core/profile/interests.ts';
import { Pop } from '@/ui/motion';
import { Section } from '@/ui/Section';
import { Stack } from '@/ui/Stack';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { Gallery } from './Gallery';
import { compareInterests, InterestTags } from './InterestTags';
import { ageOf } from './words';
import { PersonAvatar } from './PersonAvatar';

function Portrait({ person }: { person: Person }) {
  const { t } = useTranslation();
  if (person.connected) return <Gallery person={person} />;
  const label = person.photos[0]?.blurred
    ? t('people.blurredPhoto')
    : t('people.photoOf', { name: nameOf(person) });
  return (
    <View accessible role="img" aria-label={label}>
      <PersonAvatar person={person} size={184} />
    </View>
  );
}

interface Props {
  person: Person;
  /** The viewer's, so that those in common stand out. */
  viewerInterests?: Interest[];
}

/** Shows whichever fields the server revealed. */
export function ProfileView({ person, viewerInterests }: Props) {
  const { t } = useTranslation();
  const { connected, crossings, bio, languages = [] } = person;
  const interests = compareInterests(person.interests, viewerInterests);
  const inCommon = interests.shared.length;
  return (
    <Stack gap="xl">
      <Stack>
        <Pop value={`${connected} ${crossings}`} style={{ alignItems: 'center' }}>
          <Portrait person={person} />
        </Pop>
        <View>
          <Text variant="display" level={2} center>
            {nameOf(person)}
          </Text>
          <Text color="muted" center>
            {ageOf(person)}
          </Text>
        </View>
        <Stack row wrap gap="sm" justify="center" aria-live="polite">
          {connected && <Tag large tone="teal" icon={Handshake} label={t('people.connected')} />}
          {crossings > 0 && (
            <Tag large icon={Footprints} label={t('crossings.count', { count: crossings })} />
          )}
          {person.newInTown && (
            <Tag large tone="marigold" icon={Sprout} label={t('people.newInTown')} />
          )}
        </Stack>
      </Stack>
      {!!bio && (
        <Section title={t('people.about')}>
          <Text selectable>{bio}</Text>
        </Section>
      )}
      {!!person.interests?.length && (
        <Section
          title={t('profile.fields.interests')}
          hint={inCommon ? t('people.inCommon', { count: inCommon }) : undefined}
        >
          <InterestTags {...interests} />
        </Section>
      )}
      {languages.length > 0 && (
        <Section title={t('people.languages')}>
          <Text>{languages.map((code) => t(`profile.languages.${code}`)).join(' · ')}</Text>
        </Section>
      )}
    </Stack>
  );
}
