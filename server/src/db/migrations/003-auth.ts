import { ownedBy, pointsTo, required, unique, type Migration } from '../migration.ts';

export const auth: Migration = {
  steps: ({ keyedTable, orderedTable, index }) => [
    orderedTable('challenges', ['id'])
      .addColumn('id', 'text', required)
      .addColumn('address', 'text', required)
      .addColumn('language', 'text', required)
      .addColumn('codeHash', 'text', required)
      .addColumn('tries', 'integer', required)
      .addColumn('expiresAt', 'bigint', required),
    index('challenges', 'address'),
    keyedTable('sessions')
      .addColumn('id', 'text', unique)
      .addColumn('memberKey', 'bigint', ownedBy('members'))
      .addColumn('device', 'text')
      .addColumn('createdAt', 'bigint', required)
      .addColumn('lastUsedAt', 'bigint', required),
    index('sessions', 'memberKey'),
    index('sessions', 'lastUsedAt'),
    orderedTable('moderators', ['address']).addColumn('address', 'text', required),
    orderedTable('suspensions', ['addressHash'])
      .addColumn('addressHash', 'text', required)
      .addColumn('memberKey', 'bigint', pointsTo('members'))
      .addColumn('reason', 'text', required),
    index('suspensions', 'memberKey'),
  ],
};
