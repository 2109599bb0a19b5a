import { useTranslation } from 'react-i18next';
import type { Point } from '#core/geo.ts';
import { cellOf, snap } from '#core/presence/grid.ts';
import { Card } from '@/ui/Card';
import { cellOutline } from './cell-outline';
import { Pin } from './Pin';
import { TownMap } from './TownMap';

interface Props {
  point: Point;
  label: string;
  /** Shades the point's grid cell in place of a pin. */
  approximate?: boolean;
  color?: 'marigold' | 'teal';
}

/** A small still map of one place. */
export function PlaceMap({ point: { lat, lng }, label, approximate, color = 'marigold' }: Props) {
  const { t } = useTranslation();
  const point = { lat, lng };
  return (
    <Card flush style={{ height: 160 }}>
      <TownMap
        label={t('places.mapOf', { place: label })}
        camera={{ centre: point, zoom: 14.5 }}
        namesAround={snap(point)}
        areas={approximate ? [{ outline: cellOutline(cellOf(point)), color }] : []}
        markers={
          approximate
            ? []
            : [{ id: 'place', point, label, standing: true, view: <Pin color={color} /> }]
        }
      />
    </Card>
  );
}
