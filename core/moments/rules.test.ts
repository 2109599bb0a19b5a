import * as fc from 'fast-check';
import { HOUR, MINUTE, toInstant } from '../time.ts';
import { mainAction } from './action.ts';
import { fromWallTime, toWallTime } from './wall-time.ts';
import { nextWeekly } from './weekly.ts';

const ZONES = [
  'Europe/Paris',
  'America/New_York',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];

test('wall time agrees with Intl in every zone, and leads back to the same minute or its earlier twin', async () => {
  const minutes = fc.integer({
    min: Date.parse('2027-01-01') / MINUTE,
    max: Date.parse('2029-01-01') / MINUTE,
  });
  const property = fc.property(minutes, fc.constantFrom(...ZONES), (minute, timeZone) => {
    const at = minute * MINUTE;
    const wall = toWallTime(at, timeZone);
    expect(`${wall.day} ${wall.time}:00`).toBe(new Date(at).toLocaleString('sv', { timeZone }));
    const back = fromWallTime(wall, timeZone);
    expect(toWallTime(back, timeZone)).toEqual(wall);
    expect([0, HOUR / 2, HOUR]).toContain(at - back);
  });
  await fc.assert(property, { seed: 2027, numRuns: 300 });
});

test.each([
  ['a skipped time moves forward', '2027-03-28', '02:30', '2027-03-28T01:30:00.000Z'],
  ['a time after the change has the new offset', '2027-03-28', '19:00', '2027-03-28T17:00:00.000Z'],
  ['a time that happens twice is the first', '2027-10-31', '02:30', '2027-10-31T00:30:00.000Z'],
])('when the clocks change, %s', (_rule, day, time, instant) => {
  expect(toInstant(fromWallTime({ day, time }, 'Europe/Paris'))).toBe(instant);
});

test.each([
  ['before it has happened', '2027-03-21T18:00Z', '2027-03-20T09:00Z', '2027-03-28T17:00Z'],
  ['weeks later', '2027-03-07T18:00Z', '2027-03-22T09:00Z', '2027-03-28T17:00Z'],
  ['just after a short week', '2027-03-21T18:00Z', '2027-03-28T17:30Z', '2027-04-04T17:00Z'],
  ['at the end of a long week', '2027-10-24T17:00Z', '2027-10-31T17:30Z', '2027-10-31T18:00Z'],
])(
  'hosted again %s, a Moment keeps its weekday and its hour on the wall',
  (_when, startsAt, now, next) => {
    expect(nextWeekly({ startsAt, timeZone: 'Europe/Paris' }, Date.parse(now))).toBe(
      Date.parse(next),
    );
  },
);

const OPEN = { state: 'open', spotsLeft: 2, acceptance: 'auto', audience: 'public', myState: null };

test.each([
  ['join', {}],
  ['join', { state: 'started' }],
  ['request', { acceptance: 'manual', myState: 'left' }],
  ['pending', { acceptance: 'manual', myState: 'requested' }],
  [
    'accept',
    { audience: 'invite', acceptance: 'manual', myState: 'invited', myStanding: 'welcome' },
  ],
  ['waitlist', { state: 'full', spotsLeft: 0 }],
  ['waiting', { state: 'full', spotsLeft: 0, myState: 'waitlisted' }],
  ['full', { state: 'started', spotsLeft: 0 }],
  ['chat', { state: 'cancelled', myState: 'accepted' }],
  ['stay_in_touch', { state: 'ended', myState: 'accepted', prompt: 'stay_in_touch' }],
  ['none', { state: 'started', acceptance: 'manual' }],
  ['none', { myState: 'declined', myStanding: 'barred' }],
  ['none', { state: 'cancelled', myState: 'requested' }],
])('the main action is %s for %j', (action, differences) => {
  expect(mainAction({ ...OPEN, ...differences })).toBe(action);
});
