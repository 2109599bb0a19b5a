import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Venue } from '#core/moments/contract.ts';
import { useRead } from '@/data/read';
import { PinDrop } from '@/features/places/PinDrop';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Loaded } from '@/ui/Loaded';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';

interface Props {
  personId: string;
  send: (venue: Venue) => Promise<void>;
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
            <PinDrop
              start={halfway}
              onPick={({ name, lat, lng }) => send({ placeName: name, lat, lng })}
            />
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
