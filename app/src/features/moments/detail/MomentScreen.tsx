import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { mainAction } from '#core/moments/action.ts';
import type { Moment } from '#core/moments/contract.ts';
import { isOver } from '#core/moments/lifecycle.ts';
import { SafetySheet } from '@/features/moderation/SafetySheet';
import { Button } from '@/ui/Button';
import { goBack } from '@/ui/go-back';
import { IconButton } from '@/ui/IconButton';
import { Screen } from '@/ui/Screen';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { WithMoment } from '../WithMoment';
import { Cover } from './Cover';
import { Facts } from './Facts';
import { InviteSheet } from './InviteSheet';
import { MainAction } from './MainAction';
import { MoreActions } from './MoreActions';
import { NextStep } from './NextStep';
import { Notices } from './Notices';
import { shareLink } from './other-apps';
import { Participants } from './Participants';
import { Waiting } from './Waiting';

function HeaderActions({ moment }: { moment: Moment }) {
  const { t } = useTranslation();
  const [safety, setSafety] = useState(false);
  const { id, hosting } = moment;
  const unanswered = moment.meetNow && moment.participants.length < 2;
  const coming = !isOver(moment.state);
  return (
    <>
      {coming && moment.audience === 'public' && (
        <IconButton icon={Share} label={t('moments.share')} onPress={() => shareLink(moment)} />
      )}
      {coming && hosting && !unanswered && (
        <IconButton icon={Pencil} label={t('moments.form.edit')} href={`/moments/${id}/edit`} />
      )}
      {!hosting && (
        <IconButton icon={Ellipsis} label={t('moments.safety')} onPress={() => setSafety(true)} />
      )}
      <SafetySheet
        open={safety}
        subject={{ kind: 'moment', id, name: moment.host?.firstName }}
        onClose={() => setSafety(false)}
        onBlocked={() => goBack('/moments')}
      />
    </>
  );
}

function Detail({ moment }: { moment: Moment }) {
  const { t } = useTranslation();
  const tookPart = ['accepted', 'left', 'removed'].includes(moment.myState ?? '');
  const [inviting, setInviting] = useState(false);
  const invite = () => setInviting(true);
  return (
    <Screen
      title={moment.title}
      heading={null}
      refreshable
      back="/moments"
      actions={<HeaderActions moment={moment} />}
      footer={mainAction(moment) !== 'none' && <MainAction moment={moment} />}
    >
      <Stack>
        <Cover moment={moment} />
        <Notices moment={moment} />
      </Stack>
      <NextStep moment={moment} onInvite={invite} />
      <Waiting moment={moment} state="requested" />
      {!!moment.description && <Text selectable>{moment.description}</Text>}
      <Facts moment={moment} />
      <Participants moment={moment} onInvite={invite} />
      <Waiting moment={moment} state="waitlisted" />
      <Waiting moment={moment} state="invited" />
      {moment.myState === 'accepted' && <MoreActions moment={moment} />}
      {tookPart && (
        <Button
          small
          kind="quiet"
          icon={Flag}
          label={t('moderation.someone.title')}
          href={`/report?moment=${moment.id}`}
        />
      )}
      {inviting && <InviteSheet moment={moment} onClose={() => setInviting(false)} />}
    </Screen>
  );
}

export function MomentScreen() {
  const { t } = useTranslation();
  return <WithMoment title={t('moments.one')}>{(moment) => <Detail moment={moment} />}</WithMoment>;
}
