import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Thread } from '#core/chat/contract.ts';
import { IconButton } from '@/ui/IconButton';
import { SafetySheet } from './SafetySheet';

/** For a chat's header. It works alike whether the other is there, has left or has blocked. */
export function ChatSafety({ thread: { id, momentId, person, closedReason } }: { thread: Thread }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const flag = { icon: Flag, label: t('moderation.menu.other') };
  if (momentId) return <IconButton {...flag} href={`/report?moment=${momentId}`} />;
  if (closedReason === 'deleted') return null;
  return (
    <>
      <IconButton {...flag} onPress={() => setOpen(true)} />
      <SafetySheet
        open={open}
        subject={{ kind: 'acquaintance', id, name: person?.firstName }}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
