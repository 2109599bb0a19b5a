import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Photo } from './Photo';
import { Text } from './Text';
import { makeStyles } from './theme';
import { radius } from './tokens';

interface Props {
  url?: string | null;
  /** Shown while the photo loads, and when there is none. */
  initial?: string;
  size?: number;
}

/** Decoration: the text beside it names the person. */
export function Avatar({ url, initial, size = 48 }: Props) {
  const styles = useStyles();
  const letter = { fontSize: size * 0.42, lineHeight: size };
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      {initial ? (
        <Text variant="strong" color="teal" allowFontScaling={false} style={letter}>
          {initial}
        </Text>
      ) : (
        <Icon icon={UserRound} color="teal" size={size / 2} />
      )}
      {!!url && <Photo url={url} label="" small={size <= 72} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  circle: {
    borderRadius: radius.round,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tealSoft,
  },
}));
