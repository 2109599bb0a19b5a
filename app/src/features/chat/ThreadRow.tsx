import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Thread } from '#core/chat/contract.ts';
import { useMe } from '@/data/me';
import { useNow } from '@/data/now';
import { capitalize, clockTime, dayName, dayOf } from '@/i18n/times';
import { Badge } from '@/ui/Badge';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { makeStyles, useWide } from '@/ui/theme';
import { radius, space, type Color } from '@/ui/tokens';
import { ThreadFace } from './ThreadFace';
import { useTyped, useUnsent } from './unsent';
import { textOf, titleOf } from './words';

const shortTime = (at: string, now: number) =>
  dayOf(at) === dayOf(now) ? clockTime(at) : capitalize(dayName(dayOf(at), now));

function usePreview({ id, lastMessage, unread, closed }: Thread): { text: string; color: Color } {
  const { t } = useTranslation();
  const me = useMe();
  const [typed] = useTyped(id);
  const unsent = useUnsent(id).at(-1);
  const said = (name: string, text: string) => t('chat.said', { name, text });

  if (unsent) {
    const text = said(t(`chat.row.${unsent.localState}`), textOf(t, unsent));
    return { text, color: unsent.localState === 'failed' ? 'danger' : 'muted' };
  }
  if (typed.trim() && unread === 0 && !closed) {
    return { text: said(t('chat.row.draft'), typed), color: 'amber' };
  }
  if (!lastMessage) return { text: t('chat.row.noMessages'), color: 'muted' };
  const text = textOf(t, lastMessage);
  return {
    text: lastMessage.senderId === me.id ? said(t('chat.names.you'), text) : text,
    color: unread > 0 ? 'ink' : 'muted',
  };
}

export function ThreadRow({ thread, openId }: { thread: Thread; openId?: string }) {
  const { t } = useTranslation();
  const now = useNow();
  const styles = useStyles();
  const wide = useWide();
  const { id, unread, closed, lastMessage } = thread;
  const preview = usePreview(thread);
  return (
    <View style={[wide && styles.inPane, id === openId && styles.open]}>
      <Row
        href={`/chats/${id}`}
        open={openId ? () => router.setParams({ id }) : undefined}
        aria-current={id === openId ? 'page' : undefined}
        title={titleOf(t, thread)}
        titleLines={1}
        aside={lastMessage && shortTime(lastMessage.sentAt, now)}
        leading={<ThreadFace thread={thread} size={56} />}
        trailing={false}
      >
        <Stack row gap="sm">
          {unread > 0 && <Text spokenOnly>{t('chat.row.unread', { count: unread })}</Text>}
          <Stack grow>
            <Text variant={unread > 0 ? 'label' : 'small'} color={preview.color} numberOfLines={1}>
              {preview.text}
            </Text>
          </Stack>
          {closed && <Tag label={t('chat.row.closed')} />}
          <Badge count={unread} />
        </Stack>
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  inPane: { marginHorizontal: space.xs, borderRadius: radius.card },
  open: { backgroundColor: colors.tealSoft },
}));
