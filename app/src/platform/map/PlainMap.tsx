import { Fragment, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Polygon, Text as SvgText } from 'react-native-svg';
import type { Point } from '#core/geo.ts';
import { useTheme } from '@/ui/theme';
import { font } from '../typeface';
import { MarkerBody } from './MarkerBody';
import { pointsPerMetre, toPoint, toSpot, type Spot } from './projection';
import type { MapProps } from './types';

const { fontFamily, fontSize } = font(600, 12, 16);
const lettering = { fontFamily, fontSize, textAnchor: 'middle' } as const;
const NAME_ROOM = { x: 130, y: 24 };
const LETTER_WIDTH = 7;

/**
 * Rings, names and markers with no map engine under them: for Android without a Google Maps key,
 * and for a browser without WebGL. A tap moves it.
 */
export function PlainMap({
  label,
  camera,
  onMove,
  onPress,
  markers,
  rings,
  areas,
  places,
}: MapProps) {
  const { colors } = useTheme();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });

  function spotOf(point: Point): Spot {
    const { x, y } = toSpot(camera, point);
    return { x: x + width / 2, y: y + height / 2 };
  }

  function press({ nativeEvent: { locationX, locationY } }: GestureResponderEvent) {
    const point = toPoint(camera, { x: locationX - width / 2, y: locationY - height / 2 });
    if (onPress) onPress(point);
    else onMove?.({ ...camera, centre: point });
  }

  const isInside = ({ x, y }: Spot, margin = { x: 0, y: 0 }) =>
    Math.min(x, width - x) >= margin.x && Math.min(y, height - y) >= margin.y;

  const names: (Spot & { name: string })[] = [];
  for (const place of places ?? []) {
    const { x, y } = spotOf(place);
    const fits = names.every(
      (other) => Math.abs(other.x - x) > NAME_ROOM.x || Math.abs(other.y - y) > NAME_ROOM.y,
    );
    const margin = { x: (place.name.length * LETTER_WIDTH) / 2, y: NAME_ROOM.y };
    if (fits && isInside({ x, y }, margin)) names.push({ x, y, name: place.name });
  }

  const inSight = markers?.filter(({ point }) => isInside(spotOf(point)));

  return (
    <View
      role="group"
      aria-label={label}
      testID="plain-map"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={[styles.map, { backgroundColor: colors.land }]}
    >
      <Svg aria-hidden width={width} height={height}>
        {rings?.map((ring) => {
          const { x, y } = spotOf(ring.centre);
          const r = ring.radiusM * pointsPerMetre(camera);
          return (
            <Fragment key={ring.radiusM}>
              <Circle cx={x} cy={y} r={r} fill="none" stroke={colors.teal} strokeOpacity={0.3} />
              <SvgText {...lettering} x={x} y={y - r - 6} fill={colors.teal}>
                {ring.label}
              </SvgText>
            </Fragment>
          );
        })}
        {areas?.map(({ outline, color }) => {
          const points = outline
            .map(spotOf)
            .map(({ x, y }) => `${x},${y}`)
            .join(' ');
          return (
            <Polygon
              key={points}
              points={points}
              fill={colors[color]}
              fillOpacity={0.2}
              stroke={colors[color]}
            />
          );
        })}
        {names.map(({ x, y, name }) => (
          <Fragment key={`${x},${y}`}>
            <Circle cx={x} cy={y} r={3} fill={colors.outline} />
            <SvgText {...lettering} x={x} y={y + 18} fill={colors.muted}>
              {name}
            </SvgText>
          </Fragment>
        ))}
      </Svg>
      <View
        testID="ground"
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => !!onMove}
        onResponderRelease={press}
      />
      {inSight?.map((marker) => {
        const { x, y } = spotOf(marker.point);
        return (
          <View
            key={marker.id}
            style={[
              marker.standing ? styles.standing : styles.centred,
              styles.marker,
              { left: x, top: y },
            ]}
          >
            <MarkerBody marker={marker} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden' },
  marker: { position: 'absolute', pointerEvents: 'box-none' },
  centred: { transform: [{ translateX: '-50%' }, { translateY: '-50%' }] },
  standing: { transform: [{ translateX: '-50%' }, { translateY: '-100%' }] },
});
