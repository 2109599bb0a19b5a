import { View } from 'react-native';
import { radius } from '@/ui/tokens';
import { Touch } from '@/ui/Touch';
import type { MapMarker } from './types';

export function MarkerBody({ marker }: { marker: MapMarker }) {
  const { label, view, href, onPress, testID } = marker;
  return href || onPress ? (
    <Touch
      {...{ href, onPress, testID }}
      aria-label={label}
      style={{ borderRadius: radius.round, pointerEvents: 'auto' }}
    >
      {view}
    </Touch>
  ) : (
    <View role="img" aria-label={label} testID={testID} style={{ pointerEvents: 'none' }}>
      {view}
    </View>
  );
}
