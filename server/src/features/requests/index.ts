import type { Feature } from '#server/feature.ts';
import { handlers } from './routes.ts';

export const requests: Feature = { handlers };
