import * as fc from 'fast-check';
import { bruteForceCrossings, pairName } from '#dev/testing/brute-force.ts';
import { distance, offset } from '../geo.ts';
import { PackedPings } from '../presence/packed-pings.ts';
import { MINUTE } from '../time.ts';
import { findPairs } from './kernel.ts';

const NOON = Date.parse('2027-03-01T12:00:00Z');

const PLACES = Object.entries({
  Paris: { lat: 48.8566, lng: 2.3522 },
  'the equator at Greenwich': { lat: 0, lng: 0 },
  'the date line in Fiji': { lat: -16.8, lng: 180 },
  Longyearbyen: { lat: 78.22, lng: 15.63 },
  '80° north on the date line': { lat: 80, lng: -180 },
  '3 km from the North Pole': { lat: 89.973, lng: 179.5 },
  'the North Pole': { lat: 89.9996, lng: 10 },
  'the South Pole': { lat: -89.9996, lng: -170 },
});

const ping = (memberKey, point, afterMs = 0, round = 1) => ({
  ...point,
  memberKey,
  round,
  nearHome: false,
  recordedAt: NOON + afterMs,
});

function pairsOf(pings, examined = 0) {
  const { a, b, length } = findPairs(PackedPings.of(pings), examined);
  return Array.from({ length }, (_, index) => pairName(a[index], b[index])).sort();
}

const expectedPairs = (pings) => Object.keys(bruteForceCrossings(pings)).sort();

const upTo = (most) =>
  fc.noBias(fc.integer({ min: -most * 100, max: most * 100 })).map((whole) => whole / 100);

/** Members who lie still, stroll or stride around a place for half an hour. */
function crowdAround(centre) {
  const step = fc.tuple(upTo(1), upTo(1), fc.noBias(fc.nat(30)), fc.constantFrom(1, 2));
  const member = fc.tuple(
    upTo(150),
    upTo(150),
    fc.constantFrom(0, 15, 45, 200),
    fc.array(step, { minLength: 1, maxLength: 6 }),
  );
  return fc
    .array(member, { minLength: 15, maxLength: 30 })
    .map((members) =>
      members.flatMap(([north, east, roamM, steps], index) =>
        steps.map(([up, across, minutes, round]) =>
          ping(
            index + 1,
            offset(centre, north + up * roamM, east + across * roamM),
            minutes * MINUTE,
            round,
          ),
        ),
      ),
    );
}

describe.each(PLACES)('at %s', (_name, place) => {
  test('the kernel finds the same pairs as brute force', async () => {
    let found = 0;
    await fc.assert(
      fc.property(crowdAround(place), (pings) => {
        const expected = expectedPairs(pings);
        expect(pairsOf(pings)).toEqual(expected);
        found += expected.length;
      }),
      { seed: 50, numRuns: 80 },
    );
    expect(found).toBeGreaterThan(500);
  });

  test('50 m is decided to the millimetre, in every direction', () => {
    for (let turn = 0.1; turn < 2 * Math.PI; turn += 0.5) {
      const toward = (metres) =>
        offset(
          place,
          -Math.sign(place.lat || 1) * Math.abs(Math.cos(turn)) * metres,
          Math.sin(turn) * metres,
        );
      let metres = 40;
      while (distance(place, toward(metres)) <= 50) metres += 0.001;
      expect(pairsOf([ping(1, place), ping(2, toward(metres - 0.001))])).toEqual(['1-2']);
      expect(pairsOf([ping(1, place), ping(2, toward(metres))])).toEqual([]);
    }
  });
});

const [[, PARIS]] = PLACES;

test('10 minutes is decided to the millisecond', () => {
  expect(pairsOf([ping(1, PARIS), ping(2, PARIS, 10 * MINUTE)])).toEqual(['1-2']);
  expect(pairsOf([ping(1, PARIS), ping(2, PARIS, 10 * MINUTE + 1)])).toEqual([]);
  expect(pairsOf([ping(1, PARIS), ping(2, PARIS, -10 * MINUTE - 1)])).toEqual([]);
});

test('a pair is found again only through a ping that has not been examined', async () => {
  await fc.assert(
    fc.property(crowdAround(PARIS), (pings) => {
      const expected = pings
        .filter(({ round }) => round === 2)
        .flatMap((late) => pings.flatMap((other) => expectedPairs([late, other])));
      expect(pairsOf(pings, 1)).toEqual([...new Set(expected)].sort());
    }),
    { seed: 10, numRuns: 40 },
  );
});

test('towns that share a column of the ring make no pairs with each other', () => {
  const towns = Array.from({ length: 512 }, (_, town) => ({
    lat: 45,
    lng: (town * 360) / 512 - 180,
  }));
  expect(pairsOf(towns.map((town, index) => ping(index + 1, town)))).toEqual([]);
});

test('a busload that matches at every stop gives each pair once', () => {
  const stops = Array.from({ length: 8 }, (_, stop) => offset(PARIS, stop * 500, 0));
  const pings = Array.from({ length: 80 }, (_, seat) =>
    stops.map((stop, minute) => ping(seat + 1, stop, minute * MINUTE)),
  ).flat();
  expect(pairsOf(pings)).toEqual(expectedPairs(pings));
});
