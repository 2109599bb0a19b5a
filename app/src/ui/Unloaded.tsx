import CloudOff from 'lucide-react-native/icons/cloud-off';
import Compass from 'lucide-react-native/icons/compass';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isGone } from '@/data/failures';
import { failureText } from '@/i18n/errors';
import { Empty } from './Empty';
import { goBack } from './go-back';
import { makeStyles } from './theme';
import { radius, space } from './tokens';

function Placeholder() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {[1, 0.7, 0.4].map((opacity) => (
        <View key={opacity} style={[styles.row, { opacity }]}>
          <View style={[styles.shape, styles.face]} />
          <View style={styles.lines}>
            <View style={[styles.shape, { width: '40%' }]} />
            <View style={[styles.shape, { width: '75%' }]} />
          </View>
        </View>
      ))}
    </View>
  );
}

export function Gone() {
  const { t } = useTranslation();
  return (
    <Empty
      icon={Compass}
      tone="neutral"
      title={t('common.gone.title')}
      text={t('common.gone.text')}
      action={{ label: t('common.gone.leave'), onPress: () => goBack() }}
    />
  );
}

/** Stands in for an answer that has not come: it is loading, it failed, or it is gone. */
export function Unloaded({ error, retry }: { error: Error | null; retry: () => unknown }) {
  const { t } = useTranslation();
  if (!error) return <Placeholder />;
  if (isGone(error)) return <Gone />;
  return (
    <Empty
      icon={CloudOff}
      tone="neutral"
      title={t('common.notLoaded')}
      text={failureText(error)}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.lg },
  lines: { flex: 1, gap: space.sm },
  shape: { height: space.md, borderRadius: radius.round, backgroundColor: colors.sunken },
  face: { width: 48, height: 48 },
}));
