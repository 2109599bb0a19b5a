import { ownedBy, required, unique, type Migration } from '../migration.ts';

export const profile: Migration = {
  steps: ({ keyedTable, orderedTable, index }) => [
    keyedTable('members')
      .addColumn('id', 'text', unique)
      .addColumn('address', 'text', unique)
      .addColumn('language', 'text', required)
      .addColumn('visibility', 'text', (column) => column.notNull().defaultTo('discreet'))
      .addColumn('openUntil', 'bigint')
      .addColumn('termsAcceptedAt', 'bigint')
      .addColumn('onboardedAt', 'bigint')
      .addColumn('suspendedAt', 'bigint')
      .addColumn('createdAt', 'bigint', required)
      .addColumn('birthDate', 'text')
      .addColumn('homeCity', 'text')
      .addColumn('about', 'text', (column) => column.notNull().defaultTo('{}')),
    orderedTable('photos', ['memberKey', 'id'])
      .addColumn('memberKey', 'bigint', ownedBy('members'))
      .addColumn('id', 'text', unique)
      .addColumn('blurredId', 'text', unique)
      .addColumn('position', 'integer', required),
    orderedTable('strayFiles', ['name'])
      .addColumn('name', 'text', required)
      .addColumn('deleteAt', 'bigint', required),
    index('strayFiles', 'deleteAt'),
  ],
};
