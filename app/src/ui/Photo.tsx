import { useMemo } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { services } from '@/data/services';
import { Picture } from '@/platform/Picture';

interface Props {
  /** As the server gave it. */
  url: string;
  /** Empty when the text beside it already says who this is. */
  label: string;
  /** Asks for the size that suits a list row. */
  small?: boolean;
  style: ViewProps['style'];
}

export function Photo({ url, label, small, style }: Props) {
  const source = useMemo(
    () =>
      services.data.photoSource(
        small && url.startsWith('/') ? `${url}${url.includes('?') ? '&' : '?'}size=small` : url,
      ),
    [url, small],
  );
  return (
    <View style={[styles.frame, style]}>
      <Picture source={source} label={label} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
