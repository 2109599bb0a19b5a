import type { Feature } from '#server/feature.ts';

export const requests: Feature = { handlers: {} };
