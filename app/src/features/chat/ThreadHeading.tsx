import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Thread } from '#core/chat/contract.ts';
import { useNow } from '@/data/now';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { radius, size, space } from '@/ui/tokens';
import { Touch } from '@/ui/Touch';
import { ThreadFace } from './ThreadFace';
import { titleOf, whenAndWhere } from './words';

/** Who or what the thread is with. It opens their profile, or the Moment. */
export function ThreadHeading({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const now = useNow();
  const { moment, momentId, person } = thread;
  const href = momentId ? `/moments/${momentId}` : person && `/people/${person.id}`;
  const content = (
    <>
      <ThreadFace thread={thread} size={40} />
      <Stack grow gap="none">
        <Text variant="heading" level={1} numberOfLines={1}>
          {titleOf(t, thread)}
        </Text>
        {moment && (
          <Text variant="small" color="muted" numberOfLines={1}>
            {whenAndWhere(moment, now)}
          </Text>
        )}
      </Stack>
    </>
  );
  if (!href) return <View style={styles.heading}>{content}</View>;
  return (
    <Touch href={href} style={styles.heading}>
      {content}
    </Touch>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderRadius: radius.control,
  },
});
