import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { QuotedMessage } from '#core/moderation/contract.ts';
import { useNow } from '@/data/now';
import { dayAndTime } from '@/i18n/times';
import { Card } from '@/ui/Card';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';

const TONES = { reported: undefined, reporter: 'teal', other: 'neutral' } as const;

/** The last message is the one in question. Links stay plain text. */
export function Transcript({ name, messages }: { name: string; messages: QuotedMessage[] }) {
  const { t } = useTranslation();
  const now = useNow();
  return messages.map(({ from, body, sentAt }, index) => (
    <Stack key={sentAt} gap="xs" align={from === 'reporter' ? 'flex-end' : 'flex-start'}>
      <Text variant="caption" color="muted">
        {from === 'reported' ? name : t(`moderation.console.from.${from}`)} ·{' '}
        {dayAndTime(sentAt, now)}
      </Text>
      <Card tone={index === messages.length - 1 ? 'danger' : TONES[from]} style={styles.bubble}>
        <Text selectable>{body}</Text>
      </Card>
    </Stack>
  ));
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '88%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    overflow: 'hidden',
  },
});
