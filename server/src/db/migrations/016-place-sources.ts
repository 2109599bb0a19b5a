import { sql, type ColumnDefinitionBuilder } from 'kysely';
import { required, type Migration } from '../migration.ts';

const earlier = (column: ColumnDefinitionBuilder) => column.notNull().defaultTo('earlier-extracts');

export const placeSources: Migration = {
  steps: ({ schema, orderedTable, run }) => [
    orderedTable('placeSources', ['ref', 'source'])
      .addColumn('ref', 'text', (ref) => ref.notNull().references('places.ref').onDelete('cascade'))
      .addColumn('source', 'text', required),
    run(sql`insert into "placeSources" (ref, source)
      select ref, case when "extract" is null then 'earlier-lists' else 'earlier-extracts' end
      from places`),
    schema.alterTable('mapTiles').addColumn('source', 'text', earlier),
    // The last row alone now says whether the server has streets.
    run(sql`update ${sql.table('placeImports')} set ${sql.ref('hasTiles')} = 1
      where exists (select 1 from ${sql.table('mapTiles')})`),
    orderedTable('removedPlaces', ['ref']).addColumn('ref', 'text', required),
  ],
};
