import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

export interface PictureProps {
  /** The same object for as long as it is the same picture. */
  source: { uri: string; headers?: Record<string, string> };
  label: string;
}

/** Covers the box that it is in. */
export function Picture({ source, label }: PictureProps) {
  return (
    <Image source={source} recyclingKey={source.uri} alt={label} style={StyleSheet.absoluteFill} />
  );
}

export async function forgetPictures() {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
