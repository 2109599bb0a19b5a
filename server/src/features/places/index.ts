import type { Feature } from '#server/feature.ts';
import { handlers } from './routes.ts';
import { mountTiles } from './tiles.ts';

export const places: Feature = { handlers, mount: mountTiles };
