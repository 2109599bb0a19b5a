import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { ThreadDetail } from '#core/chat/contract.ts';
import { nameOf } from '#core/people/names.ts';
import { useNow } from '@/data/now';
import { services } from '@/data/services';
import { SafetySheet } from '@/features/moderation/SafetySheet';
import { capitalize, dayAndTime } from '@/i18n/times';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { toast } from '@/ui/toast';
import type { Entry } from './entries';
import { senderOf, textOf } from './words';

interface Props {
  thread: ThreadDetail;
  entry: Entry;
  own: boolean;
  onClose: () => void;
}

export function MessageOptions({ thread, entry, own, onClose }: Props) {
  const { t } = useTranslation();
  const now = useNow();

  async function copy() {
    await setStringAsync(textOf(t, entry));
    onClose();
    toast(t('chat.options.copied'));
  }

  async function discard() {
    await services.data.outbox.discard(entry.id);
    onClose();
  }

  const copyRow = <Row icon={Copy} title={t('chat.options.copy')} onPress={copy} />;
  if (!own && entry.senderId !== null) {
    const sender = senderOf(thread, entry);
    const name = sender && nameOf(sender);
    return (
      <SafetySheet
        subject={{ kind: 'message', id: entry.id, name }}
        onClose={onClose}
        onBlocked={() => void services.data.conversation(thread.id).reload()}
      >
        {copyRow}
      </SafetySheet>
    );
  }
  return (
    <Sheet title={capitalize(dayAndTime(entry.sentAt, now))} onClose={onClose}>
      <Card flush>
        {copyRow}
        {entry.localState === 'failed' && (
          <Row icon={Trash} tone="danger" title={t('chat.options.discard')} onPress={discard} />
        )}
      </Card>
    </Sheet>
  );
}
