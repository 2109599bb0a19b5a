import { required, type Migration } from '../migration.ts';

export const secret: Migration = {
  steps: ({ orderedTable }) => [
    orderedTable('secret', ['key'])
      .addColumn('key', 'integer', required)
      .addColumn('digest', 'text', required)
      .addColumn('sealedAddressKey', 'text'),
  ],
};
