import { HOUR, MINUTE, toInstant } from '#core/time.ts';
import { bruteForceCounts, storedCounts } from '#dev/testing/brute-force.ts';
import { pingAt } from '#dev/testing/pings.ts';
import { seedMembers, tokenOfSeeded } from '#dev/testing/seeded-members.ts';
import { readTrace } from '#dev/testing/traces.ts';
import { startWorld } from '#dev/testing/world.ts';
import { purgePresence } from '#server/features/presence/purge.ts';
import { findCrossings } from './job.ts';

let world;
afterEach(() => world.close());

async function acceptedOf([memberKey, pings]) {
  const response = await world.server.app.inject({
    method: 'POST',
    url: '/api/pings',
    headers: { authorization: `Bearer ${await tokenOfSeeded(world.ctx.keys, memberKey)}` },
    body: { pings: pings.map((ping) => pingAt(ping, ping.recordedAt)) },
  });
  const refused = response.json().refusals.map(({ index }) => index);
  return pings.filter((_, index) => !refused.includes(index));
}

/** A trace has thousands of steps, and the jobs that read no ping would take most of each. */
const putOffOtherJobs = (sql) =>
  sql
    .updateTable('jobs')
    .set({ dueAt: Number.MAX_SAFE_INTEGER })
    .where('name', 'not in', [findCrossings.name, purgePresence.name])
    .execute();

test.each([
  ['porto-taxis', 427, 5 * MINUTE],
  ['gowalla-new-york', 241, HOUR],
])(
  '%s gives the pairs and counts of brute force over its accepted pings',
  async (name, knownPairs, stepMs) => {
    const { pings, members } = readTrace(name);
    expect(Object.keys(bruteForceCounts(pings))).toHaveLength(knownPairs);

    const start = pings[0].recordedAt;
    world = await startWorld({ startsAt: toInstant(start) });
    await seedMembers(world.ctx.db, members, start);
    await world.ctx.db.write(putOffOtherJobs);

    // Every third member's phone is on a bad network, and uploads 50 minutes late.
    const sentAt = ({ memberKey, recordedAt }) =>
      recordedAt + (memberKey % 3 === 0 ? 50 * MINUTE : 0);
    const steps = Map.groupBy(pings, (ping) => Math.ceil((sentAt(ping) - start) / stepMs));
    const accepted = [];
    for (let step = 0; step <= Math.max(...steps.keys()); step++) {
      const uploads = Map.groupBy(steps.get(step) ?? [], ({ memberKey }) => memberKey);
      accepted.push(...(await Promise.all([...uploads].map(acceptedOf))).flat());
      await world.advance(stepMs);
    }

    const expected = bruteForceCounts(accepted);
    expect(Object.keys(expected).length).toBeGreaterThan(knownPairs / 2);
    expect(Math.max(...Object.values(expected))).toBeGreaterThan(1);
    expect(await storedCounts(world.ctx.db.read)).toEqual(expected);
  },
);
