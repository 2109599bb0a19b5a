import CalendarX from 'lucide-react-native/icons/calendar-x';
import DoorOpen from 'lucide-react-native/icons/door-open';
import ContactRound from 'lucide-react-native/icons/contact-round';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Repeat from 'lucide-react-native/icons/repeat';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import type { Moment } from '#core/moments/contract.ts';
import { isOver } from '#core/moments/lifecycle.ts';
import { canHostAgain } from '#core/moments/weekly.ts';
import { act } from '@/data/act';
import { useNow } from '@/data/now';
import { Card } from '@/ui/Card';
import { confirm } from '@/ui/confirm';
import { Row } from '@/ui/Row';
import { tellFriend } from './other-apps';

/** For those who have a spot. */
export function MoreActions({ moment }: { moment: Moment }) {
  const { t } = useTranslation();
  const now = useNow();
  const { id, hosting } = moment;
  const over = isOver(moment.state);
  const exit = hosting ? 'cancel' : 'leave';
  if (over && !moment.stayInTouchUntil) return null;

  async function quit() {
    const sure = await confirm({
      title: t(`moments.${exit}.title`),
      message: t(`moments.${exit}.text`),
      confirmLabel: t(`moments.${exit}.action`),
      cancelLabel: t(`moments.${exit}.keep`),
      destructive: true,
    });
    if (sure) await act(`POST /moments/:id/${exit}`, { params: { id } });
  }

  return (
    <Card flush>
      {moment.prompt === 'stay_in_touch' ? (
        <Row
          icon={MessageCircle}
          title={t('moments.actions.chat')}
          href={`/chats/${moment.threadId}`}
        />
      ) : (
        !!moment.stayInTouchUntil && (
          <Row
            icon={ContactRound}
            title={t('moments.stayInTouch.title')}
            href={`/moments/${id}/stay-in-touch`}
          />
        )
      )}
      {!over && (
        <Row
          icon={ShieldCheck}
          title={t('moments.more.friend')}
          subtitle={t('moments.more.friendText')}
          onPress={() => tellFriend(moment)}
        />
      )}
      {!over && canHostAgain(moment, now) && (
        <Row
          icon={Repeat}
          title={t('moments.again.title')}
          subtitle={t('moments.again.text')}
          href={`/moments/${id}/again`}
        />
      )}
      {!over && (
        <Row
          icon={hosting ? CalendarX : DoorOpen}
          tone="danger"
          title={t(`moments.${exit}.action`)}
          onPress={quit}
        />
      )}
    </Card>
  );
}
