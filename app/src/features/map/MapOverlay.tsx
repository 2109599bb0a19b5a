import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FreeNowButton } from '@/features/free/FreeNowButton';
import { ZoomButtons } from '@/features/places/ZoomButtons';
import { RecordingNotice } from '@/features/presence/RecordingNotice';
import { VisibilityPill } from '@/features/presence/VisibilityPill';
import { IconButton } from '@/ui/IconButton';
import { size, space } from '@/ui/tokens';
import type { useCamera } from './use-camera';

/** Who can see the member now, and anything that needs their attention. */
export function MapNotices({ brief, children }: { brief: boolean; children: ReactNode }) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.top}
      contentContainerStyle={styles.notices}
    >
      <VisibilityPill />
      <RecordingNotice brief={brief} except={['invisible']} />
      {children}
    </ScrollView>
  );
}

interface ControlsProps {
  view: ReturnType<typeof useCamera>;
  located: boolean;
}

export function MapControls({ view, located }: ControlsProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.bottom}>
      <View style={styles.middle}>
        <FreeNowButton />
      </View>
      <View style={styles.side}>
        <ZoomButtons camera={view.camera} onMove={view.move} />
        <IconButton
          kind="floating"
          icon={LocateFixed}
          label={located ? t('map.recentre') : t('map.recentreOnCity')}
          onPress={view.recentre}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  top: {
    zIndex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    flexGrow: 0,
    maxHeight: '64%',
  },
  notices: { gap: space.sm, padding: space.md, paddingBottom: space.xs },
  // The strip below is for the map's credit.
  bottom: {
    zIndex: 1,
    position: 'absolute',
    left: space.md + size.target + space.sm,
    right: space.md,
    bottom: space.xl,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  side: { width: size.target, gap: space.sm, paddingBottom: space.xs, pointerEvents: 'box-none' },
  middle: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
});
