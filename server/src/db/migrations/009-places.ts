import { required, unique, type Migration } from '../migration.ts';

export const places: Migration = {
  steps: ({ schema, keyedTable }) => [
    keyedTable('placeImports').addColumn('hasTiles', 'integer', required),
    keyedTable('places')
      .addColumn('ref', 'text', unique)
      .addColumn('extract', 'text')
      .addColumn('listId', 'text')
      .addColumn('name', 'text', required)
      .addColumn('category', 'text', required)
      .addColumn('address', 'text')
      .addColumn('lat', 'double precision', required)
      .addColumn('lng', 'double precision', required),
    schema
      .createTable('mapTiles')
      .addColumn('z', 'integer', required)
      .addColumn('x', 'integer', required)
      .addColumn('y', 'integer', required)
      .addColumn('data', 'bytea', required)
      .addPrimaryKeyConstraint('mapTiles_pk', ['z', 'x', 'y']),
  ],
};
