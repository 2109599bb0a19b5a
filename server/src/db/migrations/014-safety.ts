import { sql as raw } from 'kysely';
import { ownedBy, required, type Migration } from '../migration.ts';

export const safety: Migration = {
  steps: ({ schema, keyedTable, index, run }) => [
    keyedTable('threadSpells')
      .addColumn('id', 'text', required)
      .addColumn('threadKey', 'bigint', ownedBy('threads'))
      .addColumn('memberKey', 'bigint', ownedBy('members'))
      .addColumn('joinedAt', 'bigint', required)
      .addColumn('leftAt', 'bigint'),
    run(raw`
      insert into "threadSpells" (id, "threadKey", "memberKey", "joinedAt")
      select coalesce(part.id, threads.id), threads.key, seat."memberKey",
        coalesce(part."updatedAt", seat."activeAt")
      from "threadMembers" seat
      join threads on threads.key = seat."threadKey"
      left join participations part
        on part."momentKey" = threads."momentKey" and part."memberKey" = seat."memberKey"`),
    index('threadSpells', 'id'),
    index('threadSpells', 'threadKey', 'memberKey'),
    index('threadSpells', 'memberKey', 'threadKey'),

    schema
      .alterTable('reports')
      .addColumn('conversation', 'text', (column) => column.notNull().defaultTo('[]')),
    index('moderationLog', 'reportKey'),

    schema.alterTable('suspensions').addColumn('mailboxHash', 'text'),
    run(raw`update suspensions set "mailboxHash" = "addressHash"`),
    index('suspensions', 'mailboxHash'),
  ],
};
