import Coffee from 'lucide-react-native/icons/coffee';
import Footprints from 'lucide-react-native/icons/footprints';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Row } from '@/ui/Row';
import { makeStyles } from '@/ui/theme';
import { size, space } from '@/ui/tokens';
import { Neighbourhood } from './Neighbourhood';

const PROMISES = [
  { name: 'crossings', icon: Footprints, tone: 'teal' },
  { name: 'moments', icon: Coffee, tone: 'marigold' },
  { name: 'consent', icon: ShieldCheck, tone: 'teal' },
] as const;

/** Says what Proximity is, beside sign-in and onboarding in a wide window. */
export function Showcase() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="complementary" style={styles.panel}>
      <ScrollView contentContainerStyle={styles.content}>
        <Neighbourhood />
        <View style={styles.promises}>
          {PROMISES.map(({ name, ...look }) => (
            <Row
              key={name}
              {...look}
              title={t(`common.promises.${name}.title`)}
              subtitle={t(`common.promises.${name}.text`)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panel: {
    flex: 1,
    borderLeftWidth: 1,
    borderLeftColor: colors.line,
    backgroundColor: colors.card,
  },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: size.narrowColumn + 2 * space.xl,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.xl,
    padding: space.xl,
  },
  promises: { marginHorizontal: -space.lg },
}));
