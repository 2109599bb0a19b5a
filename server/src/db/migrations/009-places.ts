import type { Migration } from '../migration.ts';

export const places: Migration = { steps: () => [] };
