import { offset } from '#core/geo.ts';
import { HOUR, MINUTE, SECOND } from '#core/time.ts';
import { pingAt, upload } from '#dev/testing/pings.ts';
import { PARIS, useWorld } from '#dev/testing/world.ts';
import { allPingsOf } from './tracks.ts';

const world = useWorld();
const ping = (afterMs, northM = 0, more = {}) =>
  pingAt(offset(PARIS, northM, 0), world.clock.now() + afterMs, more);
const stored = (member) => allPingsOf(world.ctx.db.read, member.key);
const reasons = async (member, ...pings) =>
  (await upload(member, ...pings)).refusals.map(({ reason }) => reason);

test('each ping is refused alone, with its reason, and the rest are stored exactly', async () => {
  const ana = await world.member();
  const good = [ping(-2 * HOUR), ping(-HOUR, 0, { accuracy: 100 }), ping(2 * MINUTE, 0.123456)];
  const bad = [
    ping(-2 * HOUR - 1),
    ping(2 * MINUTE + 1),
    ping(-30 * MINUTE, 0, { accuracy: 100.5 }),
    ping(-HOUR + 24 * SECOND),
    ping(-HOUR + MINUTE, 6700),
  ];
  expect(await upload(ana, ...bad, ...good)).toEqual({
    accepted: 3,
    refused: 5,
    refusals: ['too_old', 'in_future', 'inaccurate', 'too_soon', 'too_fast'].map(
      (reason, index) => ({ index, reason }),
    ),
  });
  expect(await stored(ana)).toMatchObject(
    good.map(({ lat, lng, recordedAt }) => ({ lat, lng, recordedAt: Date.parse(recordedAt) })),
  );
});

test('a fix that the phone marks invalid does not cost the batch its good pings', async () => {
  const ana = await world.member();
  expect(await reasons(ana, ping(-MINUTE), ping(0, 0, { accuracy: -1 }))).toEqual(['inaccurate']);
});

test('a late ping is judged against the stored ones on both sides of it', async () => {
  const ana = await world.member();
  await upload(ana, ping(0), ping(-HOUR));
  expect(await reasons(ana, ping(-10 * SECOND))).toEqual(['too_soon']);
  expect(await reasons(ana, ping(-10 * MINUTE, 70_000))).toEqual(['too_fast']);
  expect(await reasons(ana, ping(-MINUTE, 6600), ping(-30 * MINUTE, 900_000))).toEqual([]);
});

test('a batch that is sent several times at once is stored once', async () => {
  const ana = await world.member();
  const batch = [ping(-12 * MINUTE), ping(-MINUTE)];
  const answers = await Promise.all(Array.from({ length: 6 }, () => upload(ana, ...batch)));
  expect(answers.map(({ accepted }) => accepted).sort()).toEqual([0, 0, 0, 0, 0, 2]);
  expect(await stored(ana)).toHaveLength(2);
});

test('two devices that upload at once lose none of each other’s pings', async () => {
  const ana = await world.member();
  await Promise.all(
    Array.from({ length: 9 }, (_, minutes) => upload(ana, ping(-minutes * MINUTE))),
  );
  expect(await stored(ana)).toHaveLength(9);
});

test('a batch of over 500 is refused whole', async () => {
  const ana = await world.member();
  await expect(upload(ana, ...Array(501).fill(ping(0)))).rejects.toMatchObject({
    body: { fields: { pings: 'too_many' } },
  });
  expect(await stored(ana)).toEqual([]);
});

test('only the demo exempts a simulated position, and only that', async () => {
  const ana = await world.member();
  await ana.ping();
  const leap = ping(0, 900_000, { simulated: true, accuracy: 5000 });
  expect(await reasons(ana, leap)).toEqual(['inaccurate']);
  world.ctx.settings.lifted.simulatedPings = true;
  expect(await reasons(ana, leap, ping(SECOND), ping(HOUR, 0, { simulated: true }))).toEqual([
    'too_soon',
    'in_future',
  ]);
});

test('a ping is kept for most of a day, and never longer', async () => {
  const ana = await world.member();
  await world.advance(3 * MINUTE);
  await ana.ping();
  await world.advance(23 * HOUR + 45 * MINUTE);
  expect(await stored(ana)).toHaveLength(1);
  await world.advance(15 * MINUTE);
  expect(await world.ctx.db.read.selectFrom('tracks').select('slot').execute()).toEqual([]);
});
