import ContactRound from 'lucide-react-native/icons/contact-round';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { mainAction, type MomentAction } from '#core/moments/action.ts';
import type { Moment } from '#core/moments/contract.ts';
import { isOver } from '#core/moments/lifecycle.ts';
import { canSayHere } from '#core/moments/timing.ts';
import { useNow } from '@/data/now';
import { Button } from '@/ui/Button';
import { goBack } from '@/ui/go-back';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { changePart, sayHere } from '../participation';
import { useFirstTime } from '../use-first-time';

export function MainAction({ moment }: { moment: Moment }) {
  const { t } = useTranslation();
  const now = useNow();
  const firstTime = useFirstTime('guest');
  const span = { startsAt: Date.parse(moment.startsAt), endsAt: Date.parse(moment.endsAt) };
  const arriving = !moment.attended && !isOver(moment.state) && canSayHere(span, now);

  const ask = (how: 'join' | 'waitlist') => async () => {
    if (await firstTime.agreed()) await changePart(moment, how);
  };
  const leave = () => changePart(moment, 'leave');

  const join = (label: string) => <Button kind="marigold" label={label} onPress={ask('join')} />;
  const note = (text: string) => (
    <Text variant="small" color="muted" center>
      {text}
    </Text>
  );
  const controls: Record<MomentAction, ReactNode> = {
    join: (
      <>
        {join(t('moments.actions.join'))}
        {note(t('moments.actions.atOnce'))}
      </>
    ),
    request: (
      <>
        {join(t('moments.actions.join'))}
        {note(t('moments.actions.hostDecides'))}
      </>
    ),
    accept: (
      <>
        {join(t('moments.actions.accept'))}
        <Button
          small
          kind="quiet"
          label={t('requests.decline')}
          onPress={() => leave().then(() => goBack('/moments'))}
        />
      </>
    ),
    waitlist: (
      <Button kind="secondary" label={t('moments.actions.waitlist')} onPress={ask('waitlist')} />
    ),
    full: note(t('moments.errors.moment_full')),
    pending: <Button kind="secondary" label={t('moments.actions.withdraw')} onPress={leave} />,
    waiting: <Button kind="secondary" label={t('moments.actions.leaveWaitlist')} onPress={leave} />,
    chat: (
      <>
        {arriving && (
          <Button
            kind="marigold"
            icon={MapPinCheck}
            label={t('moments.actions.here')}
            onPress={() => sayHere(moment)}
          />
        )}
        <Button
          kind={arriving ? 'secondary' : 'primary'}
          icon={MessageCircle}
          label={t('moments.actions.chat')}
          href={`/chats/${moment.threadId}`}
        />
      </>
    ),
    stay_in_touch: (
      <Button
        icon={ContactRound}
        label={t('moments.stayInTouch.title')}
        href={`/moments/${moment.id}/stay-in-touch`}
      />
    ),
    none: null,
  };
  const action = mainAction(moment);
  return (
    <>
      <Stack key={action} gap="sm">
        {controls[action]}
      </Stack>
      {firstTime.sheet}
    </>
  );
}
