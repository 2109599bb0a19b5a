import { offset } from '#core/geo.ts';
import { HOUR } from '#core/time.ts';
import { cast, hostMoment } from '#dev/testing/moments.ts';
import { PARIS, useWorld } from '#dev/testing/world.ts';

const world = useWorld();
const listed = async (member) => (await member.call('GET /moments', { query: town })).items[0];

let host, ana, ben, moment;
let town = PARIS;
beforeEach(async () => {
  [host, ana, ben] = await cast(world, 'Hugo', 'Ana', 'Ben');
  town = offset(town, -20_000, 0);
  moment = await hostMoment(world, host, town, [ana]);
});

test('Nearby shows each change at once to someone who has just looked', async () => {
  for (const change of [
    () => host.call('PATCH /moments/:id', { ...moment, body: { title: 'Tea instead' } }),
    () => host.call('PUT /me/profile', { body: { firstName: 'Victor' } }),
    () => ana.call('PUT /me/profile', { body: { firstName: 'Zoe' } }),
    () => ana.call('POST /moments/:id/leave', moment),
    () => ana.call('POST /moments/:id/join', moment),
    () => world.clock.advance(3 * HOUR),
    () => ana.call('DELETE /me'),
  ]) {
    const before = await listed(ben);
    await change();
    const after = await listed(ben);
    expect(after).not.toEqual(before);
    expect(after).toEqual(await ben.call('GET /moments/:id', moment));
  }
});

test("one viewer's view of a Moment never reaches another who may see less", async () => {
  expect(await listed(ana)).toMatchObject({ approximate: false, host: { id: host.id } });
  expect(await listed(ben)).toMatchObject({ approximate: true, myState: null });
  expect(await listed(ana)).toMatchObject({ approximate: false, myState: 'accepted' });

  await ben.call('PUT /moments/:id/block', moment);
  expect(await listed(ben)).toBeUndefined();
});
