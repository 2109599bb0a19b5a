import * as fc from 'fast-check';
import { bruteForceCrossings, pairName } from '#dev/testing/brute-force.ts';
import { offset } from '../geo.ts';
import { snap } from '../presence/grid.ts';
import { PackedPings } from '../presence/packed-pings.ts';
import { MINUTE } from '../time.ts';
import { findPairs } from './kernel.ts';
import { Scene } from './scene.ts';
import { NEVER_CROSSED, recount } from './tally.ts';

const NOON = Date.parse('2027-03-01T12:00:00Z');
const CELL = snap({ lat: 48.8566, lng: 2.3522 });

const ping = (memberKey, minute, northM = 0, round = 1) => ({
  ...offset(CELL, northM, 0),
  memberKey,
  round,
  nearHome: false,
  recordedAt: NOON + minute * MINUTE,
});

function sceneOf(pings, news = pings) {
  const times = news.map(({ recordedAt }) => recordedAt);
  const stored = PackedPings.of(pings.toSorted((one, other) => one.recordedAt - other.recordedAt));
  const lastKey = Math.max(...pings.map(({ memberKey }) => memberKey));
  return new Scene([stored], { from: Math.min(...times), to: Math.max(...times) }, lastKey);
}

test('pings up to two hours late, and runs done twice, give the counts of brute force', async () => {
  const sent = fc.noBias(
    fc.tuple(
      fc.integer({ min: 1, max: 3 }),
      fc.nat(3),
      fc.nat(30),
      fc.nat(90),
      fc.oneof(fc.constant(0), fc.nat(120)),
    ),
  );
  let moved = 0;
  await fc.assert(
    fc.property(fc.array(sent, { minLength: 25, maxLength: 40 }), (all) => {
      // Meetings just under 3 hours apart, where a minute decides whether the next one counts.
      const pings = all.map(([member, meeting, minutes, northM, lateBy]) => {
        const minute = meeting * 175 + minutes;
        return ping(member, minute, northM, 1 + Math.ceil((minute + lateBy) / 15));
      });
      const tallies = {};
      for (const round of [...new Set(pings.map(({ round }) => round))].sort((a, b) => a - b)) {
        const scene = sceneOf(
          pings.filter((it) => it.round <= round),
          pings.filter((it) => it.round === round),
        );
        const { a, b, length } = findPairs(scene.pings, round - 1);
        for (let index = 0; index < length; index++) {
          const name = pairName(a[index], b[index]);
          const earliest = (from, before) => scene.earliestMatch(a[index], b[index], from, before);
          const tally = recount(tallies[name] ?? NEVER_CROSSED, earliest);
          if (tally && tally.count === tallies[name]?.count) moved++;
          tallies[name] = tally ?? tallies[name];
          expect(recount(tallies[name], earliest)).toBeUndefined();
        }
      }
      const expected = Object.entries(bruteForceCrossings(pings)).map(([name, times]) => [
        name,
        expect.objectContaining({ count: times.length, lastAt: times.at(-1) }),
      ]);
      expect(tallies).toEqual(Object.fromEntries(expected));
    }),
    { seed: 3, numRuns: 60 },
  );
  expect(moved).toBeGreaterThan(50);
});

describe('the crowd limit', () => {
  const crowd = (size, minute = 0) =>
    Array.from({ length: size }, (_, index) => ping(index + 1, minute));
  const membersIn = (scene) => scene.pings.toArray().map(({ memberKey }) => memberKey);

  test('keeps 1,000 members in a cell, however often they ping, and drops 1,001', () => {
    expect(sceneOf([...crowd(1000), ...crowd(1000, 1)]).pings.length).toBe(2000);
    expect(sceneOf(crowd(1001)).pings.length).toBe(0);
  });

  test('spares the next cell, and the same cell more than 10 minutes later', () => {
    const others = [ping(2001, 0, 101), ping(2002, 10), ping(2003, 10.01)];
    expect(membersIn(sceneOf([...crowd(1001), ...others]))).toEqual([2001, 2003]);
  });

  test('still holds for an old ping when its crowd is long before the new one', () => {
    const arrival = ping(2002, 18);
    expect(membersIn(sceneOf([...crowd(1001), ping(2001, 9), arrival], [arrival]))).toEqual([2002]);
  });
});
