import { sql } from 'kysely';
import { ownedBy, required, type Migration } from '../migration.ts';

export const presence: Migration = {
  steps: ({ orderedTable, index }) => [
    orderedTable('tracks', ['slot', 'memberKey'])
      .addColumn('slot', 'integer', required)
      .addColumn('memberKey', 'bigint', required)
      .addColumn('round', 'integer', required)
      .addColumn('pings', 'bytea', required),
    orderedTable('pingRounds', ['key'])
      .addColumn('key', 'integer', required)
      .addColumn('current', 'integer', required)
      .addColumn('examined', 'integer', required)
      .addColumn('examinedAt', 'bigint', required),
    orderedTable('dots', ['memberKey'])
      .addColumn('memberKey', 'bigint', ownedBy('members'))
      .addColumn('gridRow', 'integer', required)
      .addColumn('lat', 'double precision', required)
      .addColumn('lng', 'double precision', required)
      .addColumn('seenAt', 'bigint', required),
    index('dots', 'gridRow', 'lng'),
    orderedTable('mapSquares', ['day', 'memberKey', 'square'])
      .addColumn('day', 'integer', required)
      .addColumn('memberKey', 'bigint', required)
      .addColumn('square', 'bigint', required),
    index('members', 'openUntil').where(sql.ref('openUntil'), 'is not', null),
    orderedTable('meetups', ['memberKey', 'day', 'otherKey'])
      .addColumn('memberKey', 'bigint', ownedBy('members'))
      .addColumn('day', 'integer', required)
      .addColumn('otherKey', 'bigint', ownedBy('members')),
    index('meetups', 'otherKey'),
    orderedTable('erasedMembers', ['memberKey']).addColumn('memberKey', 'bigint', required),
  ],
};
