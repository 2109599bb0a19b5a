import type { Feature } from '#server/feature.ts';

export const auth: Feature = { handlers: {} };
