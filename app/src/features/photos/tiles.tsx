import ImagePlus from 'lucide-react-native/icons/image-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/ui/Icon';
import { Photo } from '@/ui/Photo';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { Touch, type Press } from '@/ui/Touch';

export const Grid = ({ children }: { children: ReactNode }) => (
  <View style={useStyles().grid}>{children}</View>
);

interface PhotoTileProps {
  url: string;
  number: number;
  total: number;
  onPress: () => void;
}

export function PhotoTile({ url, number, total, onPress }: PhotoTileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.cell}>
      <Touch
        aria-label={t(number === 1 ? 'photos.mainOf' : 'photos.numbered', { number, total })}
        onPress={onPress}
        style={styles.tile}
      >
        <Photo url={url} label="" style={styles.photo} />
        <View style={styles.pencil}>
          <Icon icon={Pencil} size={12} />
        </View>
        <View style={styles.main}>
          {number === 1 && <Tag tone="teal" label={t('photos.main')} />}
        </View>
      </Touch>
    </View>
  );
}

export function AddTile({ alone, ...press }: Press & { alone: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.cell, alone && styles.wholeRow]}>
      <Touch
        {...press}
        aria-label={t('photos.add')}
        style={[styles.tile, styles.well, styles.add, alone && styles.landscape]}
      >
        <Icon icon={ImagePlus} color="teal" size={alone ? 48 : 32} />
        {alone && (
          <Text variant="strong" color="teal" center>
            {t('photos.add')}
          </Text>
        )}
      </Touch>
    </View>
  );
}

export function ProgressTile({ share }: { share: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = Math.round(share * 100);
  return (
    <View style={styles.cell}>
      <View
        accessible
        role="progressbar"
        aria-label={t('photos.sending')}
        aria-valuenow={percent}
        style={[styles.tile, styles.well]}
      >
        <Text variant="label" color="muted">
          {t('photos.percent', { percent })}
        </Text>
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { width: '33.33%', padding: space.xs },
  wholeRow: { width: '100%' },
  landscape: { aspectRatio: 3 / 2 },
  tile: { aspectRatio: 1, borderRadius: radius.card, backgroundColor: colors.sunken },
  photo: { flex: 1, borderRadius: radius.card },
  pencil: {
    position: 'absolute',
    top: space.xs,
    right: space.xs,
    padding: 6,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  main: { position: 'absolute', left: space.xs, bottom: space.xs },
  well: { alignItems: 'center', justifyContent: 'center', gap: space.sm },
  add: {
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.teal,
    backgroundColor: colors.tealSoft,
  },
  track: {
    width: '70%',
    height: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.line,
  },
  bar: { flex: 1, borderRadius: radius.round, backgroundColor: colors.teal },
}));
