import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import type { ThreadDetail } from '#core/chat/contract.ts';
import { services } from '@/data/services';
import { errorText } from '@/i18n/errors';
import { clockTime } from '@/i18n/times';
import { Button } from '@/ui/Button';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import type { Entry } from './entries';
import { readState } from './words';

interface Props {
  thread: ThreadDetail;
  entry: Entry;
  /** The member's latest sent message says who has read it. */
  latestSent: boolean;
}

export function MessageStatus({ thread, entry, latestSent }: Props) {
  const { t } = useTranslation();
  if (entry.localState === 'failed') {
    return (
      <Stack row wrap gap="none" justify="flex-end">
        <Text variant="caption" color="danger">
          {entry.refusal ? errorText(entry.refusal) : t('chat.status.failed')}
        </Text>
        {!thread.closed && (
          <Button
            small
            kind="quiet"
            icon={RotateCw}
            label={t('chat.retry')}
            onPress={() => services.data.outbox.retry(thread.id)}
          />
        )}
      </Stack>
    );
  }
  const time = clockTime(entry.sentAt);
  const sent = latestSent ? `${time} · ${readState(t, thread, entry)}` : time;
  return (
    <Text variant="caption" color="muted">
      {entry.localState ? t('chat.status.sending') : sent}
    </Text>
  );
}
