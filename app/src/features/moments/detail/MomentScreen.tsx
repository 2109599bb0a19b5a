import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Languages from 'lucide-react-native/icons/languages';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { mainAction } from '#core/moments/action.ts';
import type { Moment } from '#core/moments/contract.ts';
import { isOver } from '#core/moments/lifecycle.ts';
import { SafetySheet } from '@/features/moderation/SafetySheet';
import { goBack } from '@/ui/go-back';
import { IconButton } from '@/ui/IconButton';
import { Screen } from '@/ui/Screen';
import { Stack } from '@/ui/Stack';
import { Tag } from '@/ui/Tag';
import { statusOf } from '../status';
import { StatusTag } from '../StatusTag';
import { WithMoment } from '../WithMoment';
import { useMomentWords } from '../words';
import { Cover } from './Cover';
import { Facts } from './Facts';
import { MainAction } from './MainAction';
import { MoreActions } from './MoreActions';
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

function Tags({ moment }: { moment: Moment }) {
  const { t } = useTranslation();
  const { language } = moment;
  const full = moment.state === 'full';
  const inviteOnly = moment.audience === 'invite';
  if (!statusOf(moment) && !full && !inviteOnly && !language) return null;
  return (
    <Stack row wrap gap="sm">
      <StatusTag moment={moment} />
      {full && <Tag tone="marigold" label={t('moments.full')} />}
      {inviteOnly && <Tag icon={Lock} label={t('moments.audiences.invite')} />}
      {language && <Tag icon={Languages} label={t(`profile.languages.${language}`)} />}
    </Stack>
  );
}

function Detail({ moment }: { moment: Moment }) {
  const { title } = useMomentWords(moment);
  return (
    <Screen
      title={title}
      heading={null}
      back="/moments"
      actions={<HeaderActions moment={moment} />}
      footer={mainAction(moment) !== 'none' && <MainAction moment={moment} />}
    >
      <Stack aria-live="polite">
        <Cover moment={moment}>
          <Tags moment={moment} />
        </Cover>
        <Notices moment={moment} />
      </Stack>
      <Waiting moment={moment} state="requested" />
      <Facts moment={moment} />
      <Participants moment={moment} />
      <Waiting moment={moment} state="waitlisted" />
      <Waiting moment={moment} state="invited" />
      {moment.myState === 'accepted' && <MoreActions moment={moment} />}
    </Screen>
  );
}

export function MomentScreen() {
  const { t } = useTranslation();
  return <WithMoment title={t('moments.one')}>{(moment) => <Detail moment={moment} />}</WithMoment>;
}
