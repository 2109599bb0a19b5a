import type { Feature } from '#server/feature.ts';

export const places: Feature = { handlers: {} };
