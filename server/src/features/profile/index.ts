import type { Feature } from '#server/feature.ts';

export const profile: Feature = { handlers: {} };
