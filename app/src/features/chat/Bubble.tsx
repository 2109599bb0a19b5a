import { Link } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { isEmojiOnly } from '#core/chat/emoji.ts';
import { splitLinks } from '#core/chat/links.ts';
import { fullLines } from '@/platform/page';
import { hasMouse } from '@/platform/press';
import { font } from '@/platform/typeface';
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
  /** Of a run. The others lean on the one above. */
  first: boolean;
  textId: string;
  onPress: () => void;
}

const [ROUND, TIGHT] = [20, 6];

function cornersOf(own: boolean, first: boolean) {
  const top = first ? ROUND : TIGHT;
  return own
    ? { borderTopRightRadius: top, borderBottomRightRadius: TIGHT }
    : { borderTopLeftRadius: top, borderBottomLeftRadius: TIGHT };
}

function lookOf({ localState, preset, body }: Entry, own: boolean) {
  if (localState) return localState;
  if (preset) return 'preset';
  if (isEmojiOnly(body)) return 'emoji';
  return own ? 'own' : 'other';
}

/**
 * Not a button, since it may hold links. A finger presses it for its options. A mouse selects its
 * text and, like a keyboard or a screen reader, uses the button beside it.
 */
export function Bubble({ entry, own, first, textId, onPress }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const held = useRef(false);
  const look = lookOf(entry, own);
  const style = [styles.bubble, styles[look], cornersOf(own, first)];
  const content = (
    <>
      {entry.preset && <Icon icon={PRESET_ICONS[entry.preset]} size={18} />}
      <Text
        variant={entry.preset ? 'strong' : 'body'}
        color={look === 'own' ? 'onTeal' : 'ink'}
        id={textId}
        style={[styles.text, look === 'emoji' && styles.large]}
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
    </>
  );
  if (hasMouse()) return <View style={style}>{content}</View>;
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      onLongPress={() => {
        held.current = true;
        onPress();
      }}
      onTouchEnd={(event) => {
        // A browser would click on whatever the sheet has put under the finger.
        if (held.current && event.cancelable) event.preventDefault();
        held.current = false;
      }}
      style={style}
    >
      {content}
    </Pressable>
  );
}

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
    borderRadius: ROUND,
    // A pile of accents stays inside its own message.
    overflow: 'hidden',
  },
  own: { backgroundColor: colors.teal },
  other: { backgroundColor: colors.card, borderColor: colors.line },
  preset: { backgroundColor: colors.marigoldSoft },
  sending: { backgroundColor: colors.tealSoft },
  failed: { backgroundColor: colors.dangerSoft },
  emoji: { paddingHorizontal: 0, paddingVertical: 0 },
  large: font(400, 40, 50),
  text: { flexShrink: 1, minWidth: 0, ...fullLines },
  link: { textDecorationLine: 'underline' },
}));
