import { offset } from '#core/geo.ts';
import { snap } from '#core/presence/grid.ts';
import { DAY, MINUTE } from '#core/time.ts';
import { cast, hostMoment, toldOf } from '#dev/testing/moments.ts';
import { PARIS, useWorld } from '#dev/testing/world.ts';

const world = useWorld();

test('an alert tells of public Moments nearby, of the chosen activities, three times a day at most', async () => {
  const [host, ana] = await cast(world, 'Hugo', 'Ana');
  const alerts = await ana.call('PUT /me/alerts', {
    body: { activities: ['coffee'], point: PARIS },
  });
  expect(alerts).toEqual({ activities: ['coffee'], point: snap(PARIS), friendsFree: false });
  async function heardOf(changes) {
    const moment = await hostMoment(world, host, changes);
    await world.advance(MINUTE);
    return toldOf(world, ana, moment);
  }
  for (const unwanted of [{ activity: 'walk' }, { audience: 'invite' }, offset(PARIS, 5400, 0)]) {
    expect(await heardOf(unwanted)).toEqual([]);
  }
  for (const metres of [0, 2000, 4600]) {
    expect(await heardOf(offset(PARIS, 0, metres))).toEqual(['moment_nearby']);
  }
  expect(await heardOf({})).toEqual([]);
  await world.advance(DAY);
  expect(await heardOf({})).toEqual(['moment_nearby']);
  await ana.call('PUT /me/alerts', { body: { activities: [] } });
  expect(await heardOf({})).toEqual([]);
});

test('suggestions are at different known places, and can be created as they are', async () => {
  const member = await world.member({ language: 'fr' });
  const suggest = async (query) => (await member.call('GET /moments/suggestions', { query })).items;
  const suggestions = await suggest(PARIS);
  expect(new Set(suggestions.map(({ placeName }) => placeName)).size).toBe(3);
  for (const body of suggestions) {
    expect(await member.call('POST /moments', { body })).toMatchObject({
      ...body,
      approximate: false,
    });
  }
  expect(await suggest({ ...PARIS, activity: 'walk', day: '2027-03-06' })).toMatchObject([
    { title: 'Balade', startsAt: '2027-03-06T09:30:00.000Z' },
  ]);
  expect(await suggest({ lat: 0, lng: -30 })).toEqual([]);
});
