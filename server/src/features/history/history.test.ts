import { offset } from '#core/geo.ts';
import { HOUR, MINUTE } from '#core/time.ts';
import { hostMoment } from '#dev/testing/moments.ts';
import { PARIS, useWorld } from '#dev/testing/world.ts';
import { everyItem } from '#server/http/paging.ts';

const world = useWorld();

test('History lists every kind by local day, across pages, and drops whoever is blocked', async () => {
  const me = await world.member({ homeCity: { name: 'Paris', ...PARIS } });
  const others = await Promise.all(Array.from({ length: 17 }, () => world.member()));
  async function history() {
    const entries = await everyItem((cursor) => me.call('GET /history', { query: { cursor } }));
    return entries.map(
      ({ day, kind, person, moment }) => `${day} ${kind} ${(person ?? moment).id}`,
    );
  }

  await Promise.all([me, ...others].map((member) => member.ping(offset(PARIS, 2000, 0))));
  const moment = await hostMoment(world, me);
  await world.advance(3 * HOUR);
  await me.call('POST /moments/:id/here', moment);
  // Half past midnight in Paris, and still 1 March in UTC.
  await world.advance(11 * HOUR + 30 * MINUTE);
  for (const other of others) await world.connect(me, other);

  const byKey = others.toSorted((a, b) => b.key - a.key);
  const expected = [
    ...byKey.map(({ id }) => `2027-03-02 connection ${id}`),
    `2027-03-01 moment ${moment.params.id}`,
    `2027-03-01 meetup ${moment.params.id}`,
    ...byKey.map(({ id }) => `2027-03-01 crossing ${id}`),
  ];
  expect(await history()).toEqual(expected);
  const { items } = await me.call('GET /history', { query: { kind: 'crossing' } });
  expect(items[0].placeCategory).toBe('street');

  await others[0].call('PUT /people/:id/block', { params: { id: me.id } });
  expect(await history()).toEqual(expected.filter((line) => !line.includes(others[0].id)));
});
