import { distance, offset } from '#core/geo.ts';
import { snap } from '#core/presence/grid.ts';
import { HOUR, MINUTE, toInstant } from '#core/time.ts';
import { cast, toldOf } from '#dev/testing/moments.ts';
import { refused } from '#dev/testing/refused.ts';
import { PARIS, useWorld } from '#dev/testing/world.ts';

const world = useWorld();
const CENTRE = snap(PARIS);
const seenBy = async (member) =>
  (await member.call('GET /free')).items.map(({ person }) => person.id);
const meet = (from, { id }, body = {}) =>
  from.call('POST /free/:id/meet', { params: { id }, body });
const inbox = async (member) => (await member.call('GET /requests')).items;

async function beFree(member, at, activity = 'coffee', minutes = 60) {
  if (at) await member.ping(at);
  return member.call('PUT /me/free', { body: { activity, minutes } });
}

let ana, ben, cleo;
beforeEach(async () => {
  await world.advance(4 * HOUR);
  [ana, ben, cleo] = await cast(world, 'Ana', 'Ben', 'Cléo');
});

test('Free now makes a member Open for that time, and ends by itself', async () => {
  const until = toInstant(world.clock.now() + HOUR);
  expect(await beFree(ana, CENTRE)).toMatchObject({
    mine: { activity: 'coffee', until },
    located: true,
  });
  expect(await ana.call('GET /me')).toMatchObject({ visibility: 'open', openUntil: until });
  world.clock.advance(HOUR);
  expect(await ana.call('GET /me')).toMatchObject({ visibility: 'discreet' });
  expect(await ana.call('GET /free')).toMatchObject({ mine: null });
});

test('stopping early returns to the mode before, and leaving Open stops it too', async () => {
  await ana.call('PUT /me/visibility', { body: { mode: 'invisible' } });
  const until = toInstant(world.clock.now() + 20 * MINUTE);
  await ben.call('PUT /me/visibility', { body: { mode: 'open', until } });
  for (const member of [ana, ben, cleo, ana, ben]) await beFree(member);
  for (const member of [ana, ben]) await member.call('DELETE /me/free');
  await cleo.call('PUT /me/visibility', { body: { mode: 'discreet' } });
  expect(await ana.call('GET /me')).toMatchObject({ visibility: 'invisible' });
  expect(await ben.call('GET /me')).toMatchObject({ visibility: 'open', openUntil: until });
  expect(await cleo.call('GET /free')).toMatchObject({ mine: null });
});

test('free members see each other within 2 km between snapped points, at the tier they have earned', async () => {
  await beFree(ben, offset(CENTRE, 1890, 0), 'walk');
  await beFree(cleo, offset(CENTRE, -2110, 0));
  const { items } = await beFree(ana, offset(CENTRE, -95, 0));
  expect(items).toMatchObject([
    { activity: 'walk', person: { id: ben.id, tier: 0, photos: [{ blurred: true }] } },
  ]);
  expect(items[0].person).not.toHaveProperty('firstName');
  expect(await seenBy(ben)).toEqual([ana.id]);
});

test('nobody browses without being seen', async () => {
  await beFree(ana, CENTRE);
  await ben.ping(offset(CENTRE, 400, 0));
  expect(await seenBy(ben)).toEqual([]);
  expect(await beFree(cleo)).toMatchObject({ items: [], located: false });
  await beFree(ben);
  expect(await seenBy(ben)).toEqual([ana.id]);
  await world.advance(16 * MINUTE);
  await ana.ping(CENTRE);
  expect([await seenBy(ben), await seenBy(ana)]).toEqual([[], []]);
});

test('"Meet now" shows its sender at tier 3, and accepting reveals the guest and opens the chat', async () => {
  await beFree(ana, offset(CENTRE, 400, 0));
  await beFree(ben, offset(CENTRE, -400, 0));
  const moment = await meet(ana, ben);
  expect(moment).toMatchObject({
    audience: 'invite',
    spots: 2,
    pending: [{ person: { tier: 0 } }],
  });
  expect(distance(moment, CENTRE)).toBeLessThan(1000);
  expect([(await meet(ana, ben)).id, (await meet(ben, ana)).id]).toEqual([moment.id, moment.id]);

  await refused(
    ana.call('PATCH /moments/:id', { params: moment, body: { placeName: 'Answer me' } }),
    'forbidden',
  );
  const [request] = await inbox(ben);
  expect(request).toMatchObject({
    person: { tier: 3, firstName: 'Ana' },
    moment: { approximate: false },
  });
  const answer = await ben.call('POST /requests/:id/accept', { params: { id: request.id } });
  expect(answer).toEqual({ threadId: moment.threadId });
  expect((await ana.call('GET /free')).items).toMatchObject([
    { person: { firstName: 'Ben' }, meeting: { momentId: moment.id, state: 'accepted' } },
  ]);
  expect(await toldOf(world, ben, { params: moment })).toEqual(['meet_now']);
});

test('with no known place between them the sender drops a pin, and both must be free', async () => {
  const field = { lat: 47.1, lng: 2.9 };
  await beFree(ana, field);
  await ben.call('PUT /me/visibility', { body: { mode: 'open' } });
  await ben.ping(offset(field, 400, 0));
  await refused(meet(ana, ben), 'not_free');
  await beFree(ben);
  await refused(meet(ana, ben), 'no_place_between');
  expect(await meet(ana, ben, { venue: { placeName: 'The oak', ...field } })).toMatchObject(field);
});

test('after a decline, more invitations reach nobody, and the eleventh of a day is refused', async () => {
  await beFree(ana, CENTRE);
  await beFree(ben, offset(CENTRE, 400, 0));
  for (let sent = 0; sent < 10; sent++) {
    const { id, pending } = await meet(ana, ben);
    expect(pending).toMatchObject([{ state: 'invited' }]);
    expect(await inbox(ben)).toHaveLength(sent === 0 ? 1 : 0);
    await ben.call('POST /moments/:id/leave', { params: { id } });
    await ana.call('POST /moments/:id/cancel', { params: { id } });
  }
  await expect(meet(ana, ben)).rejects.toMatchObject({ status: 429, body: { limit: 'meetNow' } });
});

test('Connections who asked hear once when a friend nearby is free, as soon as there is a dot', async () => {
  const [far, stranger] = await cast(world, 'Fay', 'Sam');
  for (const friend of [ben, cleo, far]) await world.connect(ana, friend);
  for (const member of [ben, far, stranger])
    await member.call('PUT /me/alerts', { body: { friendsFree: true } });
  for (const member of [ben, cleo, stranger]) await member.ping(offset(CENTRE, 600, 0));
  await far.ping(offset(CENTRE, 3000, 0));
  await beFree(ana);
  await ana.ping(CENTRE);
  await world.advance(MINUTE);
  await ana.call('DELETE /me/free');
  await beFree(ana);
  const heard = await Promise.all(
    [ben, cleo, far, stranger].map((member) => toldOf(world, member, { params: ana })),
  );
  expect(heard).toEqual([['friend_free'], [], [], []]);
});
