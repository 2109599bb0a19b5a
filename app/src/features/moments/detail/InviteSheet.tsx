import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Moment } from '#core/moments/contract.ts';
import { act } from '@/data/act';
import { usePages } from '@/data/pages';
import { Button } from '@/ui/Button';
import { Empty } from '@/ui/Empty';
import { List } from '@/ui/List';
import { Sheet } from '@/ui/Sheet';
import { toast } from '@/ui/toast';
import { space } from '@/ui/tokens';
import { PersonTick } from '../PersonTick';
import { shareLink } from './other-apps';

export function InviteSheet({ moment, onClose }: { moment: Moment; onClose: () => void }) {
  const { t } = useTranslation();
  const connections = usePages('GET /connections');
  const [personIds, setPersonIds] = useState<string[]>([]);
  const involved = [...moment.participants, ...(moment.pending ?? []).map(({ person }) => person)];
  const items = connections.items.filter(
    ({ id }) => !involved.some((other) => 'id' in other && other.id === id),
  );
  const count = personIds.length;

  async function send() {
    await act('POST /moments/:id/invitations', { params: { id: moment.id }, body: { personIds } });
    onClose();
    toast(t('moments.invite.sent', { count }));
  }

  const share = { label: t('moments.share'), onPress: () => shareLink(moment) };
  return (
    <Sheet
      tall
      scroll={false}
      title={t('moments.invite.title')}
      onClose={onClose}
      footer={
        items.length > 0 && (
          <Button
            label={t('moments.invite.send', { count: count || 1 })}
            disabled={count === 0}
            onPress={send}
          />
        )
      }
    >
      <View style={{ flex: 1, marginHorizontal: -space.lg }}>
        <List
          pages={{ ...connections, items }}
          keyOf={(person) => person.id}
          renderItem={(person) => (
            <PersonTick person={person} ticked={personIds} onChange={setPersonIds} />
          )}
          empty={
            <Empty
              icon={UserPlus}
              title={t('moments.invite.nobody')}
              text={t('moments.invite.nobodyText')}
              action={moment.audience === 'public' ? share : undefined}
            />
          }
        />
      </View>
    </Sheet>
  );
}
