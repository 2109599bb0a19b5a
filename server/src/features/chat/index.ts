import type { Feature } from '#server/feature.ts';

export const chat: Feature = { handlers: {} };
