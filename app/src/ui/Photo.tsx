import { Image, type ImageProps } from 'expo-image';
import { useMemo } from 'react';
import { services } from '@/data/services';

interface Props {
  /** As the server gave it. */
  url: string;
  /** Empty when the text beside it already says who this is. */
  label: string;
  /** Asks for the size that suits a list row. */
  small?: boolean;
  style: ImageProps['style'];
}

export function Photo({ url, label, small, style }: Props) {
  // On the web, each new source object is fetched again.
  const source = useMemo(
    () =>
      services.data.photoSource(small ? `${url}${url.includes('?') ? '&' : '?'}size=small` : url),
    [url, small],
  );
  return (
    <Image
      source={source}
      recyclingKey={url}
      accessibilityLabel={label}
      alt={label}
      style={style}
    />
  );
}
