import type { Migration } from '../migration.ts';

export const presence: Migration = { steps: () => [] };
