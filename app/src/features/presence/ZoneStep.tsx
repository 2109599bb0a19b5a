import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Point } from '#core/geo.ts';
import { zoneAround } from '#core/presence/recording/zones.ts';
import { cellOutline } from '@/features/places/PlaceMap';
import { PointPicker } from '@/features/places/PointPicker';
import { Banner } from '@/ui/Banner';
import type { ButtonProps } from '@/ui/Button';
import { recorder } from './device';
import { Explanation } from './Explanation';
import { usePosition } from './use-position';

interface Props {
  kind: 'home' | 'chosen';
  onAdded: () => void;
  decline: ButtonProps;
  wholeScreen?: boolean;
}

/** Chooses a private zone on a map that shades the cells it will cover. */
export function ZoneStep({ kind, onAdded, ...rest }: Props) {
  const { t } = useTranslation();
  const [moved, setMoved] = useState<Point>();
  const here = usePosition().point;
  const point = moved ?? here;
  const areas = useMemo(
    () => (point ? zoneAround(point, kind).cells.map(cellOutline) : []),
    [point, kind],
  );
  return (
    <Explanation
      title={t(`presence.newZone.${kind}.title`)}
      text={t(`presence.newZone.${kind}.text`)}
      accept={{
        label: t(`presence.newZone.${kind}.accept`),
        disabled: !point,
        onPress: () => point && recorder.addZone(point, kind).then(onAdded),
      }}
      {...rest}
    >
      {point ? (
        <PointPicker
          label={t('presence.newZone.map')}
          value={point}
          onChange={setMoved}
          areas={areas}
        />
      ) : (
        <Banner text={t('presence.newZone.waiting')} />
      )}
    </Explanation>
  );
}
