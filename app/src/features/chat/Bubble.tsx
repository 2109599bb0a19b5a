import { Link } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { splitLinks } from '#core/chat/links.ts';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { space } from '@/ui/tokens';
import type { Entry } from './entries';
import { PRESET_ICONS } from './presets';
import { textOf } from './words';

interface Props {
  entry: Entry;
  own: boolean;
  /** The last of a run points at its sender. */
  tail: boolean;
  onPress: () => void;
}

function lookOf({ localState, preset }: Entry, own: boolean) {
  if (localState) return localState;
  if (preset) return 'preset';
  return own ? 'own' : 'other';
}

/** Not a button, since it may hold links. Keyboards and screen readers use the one beside it. */
export function Bubble({ entry, own, tail, onPress }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const look = lookOf(entry, own);
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      onLongPress={onPress}
      style={[styles.bubble, styles[look], tail && (own ? styles.ownTail : styles.otherTail)]}
    >
      {entry.preset && <Icon icon={PRESET_ICONS[entry.preset]} size={18} />}
      <Text
        variant={entry.preset ? 'strong' : 'body'}
        color={look === 'own' ? 'onTeal' : 'ink'}
        style={styles.text}
      >
        {splitLinks(textOf(t, entry)).map(({ text, url }, at) =>
          url ? (
            <Link
              key={at}
              href={url}
              target="_blank"
              rel="noopener noreferrer nofollow"
              onPress={(event) => event.stopPropagation()}
              style={styles.link}
            >
              {text}
            </Link>
          ) : (
            text
          ),
        )}
      </Text>
    </Pressable>
  );
}

const TAIL_RADIUS = 6;

const useStyles = makeStyles(({ colors }) => ({
  bubble: {
    flexShrink: 1,
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: 20,
    // A pile of accents stays inside its own message.
    overflow: 'hidden',
  },
  own: { backgroundColor: colors.teal },
  other: { backgroundColor: colors.card, borderColor: colors.line },
  preset: { backgroundColor: colors.marigoldSoft },
  sending: { backgroundColor: colors.tealSoft },
  failed: { backgroundColor: colors.dangerSoft },
  ownTail: { borderBottomRightRadius: TAIL_RADIUS },
  otherTail: { borderBottomLeftRadius: TAIL_RADIUS },
  text: { flexShrink: 1, minWidth: 0 },
  link: { textDecorationLine: 'underline' },
}));
