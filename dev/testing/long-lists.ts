import { sql as raw } from 'kysely';
import { DAY, MINUTE } from '#core/time.ts';
import type { World } from '#dev/testing/world.ts';
import { transact } from '#server/events/change.ts';
import { connect } from '#server/features/people/connections.ts';
import { numbers, seededIdSql } from '#dev/testing/seeded-members.ts';

/** Member 1 has crossed the others up to six times, twenty of them a day. A bio says which day. */
export async function seedCrossings({ ctx, clock }: World, crossings: number) {
  const today = raw.lit(Math.floor(clock.now() / DAY));
  await ctx.db.write((sql) =>
    raw`update members set about = json_object('firstName', 'Alex', 'bio', 'Day ' || (key / 20) || ', still new here.',
      'interests', json_array('coffee', 'running', 'books'))`.execute(sql),
  );
  await ctx.db.writeCrossings((sql) =>
    raw`with recursive ${numbers('keys', crossings)}
      insert into crossings ("memberA", "memberB", count, "lastDay", "placeA", "placeB")
      select 1, n + 1, 1 + n % 6, ${today} - (n + 1) / 20, n % 4, n % 4 from keys`.execute(sql),
  );
}

/** Members 1 and 2 have written messages of varied length, each starting with its number. */
export async function seedThread({ ctx, clock }: World, messages: number) {
  await transact(ctx, (change) => connect(change, 1, 2, 'unlock'));
  const thread = await ctx.db.read.selectFrom('threads').selectAll().executeTakeFirstOrThrow();
  const lastSentAt = clock.now();
  const words = 'Shall we try the new place by the canal, or the usual one? '.repeat(3);
  await ctx.db.write(async (sql) => {
    await raw`with recursive ${numbers('keys', messages)}
      insert into messages (id, "threadKey", "senderKey", body, "sentAt")
      select ${seededIdSql('message', 'n')}, ${thread.key}, 1 + n / 2 % 2,
        'No. ' || n || ': ' || substr(${words}, 1, n * 37 % 150),
        ${raw.lit(lastSentAt)} - (${raw.lit(messages)} - n) * ${raw.lit(30 * MINUTE)}
      from keys`.execute(sql);
    await sql.updateTable('threads').set({ lastSentAt }).execute();
  });
  return thread.id;
}
