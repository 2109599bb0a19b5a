import { ownedBy, pointsTo, required, unique, type Migration } from '../migration.ts';

export const chat: Migration = {
  steps: ({ keyedTable, orderedTable, index }) => [
    keyedTable('threads')
      .addColumn('id', 'text', unique)
      .addColumn('momentKey', 'bigint', (column) =>
        column.unique().references('moments.key').onDelete('cascade'),
      )
      .addColumn('memberA', 'bigint', pointsTo('members'))
      .addColumn('memberB', 'bigint', pointsTo('members'))
      .addColumn('closesAt', 'bigint')
      .addColumn('lastSentAt', 'bigint', required),
    index('threads', 'memberA', 'memberB').unique(),
    index('threads', 'memberB'),

    orderedTable('threadMembers', ['threadKey', 'memberKey'])
      .addColumn('threadKey', 'bigint', ownedBy('threads'))
      .addColumn('memberKey', 'bigint', ownedBy('members'))
      .addColumn('readUpTo', 'bigint', required)
      .addColumn('activeAt', 'bigint', required),
    index('threadMembers', 'memberKey', 'activeAt', 'threadKey'),

    keyedTable('messages')
      .addColumn('id', 'text', unique)
      .addColumn('threadKey', 'bigint', ownedBy('threads'))
      .addColumn('senderKey', 'bigint', pointsTo('members'))
      .addColumn('body', 'text', required)
      .addColumn('preset', 'text')
      .addColumn('sentAt', 'bigint', required),
    index('messages', 'threadKey', 'sentAt').unique(),
    index('messages', 'senderKey'),

    orderedTable('hiddenMessages', ['messageKey', 'memberKey'])
      .addColumn('messageKey', 'bigint', ownedBy('messages'))
      .addColumn('memberKey', 'bigint', ownedBy('members')),
    index('hiddenMessages', 'memberKey'),
  ],
};
