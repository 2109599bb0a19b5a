import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { services } from '@/data/services';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { size, space } from '@/ui/tokens';
import { Touch } from '@/ui/Touch';

type LegalPage = 'terms' | 'privacy' | 'child-safety';

/** Opens the server's own pages, in the browser. */
export function LegalLinks({ pages, centred }: { pages: LegalPage[]; centred?: boolean }) {
  const { t, i18n } = useTranslation();
  return (
    <Stack row wrap gap="none" justify={centred ? 'center' : undefined} style={styles.links}>
      {pages.map((page) => (
        <Touch
          key={page}
          style={styles.link}
          onPress={() =>
            Linking.openURL(`${services.serverUrl}/legal/${page}?lang=${i18n.language}`)
          }
        >
          <Text variant="label" color="teal" style={styles.label}>
            {t(`settings.legal.${page}`)}
          </Text>
        </Touch>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  links: { columnGap: space.lg },
  link: { minHeight: size.target, maxWidth: '100%', justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});
