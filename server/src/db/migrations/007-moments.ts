import type { CreateTableBuilder } from 'kysely';
import { ownedBy, pointsTo, required, unique, type Migration } from '../migration.ts';

const numbers =
  (...names: string[]) =>
  (table: CreateTableBuilder<string, string>) =>
    names.reduce((built, name) => built.addColumn(name, 'double precision', required), table);

export const moments: Migration = {
  steps: ({ keyedTable, orderedTable, index }) => [
    keyedTable('moments')
      .addColumn('id', 'text', unique)
      .addColumn('hostKey', 'bigint', pointsTo('members'))
      .addColumn('heirKey', 'bigint', pointsTo('members'))
      .addColumn('meetNow', 'integer', required)
      .addColumn('activity', 'text', required)
      .addColumn('title', 'text', required)
      .addColumn('placeName', 'text', required)
      .$call(numbers('lat', 'lng'))
      .addColumn('droppedPin', 'integer', required)
      .addColumn('timeZone', 'text', required)
      .addColumn('day', 'integer', required)
      .addColumn('startsAt', 'bigint', required)
      .addColumn('endsAt', 'bigint', required)
      .addColumn('spots', 'integer', required)
      .addColumn('acceptance', 'text', required)
      .addColumn('audience', 'text', required)
      .addColumn('language', 'text')
      .addColumn('cancelledAt', 'bigint')
      .addColumn('revision', 'integer', required)
      .addColumn('step', 'text')
      .addColumn('stepAt', 'bigint'),
    index('moments', 'hostKey', 'startsAt'),
    index('moments', 'heirKey'),
    index('moments', 'step', 'stepAt'),

    orderedTable('participations', ['momentKey', 'memberKey'])
      .addColumn('momentKey', 'bigint', ownedBy('moments'))
      .addColumn('memberKey', 'bigint', ownedBy('members'))
      .addColumn('id', 'text', unique)
      .addColumn('state', 'text', required)
      .addColumn('standing', 'text')
      .addColumn('turn', 'integer', required)
      .addColumn('updatedAt', 'bigint', required)
      .addColumn('said', 'text')
      .addColumn('metAt', 'bigint')
      .addColumn('wishedAt', 'bigint'),
    index('participations', 'memberKey', 'state', 'momentKey'),

    orderedTable('listings', ['square', 'startsAt', 'momentKey'])
      .addColumn('square', 'bigint', required)
      .addColumn('startsAt', 'bigint', required)
      .addColumn('momentKey', 'bigint', ownedBy('moments'))
      .addColumn('until', 'bigint', required)
      .$call(numbers('x', 'y', 'z'))
      .addColumn('activity', 'text', required)
      .addColumn('day', 'integer', required)
      .addColumn('language', 'text'),
    index('listings', 'momentKey'),

    orderedTable('stayInTouch', ['momentKey', 'fromKey', 'toKey'])
      .addColumn('momentKey', 'bigint', ownedBy('moments'))
      .addColumn('fromKey', 'bigint', ownedBy('members'))
      .addColumn('toKey', 'bigint', ownedBy('members')),
    index('stayInTouch', 'fromKey'),
    index('stayInTouch', 'toKey'),

    orderedTable('momentAlerts', ['memberKey'])
      .addColumn('memberKey', 'bigint', ownedBy('members'))
      .addColumn('activities', 'text', required)
      .$call(numbers('lat', 'lng', 'x', 'y', 'z'))
      .addColumn('square', 'bigint', required)
      .addColumn('sent', 'integer', required)
      .addColumn('resetsAt', 'bigint', required),
    index('momentAlerts', 'square'),
    orderedTable('friendAlerts', ['memberKey']).addColumn(
      'memberKey',
      'bigint',
      ownedBy('members'),
    ),

    orderedTable('freeMembers', ['memberKey'])
      .addColumn('memberKey', 'bigint', ownedBy('members'))
      .addColumn('activity', 'text', required)
      .addColumn('until', 'bigint', required)
      .addColumn('openBefore', 'bigint')
      .addColumn('announced', 'integer', required)
      .addColumn('friendsToldAt', 'bigint'),
    index('freeMembers', 'until'),
  ],
};
