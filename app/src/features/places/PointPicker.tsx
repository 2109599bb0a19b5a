import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Point } from '#core/geo.ts';
import { useBrowsePoint, usePosition } from '@/features/presence/use-position';
import type { Camera } from '@/platform/map/types';
import { Card } from '@/ui/Card';
import { Field, type ValueProps } from '@/ui/fields/Field';
import { space } from '@/ui/tokens';
import { ringsAround } from './distances';
import { PIN, Pin } from './Pin';
import { TownMap } from './TownMap';
import { ZoomButtons } from './ZoomButtons';

/** Close enough for side streets to have their names. */
const SIDE_STREETS_ZOOM = 15;

interface Props extends ValueProps<Point> {
  areas?: Point[][];
}

/** A map that moves under a fixed pin. The point may be a home, so the server is not asked about it. */
export function PointPicker({ value, onChange, areas, ...field }: Props) {
  const { t } = useTranslation();
  const { point: own, source } = usePosition();
  const [zoom, setZoom] = useState(SIDE_STREETS_ZOOM);
  const camera = { centre: value, zoom };

  function move(moved: Camera) {
    setZoom(moved.zoom);
    onChange(moved.centre);
  }

  return (
    <Field hint={t('places.pin.how')} {...field}>
      <Card flush style={styles.frame}>
        <TownMap
          label={field.label}
          camera={camera}
          onMove={move}
          onPress={onChange}
          areas={areas?.map((outline) => ({ outline, color: 'teal' }))}
          rings={own ? ringsAround(own, source === 'device' ? 'walk' : 'distance') : undefined}
          namesAround={useBrowsePoint()}
        />
        <View style={styles.pin}>
          <Pin color={areas ? 'teal' : 'marigold'} />
        </View>
        <ZoomButtons camera={camera} onMove={move} style={styles.zoom} />
      </Card>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { height: 260 },
  pin: {
    position: 'absolute',
    left: '50%',
    bottom: '50%',
    marginLeft: -PIN.width / 2,
    pointerEvents: 'none',
  },
  zoom: { position: 'absolute', top: space.sm, right: space.sm },
});
