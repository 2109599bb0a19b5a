import type { ReactElement } from 'react';
import type { Point } from '#core/geo.ts';
import type { Basemap, Place } from '#core/places/contract.ts';

export interface Camera {
  centre: Point;
  /** The world is 512 points wide at 0, and doubles with each step. */
  zoom: number;
}

export const ZOOMS = { min: 9, max: 18 };

export interface MapMarker {
  id: string;
  point: Point;
  /** A pin's foot is on its point. Anything else is centred on it. */
  standing?: boolean;
  view: ReactElement;
  label: string;
  /** A screen to open. With neither this nor `onPress`, the marker is only a picture. */
  href?: string;
  onPress?: () => void;
  testID?: string;
}

export interface Ring {
  centre: Point;
  radiusM: number;
  label: string;
}

export interface MapProps {
  label: string;
  camera: Camera;
  /** Called once the member has moved the map. Without it, the map is a still picture. */
  onMove?: (camera: Camera) => void;
  onPress?: (point: Point) => void;
  markers?: MapMarker[];
  rings?: Ring[];
  areas?: { outline: Point[]; color: 'teal' | 'marigold' }[];
  /** Named where the map has no names of its own. */
  places?: Place[];
  /** The web map's streets. A phone's map brings its own. */
  basemap?: Basemap;
}
