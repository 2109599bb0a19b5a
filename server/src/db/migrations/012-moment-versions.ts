import type { Migration } from '../migration.ts';

export const momentVersions: Migration = {
  steps: ({ schema }) => [
    schema
      .alterTable('moments')
      .addColumn('version', 'bigint', (column) => column.notNull().defaultTo(0)),
  ],
};
