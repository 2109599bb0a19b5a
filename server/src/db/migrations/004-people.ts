import { ownedBy, required, unique, type Migration } from '../migration.ts';

export const people: Migration = {
  steps: ({ keyedTable, orderedTable, index }) => [
    keyedTable('unlockRequests')
      .addColumn('id', 'text', unique)
      .addColumn('fromKey', 'bigint', ownedBy('members'))
      .addColumn('toKey', 'bigint', ownedBy('members'))
      .addColumn('createdAt', 'bigint', required)
      .addColumn('declinedAt', 'bigint')
      .addColumn('withdrawnAt', 'bigint'),
    index('unlockRequests', 'fromKey', 'toKey').unique(),
    index('unlockRequests', 'toKey', 'createdAt'),
    index('unlockRequests', 'createdAt'),
    orderedTable('connections', ['memberKey', 'otherKey'])
      .addColumn('memberKey', 'bigint', ownedBy('members'))
      .addColumn('otherKey', 'bigint', ownedBy('members'))
      .addColumn('source', 'text', required)
      .addColumn('createdAt', 'bigint', required),
    index('connections', 'otherKey'),
    index('connections', 'memberKey', 'createdAt', 'otherKey'),
    keyedTable('blocks')
      .addColumn('id', 'text', unique)
      .addColumn('blockerKey', 'bigint', ownedBy('members'))
      .addColumn('blockedKey', 'bigint', ownedBy('members'))
      .addColumn('label', 'text', required)
      .addColumn('sharedMoments', 'text', required)
      .addColumn('createdAt', 'bigint', required),
    index('blocks', 'blockerKey', 'blockedKey').unique(),
    index('blocks', 'blockedKey', 'blockerKey'),
  ],
};
