import type { Feature } from '#server/feature.ts';

export const account: Feature = { handlers: {} };
