import type { Feature } from '#server/feature.ts';

export const moderation: Feature = { handlers: {} };
