import type { Migration } from '../migration.ts';

export const profile: Migration = { steps: () => [] };
