import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Point } from '#core/geo.ts';
import { LIMITS } from '#core/limits.ts';
import type { Venue } from '#core/moments/contract.ts';
import { useRead } from '@/data/read';
import { PointPicker } from '@/features/places/PointPicker';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Input } from '@/ui/fields/Input';
import { Loaded } from '@/ui/Loaded';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';

type Send = (venue: Venue) => Promise<void>;

function DroppedPin({ halfway, send }: { halfway: Point; send: Send }) {
  const { t } = useTranslation();
  const [point, setPoint] = useState(halfway);
  const [name, setName] = useState('');
  const unnamed = t('free.place.unnamed');
  return (
    <>
      <PointPicker label={t('free.place.pin')} value={point} onChange={setPoint} />
      <Input
        label={t('free.place.name')}
        hint={t('free.place.public')}
        placeholder={unnamed}
        limit={LIMITS.text.placeName}
        value={name}
        onChange={setName}
      />
      <Button
        kind="marigold"
        label={t('free.place.send')}
        onPress={() => send({ ...point, placeName: name.trim() || unnamed })}
      />
    </>
  );
}

interface Props {
  personId: string;
  send: Send;
  onClose: () => void;
}

/** The public places between two free members, or a pin where there is none to their taste. */
export function MeetSheet({ personId, send, onClose }: Props) {
  const { t } = useTranslation();
  const [pinning, setPinning] = useState(false);
  const places = useRead('GET /free/:id/places', { params: { id: personId } }, { staleTime: 0 });
  return (
    <Sheet title={t('free.place.title')} onClose={onClose}>
      <Loaded read={places}>
        {({ items, halfway }) =>
          pinning || items.length === 0 ? (
            <DroppedPin halfway={halfway} send={send} />
          ) : (
            <>
              <Card flush>
                {items.map((venue) => (
                  <Row
                    key={`${venue.lat} ${venue.lng}`}
                    icon={MapPin}
                    tone="marigold"
                    title={venue.placeName}
                    onPress={() => send(venue)}
                  />
                ))}
              </Card>
              <Button
                kind="secondary"
                label={t('free.place.pin')}
                onPress={() => setPinning(true)}
              />
            </>
          )
        }
      </Loaded>
    </Sheet>
  );
}
