import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform } from 'react-native';
import type { Message, ThreadDetail } from '#core/chat/contract.ts';
import { toInstant } from '#core/time.ts';
import { services } from '@/data/services';
import { Text } from '@/ui/Text';
import { senderName, textOf } from './words';

/** Reads out each message that arrives. The list cannot: its rows also come and go as it scrolls. */
export function Announcer({ thread, latest }: { thread: ThreadDetail; latest?: Message }) {
  const { t } = useTranslation();
  const [openedAt] = useState(() => toInstant(services.data.now()));
  const news =
    latest && latest.sentAt > openedAt
      ? t('chat.said', { name: senderName(t, thread, latest), text: textOf(t, latest) })
      : '';

  useEffect(() => {
    // iOS has no live regions.
    if (news && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(news);
  }, [news, latest?.id]);

  return (
    <Text aria-live="polite" spokenOnly>
      {news}
    </Text>
  );
}
