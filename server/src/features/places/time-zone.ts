import lookUp from '@photostructure/tz-lookup';
import type { Point } from '#core/geo.ts';

export const timeZoneAt = ({ lat, lng }: Point): string => lookUp(lat, lng);
