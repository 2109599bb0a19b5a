import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { ZOOMS, type Camera } from '@/platform/map/types';
import { IconButton } from '@/ui/IconButton';
import { makeStyles } from '@/ui/theme';
import { radius, shadow } from '@/ui/tokens';

interface Props {
  camera: Camera;
  onMove: (camera: Camera) => void;
  style?: ViewProps['style'];
}

export function ZoomButtons({ camera, onMove, style }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const zoomBy = (steps: number) => () =>
    onMove({ ...camera, zoom: Math.max(ZOOMS.min, Math.min(ZOOMS.max, camera.zoom + steps)) });
  return (
    <View style={[styles.pair, style]}>
      <IconButton repeatable icon={Plus} label={t('places.zoomIn')} onPress={zoomBy(1)} />
      <IconButton repeatable icon={Minus} label={t('places.zoomOut')} onPress={zoomBy(-1)} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pair: {
    borderRadius: radius.round,
    backgroundColor: colors.card,
    boxShadow: `0 0 0 1px ${colors.line}, ${shadow.floating}`,
  },
}));
