import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Point } from '#core/geo.ts';
import { LIMITS } from '#core/limits.ts';
import type { Place } from '#core/places/contract.ts';
import { fitsLength } from '#core/text.ts';
import { services } from '@/data/services';
import { errorText } from '@/i18n/errors';
import { Button } from '@/ui/Button';
import { CountedInput } from '@/ui/fields/CountedInput';
import { useAction } from '@/ui/use-action';
import { PointPicker } from './PointPicker';

export type PickedPlace = Pick<Place, 'name' | 'lat' | 'lng' | 'timeZone'>;

function problemWith(name: string) {
  if (!name) return 'required';
  if (!fitsLength(name, LIMITS.text.placeName)) return 'too_long';
}

interface Props {
  start: Point;
  startName?: string;
  onPick: (place: PickedPlace) => unknown;
}

/** A place that the gazetteer lacks: a point on the map and a typed name. */
export function PinDrop({ start, startName = '', onPick }: Props) {
  const { t } = useTranslation();
  const [point, setPoint] = useState({ lat: start.lat, lng: start.lng });
  const [typed, setTyped] = useState(startName);
  const [tried, setTried] = useState(false);
  const name = typed.trim();
  const problem = problemWith(name);

  const { run, busy } = useAction(async () => {
    setTried(true);
    if (problem) return;
    const { timeZone } = await services.data.call('GET /time-zone', { query: point });
    await onPick({ name, ...point, timeZone });
  });

  return (
    <>
      <PointPicker hideLabel label={t('places.pin.map')} value={point} onChange={setPoint} />
      <CountedInput
        label={t('places.pin.name')}
        placeholder={t('places.pin.example')}
        hint={t('places.pin.privacy')}
        error={tried && problem ? errorText(problem) : undefined}
        limit={LIMITS.text.placeName}
        enterKeyHint="done"
        value={typed}
        onChange={setTyped}
        onSubmitEditing={run}
      />
      <Button label={t('places.pin.use')} busy={busy} onPress={run} />
    </>
  );
}
