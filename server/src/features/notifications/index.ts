import type { Feature } from '#server/feature.ts';

export const notifications: Feature = { handlers: {} };
