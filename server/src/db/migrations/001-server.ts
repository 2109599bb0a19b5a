import { required, type Migration } from '../migration.ts';

export const server: Migration = {
  steps: ({ orderedTable, index }) => [
    orderedTable('purpose', ['name']).addColumn('name', 'text', required),
    orderedTable('jobs', ['name'])
      .addColumn('name', 'text', required)
      .addColumn('dueAt', 'bigint', required)
      .addColumn('runner', 'text')
      .addColumn('leaseUntil', 'bigint', required),
    orderedTable('rateLimits', ['subject', 'name'])
      .addColumn('subject', 'text', required)
      .addColumn('name', 'text', required)
      .addColumn('used', 'integer', required)
      .addColumn('resetsAt', 'bigint', required),
    index('rateLimits', 'resetsAt'),
  ],
};
