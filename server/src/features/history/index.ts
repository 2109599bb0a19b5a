import type { Feature } from '#server/feature.ts';

export const history: Feature = { handlers: {} };
