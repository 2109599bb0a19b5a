import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Point } from '#core/geo.ts';
import { zoneAround } from '#core/presence/recording/zones.ts';
import { cellOutline } from '@/features/places/cell-outline';
import { PointPicker } from '@/features/places/PointPicker';
import { Banner } from '@/ui/Banner';
import type { ButtonProps } from '@/ui/Button';
import { Explanation } from './Explanation';
import { recorder } from './pings';
import { usePosition } from './use-position';

interface Props {
  kind: 'home' | 'chosen';
  onAdded: () => void;
  decline: ButtonProps;
  wholeScreen?: boolean;
  untitled?: boolean;
}

/** Chooses a private zone on a map that shades the cells it will cover. */
export function ZoneStep({ kind, onAdded, ...rest }: Props) {
  const { t } = useTranslation();
  const [moved, setMoved] = useState<Point>();
  const { point: start, source } = usePosition();
  const point = moved ?? start;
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
        // The middle of town, shown for want of a position, would leave the real place unprotected.
        disabled: !moved && source !== 'device',
        onPress: () => point && recorder.addZone(point, kind).then(onAdded),
      }}
      {...rest}
    >
      {point ? (
        <PointPicker
          hideLabel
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
