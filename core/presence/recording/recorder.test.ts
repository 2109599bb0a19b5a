import * as fc from 'fast-check';
import { distance, offset } from '../../geo.ts';
import { DAY, HOUR, MINUTE, SECOND } from '../../time.ts';
import { cellOf } from '../grid.ts';
import { createRecorder } from './recorder.ts';
import { zoneAround } from './zones.ts';

const HOME = { lat: 48.8712, lng: 2.3637 };
const CAFE = offset(HOME, 2000, 0);
const NOON = new Date(2027, 0, 7, 12).getTime();
const DISCREET = { visibility: 'discreet', openUntil: null };
const INVISIBLE = { visibility: 'invisible', openUntil: null };

async function newPhone(choices = {}) {
  const stored = new Map();
  const phone = {
    now: NOON,
    stored,
    uploads: [],
    answer: async () => 'done',
    pings: () => phone.uploads.flat(),
    /** Each use is a fresh launch that has only the storage. */
    get recorder() {
      return createRecorder({
        storage: {
          getItem: async (key) => stored.get(key) ?? null,
          setItem: async (key, value) => void stored.set(key, value),
          removeItem: async (key) => void stored.delete(key),
        },
        now: () => phone.now,
        async upload(pings) {
          const outcome = await phone.answer();
          phone.uploads.push(pings);
          return outcome;
        },
      });
    },
    open: (point, accuracy = 10) =>
      phone.recorder.recordOpen({ ...point, accuracy, at: phone.now }),
    /** Hands over a batch of fixes each minute. `place` may depend on the seconds gone by. */
    async pocket(minutes, place) {
      let goOn;
      for (let minute = 0; minute < minutes; minute++) {
        const fixes = [0, 20, 40].map((second) => ({
          ...(typeof place === 'function' ? place(minute * 60 + second) : place),
          accuracy: 10,
          at: phone.now + second * SECOND,
        }));
        phone.now += MINUTE;
        goOn = await phone.recorder.recordBackground(fixes);
      }
      return goOn;
    },
  };
  await phone.recorder.follow('ada', DISCREET);
  await phone.recorder.choose({ homeAsked: true, background: true, ...choices });
  return phone;
}

const walk = (second) => offset(CAFE, 0, 1.4 * second);
const offline = () => Promise.reject(new Error('offline'));
const online = async () => 'done';

test('a still phone pings every 8 minutes, and a walking one sends a ping a minute in batches', async () => {
  const [still, walking] = [await newPhone(), await newPhone()];
  await still.pocket(26, CAFE);
  await walking.pocket(26, walk);
  expect(still.uploads.map((pings) => pings.length)).toEqual([1, 1, 1, 1]);
  expect(walking.uploads.map((pings) => pings.length)).toEqual([1, 8, 8, 8]);
});

test('a fix that comes minutes after the last goes out at once', async () => {
  const phone = await newPhone();
  for (const _ of [1, 2, 3]) {
    phone.now += 10 * MINUTE;
    await phone.recorder.recordBackground([{ ...CAFE, accuracy: 10, at: phone.now }]);
  }
  expect(phone.pings()).toHaveLength(3);
});

test('a minute across the date line averages to the date line', async () => {
  const phone = await newPhone();
  await phone.pocket(2, (second) => offset({ lat: -16.8, lng: 180 }, 0, second - 20));
  expect(distance(phone.pings()[0], { lat: -16.8, lng: 180 })).toBeLessThan(2);
});

test('no ping comes from a zone, wherever the phone wanders', () =>
  fc.assert(
    fc.asyncProperty(
      fc.record({
        lat: fc.double({ min: -80, max: 80, noNaN: true }),
        lng: fc.double({ min: -180, max: 180, noNaN: true }),
      }),
      fc.array(fc.tuple(...Array(2).fill(fc.integer({ min: -300, max: 300 }))), { minLength: 9 }),
      async (home, steps) => {
        const phone = await newPhone();
        await phone.recorder.addZone(home, 'home');
        await phone.pocket(10, (second) => offset(home, ...steps[(second / 20) % steps.length]));
        await phone.open(offset(home, ...steps[0]));
        await phone.pocket(10, offset(home, 400, 0));
        const { cells } = zoneAround(home, 'home');
        expect(phone.pings()).not.toEqual([]);
        expect(phone.pings().filter((ping) => cells.includes(cellOf(ping)))).toEqual([]);
      },
    ),
    { seed: 4, numRuns: 60 },
  ));

test('a fix that lands outside a zone stays on the phone when it may be that far off', async () => {
  const phone = await newPhone();
  const { zones } = await phone.recorder.addZone(HOME, 'home');
  let edge = HOME;
  while (zones[0].cells.includes(cellOf(edge))) edge = offset(edge, 1, 0);
  await phone.open(offset(edge, 40, 0), 65);
  expect(phone.pings()).toEqual([]);
  await phone.open(offset(edge, 40, 0), 10);
  phone.now += MINUTE;
  await phone.open(CAFE);
  expect(phone.pings().map(({ nearHome }) => nearHome)).toEqual([true, undefined]);
  expect(phone.stored.get('recording')).not.toContain(String(HOME.lat));
});

test('a device records nothing until the member has been asked for their home', async () => {
  const phone = await newPhone({ homeAsked: false });
  await phone.open(CAFE);
  await phone.pocket(3, CAFE);
  expect(phone.pings()).toEqual([]);
  await phone.recorder.addZone(HOME, 'home');
  await phone.open(CAFE);
  expect(phone.pings()).toHaveLength(1);
});

test('what the server would refuse is not sent: a poor fix, or one within 25 s', async () => {
  const phone = await newPhone();
  await phone.open(offset(CAFE, 0, 500), 101);
  await phone.open(CAFE, 100);
  phone.now += 24 * SECOND;
  await phone.open(CAFE, 5);
  expect(phone.pings()).toMatchObject([{ lng: CAFE.lng }]);
});

test('the queue outlives a failed upload, without what is over 2 h old or newly private', async () => {
  const phone = await newPhone();
  phone.answer = offline;
  await phone.pocket(180, walk);
  await phone.pocket(3, HOME);
  await phone.recorder.addZone(HOME, 'chosen');
  phone.answer = online;
  await phone.pocket(3, HOME);
  expect(phone.uploads).toHaveLength(1);
  expect(phone.pings()).toHaveLength(116);
  expect(phone.pings().filter((ping) => distance(ping, HOME) < 50)).toEqual([]);
});

test('pings are stored before the upload starts, so a launch that is cut short loses none', async () => {
  const phone = await newPhone();
  await new Promise((uploading) => {
    phone.answer = () => new Promise(uploading);
    void phone.pocket(2, CAFE);
  });
  phone.answer = online;
  await phone.recorder.recordBackground([]);
  expect(phone.pings()).toHaveLength(1);
});

test.each([
  ['Invisible', (phone) => phone.recorder.follow('ada', INVISIBLE)],
  ['sign-out', (phone) => phone.recorder.forget()],
  ['another member', (phone) => phone.recorder.follow('bob', DISCREET)],
  [
    'the end of an Open that began Invisible',
    (phone) => phone.recorder.follow('ada', { ...INVISIBLE, openUntil: phone.now + SECOND }),
  ],
])('%s stops the task and empties the queue', async (_, happen) => {
  const phone = await newPhone();
  phone.answer = offline;
  expect(await phone.pocket(3, walk)).toBe(true);
  expect(phone.stored.get('recording')).toContain('"lat"');
  await happen(phone);
  phone.answer = online;
  expect(await phone.pocket(1, walk)).toBe(false);
  expect(phone.pings()).toEqual([]);
  expect(phone.stored.get('recording') ?? '').not.toContain('"lat"');
});

test('Invisible chosen on another device stops the task at its next upload', async () => {
  const phone = await newPhone();
  phone.answer = async () => 'invisible';
  expect(await phone.pocket(20, walk)).toBe(false);
  expect(phone.uploads).toHaveLength(1);
});

test('background pings pause from 23:00 to 06:00 unless the member changes that', async () => {
  const hoursWithPings = async (choices) => {
    const phone = await newPhone(choices);
    phone.now += 10 * HOUR;
    await phone.pocket(9 * 60, CAFE);
    return [...new Set(phone.pings().map(({ recordedAt }) => new Date(recordedAt).getHours()))];
  };
  expect(await hoursWithPings({})).toEqual([22, 6]);
  expect(await hoursWithPings({ nightPause: { from: 1, to: 5 } })).toEqual([22, 23, 0, 5, 6]);
  expect(await hoursWithPings({ nightPause: null })).toHaveLength(9);
});

test('an open app pings at night too', async () => {
  const phone = await newPhone();
  phone.now += 13 * HOUR;
  await phone.open(CAFE);
  expect(phone.pings()).toHaveLength(1);
});

test('a second night in one place makes it private, and one night or a late drink does not', async () => {
  const phone = await newPhone();
  const zonesAfterNight = async (day, hours, place) => {
    phone.now = NOON + day * DAY + 11 * HOUR;
    await phone.pocket(hours * 60, place);
    return (await phone.recorder.choose({})).zones;
  };
  expect(await zonesAfterNight(0, 7, HOME)).toEqual([]);
  expect(await zonesAfterNight(1, 2, CAFE)).toEqual([]);
  expect(await zonesAfterNight(2, 2, CAFE)).toEqual([]);
  expect(await zonesAfterNight(5, 4, HOME)).toEqual([zoneAround(HOME, 'nights')]);
});
