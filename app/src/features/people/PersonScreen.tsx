import { useLocalSearchParams } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Person } from '#core/people/contract.ts';
import { nameOf } from '#core/people/names.ts';
import { act } from '@/data/act';
import { useMe } from '@/data/me';
import { useRead } from '@/data/read';
import { SafetySheet } from '@/features/moderation/SafetySheet';
import { Button } from '@/ui/Button';
import { confirm } from '@/ui/confirm';
import { goBack } from '@/ui/go-back';
import { IconButton } from '@/ui/IconButton';
import { Loaded } from '@/ui/Loaded';
import { Screen } from '@/ui/Screen';
import { toast } from '@/ui/toast';
import { PersonAction } from './PersonAction';
import { ProfileView } from './ProfileView';
import { RevealSteps } from './RevealSteps';
import { useFirstSight } from './use-first-sight';

function RemoveConnection({ person }: { person: Person }) {
  const { t } = useTranslation();

  async function remove() {
    const sure = await confirm({
      title: t('people.remove.question', { name: nameOf(person) }),
      message: t('people.remove.consequence'),
      confirmLabel: t('people.remove.action'),
      destructive: true,
    });
    if (!sure) return;
    await act('DELETE /people/:id/connection', { params: { id: person.id } });
    toast(t('people.remove.done'));
  }

  return (
    <Button
      small
      icon={UserRoundMinus}
      style={{ alignSelf: 'flex-start', paddingHorizontal: 0 }}
      kind="quietDanger"
      label={t('people.remove.action')}
      onPress={remove}
    />
  );
}

/** The Profile Preview, which becomes the Full Profile once the two are connected. */
export function PersonScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const me = useMe();
  const [safety, setSafety] = useState<'open' | 'blocked'>();
  // A block hides the person at once, which would blank the screen before it is left.
  const read = useRead('GET /people/:id', { params: { id } }, { enabled: !safety });
  const other = id === me.id ? undefined : read.data;
  const occasion = useFirstSight(other);

  return (
    <Screen
      refreshable
      title={read.data ? nameOf(read.data) : t('people.title')}
      heading={read.data && null}
      back="/crossings"
      actions={
        other && (
          <IconButton icon={Flag} label={t('people.safety')} onPress={() => setSafety('open')} />
        )
      }
      footer={other && <PersonAction key={`${other.connected} ${other.unlock}`} person={other} />}
    >
      <Loaded read={read}>
        {(person) => (
          <ProfileView
            person={person}
            viewerInterests={other && me.interests}
            occasion={occasion}
            nameLevel={1}
          >
            {other &&
              (other.connected ? (
                <RemoveConnection person={other} />
              ) : (
                <RevealSteps person={other} />
              ))}
          </ProfileView>
        )}
      </Loaded>
      {other && (
        <SafetySheet
          open={safety === 'open'}
          subject={{ kind: 'person', id, name: nameOf(other) }}
          onClose={() => setSafety(undefined)}
          onBlocked={() => {
            setSafety('blocked');
            goBack('/crossings');
          }}
        />
      )}
    </Screen>
  );
}
