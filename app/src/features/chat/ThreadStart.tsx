import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Thread } from '#core/chat/contract.ts';
import { useNow } from '@/data/now';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { ThreadFace } from './ThreadFace';
import { titleOf, whenAndWhere } from './words';

/** Above the first message: whom the thread is with, and what to say. */
export function ThreadStart({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const now = useNow();
  const name = titleOf(t, thread);
  return (
    <Stack gap="sm" align="center" style={styles.start}>
      <ThreadFace thread={thread} size={72} />
      <Text variant="heading" center>
        {name}
      </Text>
      {thread.moment && (
        <Text variant="label" color="amber" center>
          {whenAndWhere(thread.moment, now)}
        </Text>
      )}
      {!thread.closed && (
        <Text variant="small" color="muted" center>
          {t(`chat.start.${thread.kind}`, { name })}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  start: { width: '100%', maxWidth: 380, alignSelf: 'center', padding: space.xl },
});
