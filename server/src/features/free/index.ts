import type { Feature } from '#server/feature.ts';

export const free: Feature = { handlers: {} };
