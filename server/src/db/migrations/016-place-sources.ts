import { sql, type ColumnDefinitionBuilder } from 'kysely';
import { required, type Migration } from '../migration.ts';

const earlier = (column: ColumnDefinitionBuilder) => column.notNull().defaultTo('earlier-extracts');

export const placeSources: Migration = {
  steps: ({ schema, orderedTable, run }) => [
    schema.alterTable('places').addColumn('source', 'text', earlier),
    schema.alterTable('mapTiles').addColumn('source', 'text', earlier),
    run(sql`update places set source = 'earlier-lists' where "extract" is null`),
    // The last row alone now says whether the server has streets.
    run(sql`update ${sql.table('placeImports')} set ${sql.ref('hasTiles')} = 1
      where exists (select 1 from ${sql.table('mapTiles')})`),
    orderedTable('removedPlaces', ['ref']).addColumn('ref', 'text', required),
  ],
};
