import type { Feature } from '#server/feature.ts';

export const moments: Feature = { handlers: {} };
