import type { Migration } from '../migration.ts';

export const momentEditions: Migration = {
  steps: ({ schema }) => [
    schema
      .alterTable('moments')
      .addColumn('description', 'text', (column) => column.notNull().defaultTo('')),
    // A Moment's row is never deleted, so this needs no constraint.
    schema.alterTable('moments').addColumn('nextKey', 'bigint'),
    schema.alterTable('participations').addColumn('hostToldAt', 'bigint'),
  ],
};
