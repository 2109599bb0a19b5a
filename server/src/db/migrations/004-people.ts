import type { Migration } from '../migration.ts';

export const people: Migration = { steps: () => [] };
