import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Person } from '#core/people/contract.ts';
import { nameOf } from '#core/people/names.ts';
import { Photo } from '@/ui/Photo';
import { Stack } from '@/ui/Stack';
import { makeStyles } from '@/ui/theme';
import { radius, size } from '@/ui/tokens';
import { Touch } from '@/ui/Touch';

/** All of a Connection's photos: one large, and the rest to choose from. */
export function Gallery({ person }: { person: Person }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { photos } = person;
  const [chosen, setChosen] = useState(0);
  const shown = photos[chosen] ?? photos[0];
  const label = t('people.photoOf', { name: nameOf(person) });
  if (!shown) return null;
  return (
    <Stack gap="sm" style={styles.gallery}>
      <View style={styles.large}>
        <Photo url={shown.url} label={label} style={StyleSheet.absoluteFill} />
      </View>
      {photos.length > 1 && (
        <Stack row wrap gap="xs" justify="center" role="radiogroup" aria-label={t('people.photos')}>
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

const useStyles = makeStyles(({ colors }) => ({
  gallery: { width: '100%', maxWidth: 400 },
  large: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colors.sunken,
  },
  choice: {
    flex: 1,
    minWidth: size.target,
    maxWidth: 60,
    aspectRatio: 1,
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.card,
  },
  chosen: { borderColor: colors.teal },
  small: { flex: 1, borderRadius: radius.control, backgroundColor: colors.sunken },
}));
