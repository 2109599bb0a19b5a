import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { PhoneMap } from './PhoneMap';
import { PlainMap } from './PlainMap';
import type { MapProps } from './types';

/** Fills its parent. Android crashes if it mounts Google's map in a build that has no key. */
export function MapView(props: MapProps) {
  const lacksKey = Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasGoogleMapsKey;
  return lacksKey ? <PlainMap {...props} /> : <PhoneMap {...props} />;
}
