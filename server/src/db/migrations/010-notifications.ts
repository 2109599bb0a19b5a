import type { CreateTableBuilder } from 'kysely';
import { ownedBy, required, unique, type Migration } from '../migration.ts';

/** Keys are never used twice and are looked up when the text is written, so these need no constraint. */
const subject = (table: CreateTableBuilder<string, string>) =>
  table
    .addColumn('kind', 'text', required)
    .addColumn('actorKey', 'bigint')
    .addColumn('momentKey', 'bigint')
    .addColumn('threadKey', 'bigint')
    .addColumn('messageKey', 'bigint')
    .addColumn('detail', 'text')
    .addColumn('createdAt', 'bigint', required);

export const notifications: Migration = {
  steps: ({ keyedTable, orderedTable, index }) => [
    subject(keyedTable('notices')).addColumn('readers', 'text', required),

    subject(keyedTable('notifications'))
      .addColumn('id', 'text', required)
      .addColumn('memberKey', 'bigint', ownedBy('members'))
      .addColumn('read', 'integer', required),
    index('notifications', 'memberKey', 'createdAt', 'key'),
    index('notifications', 'memberKey', 'threadKey').unique(),
    index('notifications', 'createdAt'),

    keyedTable('pushTokens')
      .addColumn('token', 'text', unique)
      .addColumn('platform', 'text', required)
      .addColumn('memberKey', 'bigint', ownedBy('members'))
      .addColumn('sessionKey', 'bigint', ownedBy('sessions')),
    index('pushTokens', 'memberKey'),
    index('pushTokens', 'sessionKey'),

    subject(keyedTable('pushQueue'))
      .addColumn('memberKey', 'bigint', required)
      .addColumn('tokenKey', 'bigint', ownedBy('pushTokens'))
      .addColumn('dueAt', 'bigint', required),
    index('pushQueue', 'dueAt', 'key'),
    index('pushQueue', 'tokenKey'),

    orderedTable('pushTickets', ['createdAt', 'ticket'])
      .addColumn('createdAt', 'bigint', required)
      .addColumn('ticket', 'text', required)
      .addColumn('tokenKey', 'bigint', required),

    keyedTable('mailQueue')
      .addColumn('memberKey', 'bigint', (key) => key.references('members.key').onDelete('cascade'))
      .addColumn('to', 'text', required)
      .addColumn('subject', 'text', required)
      .addColumn('text', 'text', required)
      .addColumn('createdAt', 'bigint', required)
      .addColumn('dueAt', 'bigint', required),
    index('mailQueue', 'dueAt', 'key'),
    index('mailQueue', 'memberKey'),

    orderedTable('mutedTopics', ['memberKey', 'topic'])
      .addColumn('memberKey', 'bigint', ownedBy('members'))
      .addColumn('topic', 'text', required),
  ],
};
