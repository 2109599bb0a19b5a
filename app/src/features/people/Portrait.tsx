import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Person } from '#core/people/contract.ts';
import { nameOf } from '#core/people/names.ts';
import { Celebration } from '@/ui/Celebration';
import { Photo } from '@/ui/Photo';
import { Stack } from '@/ui/Stack';
import { makeStyles } from '@/ui/theme';
import { radius, size } from '@/ui/tokens';
import { Touch } from '@/ui/Touch';
import { PersonAvatar } from './PersonAvatar';

const RING = 168;
const PHOTO = 240;

interface Props {
  person: Person;
  occasion: string | undefined;
}

/** All of a Connection's photos: one large, and the rest to choose from. */
function Photos({ person, occasion }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { photos } = person;
  const [chosen, setChosen] = useState(0);
  const shown = photos[chosen] ?? photos[0];
  const label = t('people.photoOf', { name: nameOf(person) });
  if (!shown) return null;
  return (
    <Stack gap="sm" align="center">
      <Celebration occasion={occasion} size={PHOTO}>
        <Photo url={shown.url} label={label} style={styles.large} />
      </Celebration>
      {photos.length > 1 && (
        <Stack
          row
          wrap
          gap="xs"
          role="radiogroup"
          aria-label={t('people.photos')}
          style={styles.choices}
        >
          {photos.map((photo, index) => (
            <Touch
              key={photo.url}
              role="radio"
              aria-checked={photo === shown}
              aria-label={t('people.photoNumber', { number: index + 1, of: photos.length })}
              onPress={() => setChosen(index)}
              style={[styles.choice, photo === shown && styles.chosen]}
            >
              <Photo small url={photo.url} label="" style={styles.small} />
            </Touch>
          ))}
        </Stack>
      )}
    </Stack>
  );
}

export function Portrait({ person, occasion }: Props) {
  const { t } = useTranslation();
  if (person.connected) return <Photos person={person} occasion={occasion} />;
  const label = person.photos[0]?.blurred
    ? t('people.blurredPhoto')
    : t('people.photoOf', { name: nameOf(person) });
  return (
    <View accessible role="img" aria-label={label} style={{ alignSelf: 'center' }}>
      <Celebration occasion={occasion} size={RING}>
        <PersonAvatar person={person} size={RING} />
      </Celebration>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  large: { width: PHOTO, height: PHOTO, borderRadius: PHOTO / 6, backgroundColor: colors.sunken },
  choices: { alignSelf: 'stretch', justifyContent: 'center' },
  choice: {
    width: size.target,
    height: size.target,
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.card,
  },
  chosen: { borderColor: colors.teal },
  small: { flex: 1, borderRadius: radius.control, backgroundColor: colors.sunken },
}));
