import type { Migration } from '../migration.ts';

export const moments: Migration = { steps: () => [] };
