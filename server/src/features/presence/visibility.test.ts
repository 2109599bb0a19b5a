import { DAY, HOUR, MINUTE, toInstant } from '#core/time.ts';
import { useWorld } from '#dev/testing/world.ts';
import { allPingsOf } from './tracks.ts';

const world = useWorld();
const choose = (member, mode, until?) =>
  member.call('PUT /me/visibility', { body: { mode, until } });
const modeOf = async (member) => (await member.call('GET /me')).visibility;
const stored = (member) => allPingsOf(world.ctx.db.read, member.key);
const after = (ms) => toInstant(world.clock.now() + ms);
const REFUSED = { accepted: 0, refusals: [{ index: 0, reason: 'invisible' }] };

test('Invisible erases the member’s pings, and nobody else’s, and refuses new ones', async () => {
  const [ana, ben] = [await world.member(), await world.member()];
  for (let hour = 0; hour < 3; hour++) {
    await Promise.all([ana.ping(), ben.ping()]);
    world.clock.advance(HOUR);
  }
  expect(await stored(ana)).toHaveLength(3);
  await choose(ana, 'invisible');
  expect(await ana.ping()).toMatchObject(REFUSED);
  expect(await stored(ana)).toEqual([]);
  expect(await stored(ben)).toHaveLength(3);
});

test('a ping that races the switch to Invisible never stays', async () => {
  const ana = await world.member();
  for (let round = 0; round < 10; round++) {
    await choose(ana, 'discreet');
    await Promise.all([choose(ana, 'invisible'), ana.ping()]);
    expect(await stored(ana)).toEqual([]);
  }
});

test('one tap on Open lasts 3 hours, then returns to the previous mode, even before any job runs', async () => {
  const ana = await world.member({ visibility: 'invisible' });
  expect(await choose(ana, 'open')).toMatchObject({
    visibility: 'open',
    openUntil: after(3 * HOUR),
  });
  world.clock.advance(3 * HOUR - MINUTE);
  expect(await ana.ping()).toMatchObject({ accepted: 1 });

  world.clock.advance(MINUTE);
  expect(await modeOf(ana)).toBe('invisible');
  expect(await ana.ping()).toMatchObject(REFUSED);
  await world.advance();
  expect(await stored(ana)).toEqual([]);
});

test('Open can last until switched off, and a time limit set on it then ends in Discreet', async () => {
  const ana = await world.member();
  await choose(ana, 'open', null);
  await world.advance(2 * DAY);
  expect(await modeOf(ana)).toBe('open');
  await choose(ana, 'open', after(HOUR));
  await ana.ping();
  await world.advance(HOUR);
  expect(await modeOf(ana)).toBe('discreet');
  expect(await stored(ana)).toHaveLength(1);
});

test('an end is refused when it is past, or given for a mode that has none', async () => {
  const ana = await world.member();
  await expect(choose(ana, 'open', after(0))).rejects.toMatchObject({
    body: { fields: { until: 'out_of_range' } },
  });
  await expect(choose(ana, 'invisible', after(HOUR))).rejects.toMatchObject({
    body: { fields: { until: 'invalid' } },
  });
  expect(await modeOf(ana)).toBe('discreet');
});
