import { required, type Migration } from '../migration.ts';

export const crossings: Migration = {
  file: 'crossings',
  steps({ orderedTable, index }) {
    const pairs = (name: string) =>
      orderedTable(name, ['memberA', 'memberB'])
        .addColumn('memberA', 'integer', required)
        .addColumn('memberB', 'integer', required)
        .addColumn('count', 'integer', required)
        .addColumn('lastDay', 'integer', required)
        .addColumn('placeA', 'smallint', required)
        .addColumn('placeB', 'smallint', required);
    return [
      pairs('recentCrossings')
        .addColumn('lastAt', 'bigint', required)
        .addColumn('previousAt', 'bigint', required),
      orderedTable('recentPartners', ['memberB', 'memberA'])
        .addColumn('memberB', 'integer', required)
        .addColumn('memberA', 'integer', required),
      pairs('crossings'),
      index('crossings', 'memberA', 'lastDay', 'memberB'),
      index('crossings', 'memberB', 'lastDay', 'memberA'),
    ];
  },
};
