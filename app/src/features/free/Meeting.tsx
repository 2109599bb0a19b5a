import { useIsFocused } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { FreeMember } from '#core/free/contract.ts';
import { act } from '@/data/act';
import { useNow } from '@/data/now';
import { useRead } from '@/data/read';
import { YesOrNo } from '@/features/requests/YesOrNo';
import { when } from '@/i18n/times';
import { Button } from '@/ui/Button';
import { openScreen } from '@/ui/open-screen';
import { Row } from '@/ui/Row';

type Props = NonNullable<FreeMember['meeting']> & { name: string };

/** A "Meet now" between the viewer and a free member. Once it is accepted, both land in its chat. */
export function Meeting({ momentId, state, name }: Props) {
  const { t } = useTranslation();
  const now = useNow();
  const focused = useIsFocused();
  const input = { params: { id: momentId } };
  const moment = useRead('GET /moments/:id', input).data;
  const chat = state === 'accepted' && moment?.threadId ? `/chats/${moment.threadId}` : undefined;
  const unanswered = useRef(state !== 'accepted');

  useEffect(() => {
    if (!chat || !unanswered.current) return;
    unanswered.current = false;
    if (focused) openScreen(chat);
  }, [chat, focused]);

  if (!moment) return null;
  const actions = {
    sent: (
      <Button
        small
        kind="quiet"
        label={t('moments.invite.takeBack')}
        onPress={() => act('POST /moments/:id/cancel', input)}
      />
    ),
    received: (
      <YesOrNo
        name={name}
        accept={() => act('POST /moments/:id/join', input)}
        decline={() => act('POST /moments/:id/leave', input)}
      />
    ),
    accepted: <Button small label={t('moments.actions.chat')} href={chat} />,
  };
  return (
    <Row
      icon={MapPin}
      tone="marigold"
      title={`${moment.placeName}, ${when(moment.startsAt, now, moment.timeZone)}`}
      subtitle={t(`free.meeting.${state}`)}
      href={`/moments/${momentId}`}
      trailing={false}
      actions={actions[state]}
    />
  );
}
