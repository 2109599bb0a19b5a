import { Platform } from 'react-native';
import type { Point } from '#core/geo.ts';

/** A link that anyone can open, on any device. */
export const mapLink = ({ lat, lng }: Point) =>
  `https://www.openstreetmap.org/?mlat=${lat.toFixed(5)}&mlon=${lng.toFixed(5)}&zoom=18`;

/** A link that opens the phone's own maps app, from the native app or from its browser. */
export function directionsLink({ lat, lng }: Point) {
  const device = Platform.OS === 'web' ? navigator.userAgent : Platform.OS;
  const to = `${lat.toFixed(5)},${lng.toFixed(5)}`;
  if (/^ios$|iPhone|iPad/.test(device)) return `https://maps.apple.com/?daddr=${to}&dirflg=w`;
  if (/android/i.test(device)) return `geo:${to}?q=${to}`;
  return `https://www.openstreetmap.org/directions?to=${to}`;
}
