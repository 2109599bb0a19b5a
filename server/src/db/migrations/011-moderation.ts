import { ownedBy, pointsTo, required, unique, type Migration } from '../migration.ts';

export const moderation: Migration = {
  steps: ({ keyedTable, orderedTable, index }) => [
    keyedTable('reports')
      .addColumn('id', 'text', unique)
      .addColumn('reporterKey', 'bigint', pointsTo('members'))
      .addColumn('targetKey', 'bigint', pointsTo('members'))
      .addColumn('targetAddress', 'text')
      .addColumn('targetHash', 'text', required)
      .addColumn('momentKey', 'bigint', pointsTo('moments'))
      .addColumn('about', 'text', required)
      .addColumn('reason', 'text', required)
      .addColumn('rank', 'integer', required)
      .addColumn('state', 'text', required)
      .addColumn('createdAt', 'bigint', required)
      .addColumn('note', 'text', required)
      .addColumn('evidence', 'text', required),
    index('reports', 'state', 'rank', 'key'),
    index('reports', 'targetHash'),
    index('reports', 'reporterKey'),
    index('reports', 'targetKey'),
    index('reports', 'momentKey'),
    orderedTable('reportPhotos', ['reportKey', 'id'])
      .addColumn('reportKey', 'bigint', ownedBy('reports'))
      .addColumn('id', 'text', unique)
      .addColumn('photoId', 'text', required),
    keyedTable('moderationLog')
      .addColumn('moderatorKey', 'bigint', pointsTo('members'))
      .addColumn('reportKey', 'bigint', ownedBy('reports'))
      .addColumn('action', 'text', required)
      .addColumn('reason', 'text', required)
      .addColumn('createdAt', 'bigint', required),
    index('moderationLog', 'moderatorKey'),
  ],
};
