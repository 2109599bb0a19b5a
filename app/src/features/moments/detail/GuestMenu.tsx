import Crown from 'lucide-react-native/icons/crown';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Moment } from '#core/moments/contract.ts';
import type { Person } from '#core/people/contract.ts';
import { nameOf } from '#core/people/names.ts';
import { act } from '@/data/act';
import { Card } from '@/ui/Card';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { removeGuest } from '../participation';

/** What a host can do about one guest. */
export function GuestMenu({ moment, guest }: { moment: Moment; guest: Person }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const name = nameOf(guest);
  const params = { id: moment.id };
  const offered = moment.offeredTo === guest.id;

  async function toggleOffer() {
    if (offered) await act('DELETE /moments/:id/handover', { params });
    else await act('PUT /moments/:id/handover', { params, body: { personId: guest.id } });
    setOpen(false);
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('moments.guests.options', { name })}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={name} onClose={() => setOpen(false)}>
        <Card flush>
          <Row
            icon={Crown}
            title={offered ? t('moments.handover.takeBack') : t('moments.handover.offer')}
            subtitle={t('moments.handover.offerText', { name })}
            onPress={toggleOffer}
          />
          <Row
            icon={UserMinus}
            tone="danger"
            title={t('moments.guests.remove')}
            subtitle={t('moments.guests.removeText', { name })}
            onPress={() => removeGuest(moment, guest.id)}
          />
        </Card>
      </Sheet>
    </>
  );
}
