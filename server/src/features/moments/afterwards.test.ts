import { offset } from '#core/geo.ts';
import { HOUR, MINUTE, toInstant } from '#core/time.ts';
import { cast, hostMoment, toldOf } from '#dev/testing/moments.ts';
import { refused } from '#dev/testing/refused.ts';
import { PARIS, useWorld } from '#dev/testing/world.ts';

const world = useWorld();
const see = (member) => member.call('GET /moments/:id', moment);
const history = async (member, kind) =>
  (await member.call('GET /history', { query: { kind } })).items;
const tick = (member, ...others) =>
  member.call('PUT /moments/:id/stay-in-touch', {
    ...moment,
    body: { personIds: others.map(({ id }) => id) },
  });

let host, ana, ben, stranger, moment;
beforeEach(async () => {
  [host, ana, ben, stranger] = await cast(world, 'Hugo', 'Ana', 'Ben', 'Sam');
  moment = await hostMoment(world, host, {}, [ana, ben]);
});

test('a meetup is a ping within 100 m during the Moment, by a participant, and only they learn of it', async () => {
  await host.ping(PARIS);
  await world.advance(3 * HOUR);
  const before = await see(host);
  await Promise.all([
    ana.ping(offset(PARIS, 99, 0)),
    ben.ping(offset(PARIS, -101, 0)),
    stranger.ping(PARIS),
  ]);
  await world.advance(5 * MINUTE);
  expect(await history(ana, 'meetup')).toMatchObject([
    { moment: { ...moment.params, attended: true } },
  ]);
  for (const absent of [host, ben, stranger]) expect(await history(absent, 'meetup')).toEqual([]);
  expect(await see(host)).toEqual(before);
});

test('a ping that arrives after the end still counts, even if the server was down for hours', async () => {
  const recordedAt = toInstant(world.clock.now() + 290 * MINUTE);
  world.clock.advance(6 * HOUR);
  await ana.call('POST /pings', { body: { pings: [{ ...PARIS, recordedAt }] } });
  await world.advance(30 * HOUR);
  expect(await history(ana, 'meetup')).toHaveLength(1);
  expect(await toldOf(world, ana, moment)).toEqual(['stay_in_touch']);
});

test('"I\'m here" makes a meetup and tells the others, from shortly before the start', async () => {
  await refused(ana.call('POST /moments/:id/here', moment), 'moment_not_started');
  await world.advance(170 * MINUTE);
  await refused(stranger.call('POST /moments/:id/here', moment), 'participants_only');
  await ana.call('POST /moments/:id/here', moment);
  expect((await see(ben)).participants[1]).toMatchObject({ id: ana.id, said: 'here' });
  expect(await history(ana, 'meetup')).toHaveLength(1);
});

test('stay in touch opens an hour after the end, prompts once, and closes after 72 hours', async () => {
  await world.advance(6 * HOUR - MINUTE);
  await refused(tick(ana, ben), 'stay_in_touch_closed');
  await world.advance(MINUTE);
  expect(await see(ana)).toMatchObject({ prompt: 'stay_in_touch' });
  await refused(tick(stranger, ana), 'participants_only');
  await refused(tick(ana, stranger), 'not_a_guest');
  await world.advance(72 * HOUR - MINUTE);
  expect(await tick(ana, ben)).not.toHaveProperty('prompt');
  await world.advance(MINUTE);
  await refused(tick(ben, ana), 'stay_in_touch_closed');
  expect(await toldOf(world, host, moment)).toEqual([
    'guest_joined',
    'guest_joined',
    'stay_in_touch',
  ]);
  expect(await ana.call('GET /moments/:id/stay-in-touch', moment)).toEqual({ personIds: [] });
});

test('only a mutual wish makes a Connection, and History lists it with the Moment', async () => {
  await world.advance(6 * HOUR);
  await tick(ana, ben, host);
  await tick(ana, ben);
  await tick(host, ana);
  await tick(ben, ana);
  expect(await history(ana, 'connection')).toMatchObject([
    { person: { id: ben.id, connected: true } },
  ]);
  expect(await history(ana, 'moment')).toMatchObject([{ moment: { state: 'ended' } }]);
  expect(await history(host, 'connection')).toEqual([]);
});

test('ticking again does not bring back a Connection that the other removed', async () => {
  await world.advance(6 * HOUR);
  await Promise.all([tick(ana, ben), tick(ben, ana)]);
  await ben.call('DELETE /people/:id/connection', { params: { id: ana.id } });
  await tick(ana, ben);
  expect(await history(ana, 'connection')).toEqual([]);
});
