import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeMap, { Circle, Marker, Polygon, type LatLng, type Region } from 'react-native-maps';
import type { Point } from '#core/geo.ts';
import { openScreen } from '@/ui/open-screen';
import { useTheme } from '@/ui/theme';
import { looksTheSame } from './projection';
import type { Camera, MapMarker, MapProps } from './types';

/** Long enough for a marker's view to be drawn, after which the map can keep a picture of it. */
const DRAWN_MS = 500;

const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });
const fromLatLng = ({ latitude, longitude }: LatLng): Point => ({ lat: latitude, lng: longitude });

/** The map fits the whole region in, so a thin strip leaves its width alone to set the zoom. */
function toRegion({ centre, zoom }: Camera, width: number): Region {
  const longitudeDelta = (360 * width) / (512 * 2 ** zoom);
  return { ...toLatLng(centre), longitudeDelta, latitudeDelta: longitudeDelta / 100 };
}

const fromRegion = (region: Region, width: number): Camera => ({
  centre: fromLatLng(region),
  zoom: Math.log2((360 * width) / (512 * ((region.longitudeDelta + 360) % 360))),
});

function PhoneMarker({ marker }: { marker: MapMarker }) {
  const [drawn, setDrawn] = useState(false);
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(true), DRAWN_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker
      testID={marker.testID}
      accessibilityLabel={marker.label}
      coordinate={toLatLng(marker.point)}
      // Google's map reads `anchor`, and Apple's `centerOffset`.
      anchor={{ x: 0.5, y: marker.standing ? 1 : 0.5 }}
      centerOffset={{ x: 0, y: marker.standing ? -height / 2 : 0 }}
      tracksViewChanges={!drawn}
      stopPropagation
      onPress={() => (marker.href ? openScreen(marker.href) : marker.onPress?.())}
    >
      <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
        {marker.view}
      </View>
    </Marker>
  );
}

export function PhoneMap({ label, camera, onMove, onPress, markers, rings, areas }: MapProps) {
  const { colors, dark } = useTheme();
  const map = useRef<NativeMap>(null);
  const shown = useRef(camera);
  const [width, setWidth] = useState(0);
  const [ready, setReady] = useState(false);

  useEffect(() => {
    if (!ready || looksTheSame(shown.current, camera)) return;
    shown.current = camera;
    map.current?.animateToRegion(toRegion(camera, width), 300);
  }, [camera, ready, width]);

  function settle(region: Region) {
    const moved = fromRegion(region, width);
    if (!ready || looksTheSame(shown.current, moved)) return;
    shown.current = moved;
    onMove?.(moved);
  }

  return (
    <View
      testID="phone-map"
      style={[StyleSheet.absoluteFill, !onMove && { pointerEvents: 'none' }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <NativeMap
          ref={map}
          accessibilityLabel={label}
          style={StyleSheet.absoluteFill}
          initialRegion={toRegion(camera, width)}
          userInterfaceStyle={dark ? 'dark' : 'light'}
          rotateEnabled={false}
          pitchEnabled={false}
          toolbarEnabled={false}
          moveOnMarkerPress={false}
          onMapReady={() => setReady(true)}
          onRegionChangeComplete={settle}
          onPress={({ nativeEvent }) => onPress?.(fromLatLng(nativeEvent.coordinate))}
        >
          {rings?.map(({ centre, radiusM }) => (
            <Circle
              key={radiusM}
              center={toLatLng(centre)}
              radius={radiusM}
              strokeColor={`${colors.teal}55`}
            />
          ))}
          {areas?.map(({ outline, color }, index) => (
            <Polygon
              key={index}
              coordinates={outline.map(toLatLng)}
              fillColor={`${colors[color]}33`}
              strokeColor={colors[color]}
            />
          ))}
          {markers?.map((marker) => (
            // A marker is drawn once, so one that looks different has to be a new one.
            <PhoneMarker key={[marker.id, marker.label, dark].join()} marker={marker} />
          ))}
        </NativeMap>
      )}
    </View>
  );
}
