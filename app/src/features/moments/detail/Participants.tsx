import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import type { Moment } from '#core/moments/contract.ts';
import { isOver } from '#core/moments/lifecycle.ts';
import { useMe } from '@/data/me';
import { faceOf } from '@/features/people/PersonAvatar';
import { PersonRow } from '@/features/people/PersonRow';
import { Avatar } from '@/ui/Avatar';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { choosesGuests } from '../status';
import { GuestMenu } from './GuestMenu';

type Guest = Extract<Moment['participants'][number], { id: string }>;

function Participant({ moment, guest }: { moment: Moment; guest: Guest }) {
  const { t } = useTranslation();
  const self = guest.id === useMe().id;
  const { host } = moment;
  const roles = [
    self && t('moments.guests.you'),
    host && 'id' in host && host.id === guest.id && t('moments.guests.host'),
    guest.said && t(`moments.guests.said.${guest.said}`),
    moment.offeredTo === guest.id && t('moments.handover.asked'),
  ];
  const managed = !self && choosesGuests(moment);
  return (
    <Stack row gap="none" style={managed && { paddingRight: space.sm }}>
      <Stack grow>
        <PersonRow
          person={guest}
          leading={<Avatar {...faceOf(guest)} size={40} />}
          subtitle={roles.filter(Boolean).join(' · ')}
          {...(self && { href: undefined })}
          {...(managed && { trailing: false })}
        />
      </Stack>
      {managed && <GuestMenu moment={moment} guest={guest} />}
    </Stack>
  );
}

/** All that someone without a spot sees of the guests. */
function Initials({ moment: { participants, host, state } }: { moment: Moment }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Stack row wrap gap="sm">
        {participants.map(({ initial }, seat) => (
          <Avatar key={seat} url={seat === 0 ? host?.photoUrl : null} initial={initial} size={40} />
        ))}
      </Stack>
      {!isOver(state) && (
        <Text variant="small" color="muted">
          {t('moments.guests.hidden')}
        </Text>
      )}
    </Card>
  );
}

export function Participants({ moment, onInvite }: { moment: Moment; onInvite: () => void }) {
  const { t } = useTranslation();
  const known = moment.participants.filter((guest) => 'id' in guest);
  return (
    <Section title={t('moments.guests.title')}>
      {moment.myState === 'accepted' ? (
        <Card flush>
          {known.map((guest) => (
            <Participant key={guest.id} moment={moment} guest={guest} />
          ))}
          {choosesGuests(moment) && (
            <Row icon={UserPlus} title={t('moments.invite.title')} onPress={onInvite} />
          )}
        </Card>
      ) : (
        <Initials moment={moment} />
      )}
    </Section>
  );
}
