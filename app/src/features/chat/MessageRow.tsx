import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ThreadDetail } from '#core/chat/contract.ts';
import { faceOf } from '@/features/people/PersonAvatar';
import { clockTime } from '@/i18n/times';
import { Avatar } from '@/ui/Avatar';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { radius, size, space } from '@/ui/tokens';
import { Touch } from '@/ui/Touch';
import { Bubble } from './Bubble';
import { inOneRun, startsDay, type Entry } from './entries';
import { MessageStatus } from './MessageStatus';
import { Separator } from './Separator';
import { senderName, senderOf } from './words';

interface Props {
  thread: ThreadDetail;
  entry: Entry;
  previous: Entry | undefined;
  next: Entry | undefined;
  own: boolean;
  firstUnread: boolean;
  latestSent: boolean;
  onOptions: (entry: Entry) => void;
}

const FACE = 28;

export const MessageRow = memo(function MessageRow(props: Props) {
  const { thread, entry, previous, next, own, firstUnread, latestSent, onOptions } = props;
  const { t } = useTranslation();
  const textId = useId();
  const [pointedAt, setPointedAt] = useState(false);
  const [first, last] = [firstUnread || !inOneRun(previous, entry), !inOneRun(entry, next)];
  const day = startsDay(entry, previous) ? entry.sentAt : undefined;
  const withFace = !own && thread.kind === 'moment';
  const name = own ? t('chat.names.you') : senderName(t, thread, entry);
  const sender = senderOf(thread, entry);
  const aside = [styles.aside, withFace && styles.besideFace];
  return (
    <View style={styles.row}>
      {(!!day || firstUnread) && <Separator day={day} news={firstUnread} />}
      <View testID="message" style={[first && styles.first, own && styles.own]}>
        {first && (
          <Text variant="caption" color="muted" spokenOnly={!withFace} style={withFace && aside}>
            {name}
          </Text>
        )}
        <View
          onPointerEnter={() => setPointedAt(true)}
          onPointerLeave={() => setPointedAt(false)}
          style={[styles.line, own && styles.ownLine]}
        >
          {withFace && (
            <View style={styles.face}>{last && <Avatar {...faceOf(sender)} size={FACE} />}</View>
          )}
          <Bubble
            entry={entry}
            textId={textId}
            own={own}
            first={first}
            onPress={() => onOptions(entry)}
          />
          <Touch
            aria-label={t('chat.options.open', { time: clockTime(entry.sentAt) })}
            aria-describedby={textId}
            onPress={() => onOptions(entry)}
            onFocus={() => setPointedAt(true)}
            onBlur={() => setPointedAt(false)}
            style={styles.options}
          >
            {pointedAt && <Icon icon={Ellipsis} color="muted" />}
          </Touch>
        </View>
        {(last || latestSent || !!entry.refusal || entry.localState !== next?.localState) && (
          <View style={aside}>
            <MessageStatus thread={thread} entry={entry} latestSent={latestSent} />
          </View>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingTop: 2 },
  day: { paddingTop: space.lg },
  first: { paddingTop: space.sm },
  own: { alignItems: 'flex-end' },
  line: { alignSelf: 'stretch', flexDirection: 'row' },
  ownLine: { flexDirection: 'row-reverse' },
  face: { width: FACE + space.sm, justifyContent: 'flex-end' },
  aside: { maxWidth: '100%', paddingHorizontal: space.xs, paddingVertical: 2 },
  besideFace: { marginLeft: FACE + space.sm },
  options: {
    width: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sheet,
  },
});
