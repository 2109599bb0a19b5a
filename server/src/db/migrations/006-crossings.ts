import type { Migration } from '../migration.ts';

export const crossings: Migration = { steps: () => [] };
