import Footprints from 'lucide-react-native/icons/footprints';
import Handshake from 'lucide-react-native/icons/handshake';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { nameOf } from '#core/people/names.ts';
import { Stack } from '@/ui/Stack';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { useWide } from '@/ui/theme';
import { space } from '@/ui/tokens';
import { AboutSections } from './AboutSections';
import { Portrait } from './Portrait';
import { ageOf } from './words';

interface Props extends ComponentProps<typeof AboutSections> {
  nameLevel?: 1 | 2;
  /** A reveal to celebrate. */
  occasion?: string;
  /** What follows the fields. In a wide window, both then stand beside the photo. */
  children?: ReactNode;
}

/** Shows whichever fields the server revealed. */
export function ProfileView({ person, viewerInterests, nameLevel = 2, occasion, children }: Props) {
  const { t } = useTranslation();
  const beside = useWide() && !!children;
  const { connected, crossings } = person;
  const about = <AboutSections person={person} viewerInterests={viewerInterests} />;
  return (
    <Stack gap="xl" style={beside && styles.columns}>
      <Stack style={beside && styles.side}>
        <Portrait person={person} occasion={occasion} />
        <View>
          <Text variant="display" level={nameLevel} center>
            {nameOf(person)}
          </Text>
          <Text color="muted" center>
            {ageOf(person)}
          </Text>
        </View>
        <Stack row wrap gap="xs" justify="center" aria-live="polite">
          {connected && <Tag tone="teal" icon={Handshake} label={t('people.connected')} />}
          {crossings > 0 && (
            <Tag icon={Footprints} label={t('crossings.count', { count: crossings })} />
          )}
          {person.newInTown && <Tag tone="marigold" icon={Sprout} label={t('people.newInTown')} />}
        </Stack>
      </Stack>
      {children ? (
        <Stack gap="xl" grow={beside}>
          {about}
          {children}
        </Stack>
      ) : (
        about
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: space.xxl, paddingTop: space.lg },
  side: { width: 284 },
});
