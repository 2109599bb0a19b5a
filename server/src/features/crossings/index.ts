import type { Feature } from '#server/feature.ts';

export const crossings: Feature = { handlers: {} };
