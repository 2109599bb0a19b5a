import type { Migration } from '../migration.ts';

export const chat: Migration = { steps: () => [] };
