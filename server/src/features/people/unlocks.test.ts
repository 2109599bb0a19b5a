import { DAY } from '#core/time.ts';
import { plainPhoto } from '#dev/testing/members.ts';
import { hostMoment } from '#dev/testing/moments.ts';
import { useWorld } from '#dev/testing/world.ts';

const world = useWorld();

const see = (viewer, other) => viewer.call('GET /people/:id', { params: { id: other.id } });
const ask = (from, to) => from.call('POST /people/:id/unlock', { params: { id: to.id } });
const withdraw = (from, to) => from.call('DELETE /people/:id/unlock', { params: { id: to.id } });
const inbox = async (member) => (await member.call('GET /requests')).items;
const answer = async (member, how) =>
  member.call(`POST /requests/:id/${how}`, { params: { id: (await inbox(member))[0].id } });

async function crossedPair() {
  const [ada, bob] = [
    await world.member(),
    await world.member({ firstName: 'Bob', bio: 'Hello', interests: ['chess'] }),
  ];
  await world.cross(ada, bob);
  return [ada, bob];
}

test('crossings reveal a profile and its photos step by step, and an unlock reveals the rest', async () => {
  const [ada, bob] = await crossedPair();
  await bob.call('POST /me/photos', { file: { bytes: await plainPhoto(), type: 'image/jpeg' } });
  const { photos } = await bob.call('GET /me');
  const photoStatuses = () =>
    Promise.all(photos.map(async ({ url }) => (await ada.fetch(url)).status));

  const first = await see(ada, bob);
  const always = { id: bob.id, initial: 'B', ageBand: '35–39', connected: false, unlock: 'none' };
  expect(first).toEqual({
    ...always,
    tier: 1,
    crossings: 1,
    photos: [{ url: expect.any(String), blurred: true }],
  });
  expect((await ada.fetch(first.photos[0].url)).status).toBe(200);
  expect(await photoStatuses()).toEqual([404, 404]);

  await world.cross(ada, bob, 2);
  const named = {
    firstName: 'Bob',
    interests: ['chess'],
    languages: [],
    newInTown: false,
    photos: [{ url: photos[0].url, blurred: false }],
  };
  expect(await see(ada, bob)).toEqual({ ...always, ...named, tier: 3, crossings: 3 });
  await world.cross(ada, bob, 2);
  expect(await see(ada, bob)).toEqual({ ...always, ...named, tier: 5, crossings: 5, bio: 'Hello' });
  expect(await photoStatuses()).toEqual([200, 404]);

  expect(await ask(ada, bob)).toEqual({ state: 'pending' });
  await answer(bob, 'accept');
  expect(await see(ada, bob)).toMatchObject({
    connected: true,
    age: 36,
    threadId: expect.any(String),
  });
  expect(await photoStatuses()).toEqual([200, 200]);
});

test('a dot alone shows tier 0, and allows no request', async () => {
  const [ada, bob] = [await world.member(), await world.member({ visibility: 'open' })];
  await expect(see(ada, bob)).rejects.toMatchObject({ status: 404 });
  await bob.ping({ lat: 10, lng: 10 });
  expect(await see(ada, bob)).toMatchObject({ tier: 0, photos: [{ blurred: true }] });
  await expect(ask(ada, bob)).rejects.toMatchObject({ code: 'no_crossing' });
});

test('two requests sent at the same instant make one Connection', async () => {
  const [ada, bob] = await crossedPair();
  const answers = await Promise.all([ask(ada, bob), ask(bob, ada)]);
  expect(answers.map(({ state }) => state).sort()).toEqual(['accepted', 'pending']);
  expect((await ada.call('GET /connections')).items).toMatchObject([{ id: bob.id }]);
  expect((await ada.call('GET /threads')).items).toHaveLength(1);
  expect([...(await inbox(ada)), ...(await inbox(bob))]).toEqual([]);
});

test.each(['ignored', 'declined'])(
  'a request that is %s looks pending for 7 days, then bars another for 30',
  async (fate) => {
    const [ada, bob] = await crossedPair();
    await ask(ada, bob);
    await ask(ada, bob);
    expect(await inbox(bob)).toHaveLength(1);
    if (fate === 'declined') await answer(bob, 'decline');

    await world.advance(7 * DAY - 1);
    expect(await see(ada, bob)).toMatchObject({ unlock: 'sent' });
    await world.advance(1);
    expect(await inbox(bob)).toEqual([]);
    await world.advance(30 * DAY - 1);
    await expect(ask(ada, bob)).rejects.toMatchObject({ code: 'unlock_too_soon' });
    await world.advance(1);
    await ask(ada, bob);
    expect(await inbox(bob)).toHaveLength(1);
  },
);

test('withdrawing and asking again neither rings twice nor gets round a decline', async () => {
  const [ada, bob] = await crossedPair();
  await ask(ada, bob);
  await world.advance();
  await withdraw(ada, bob);
  expect(await inbox(bob)).toEqual([]);
  await ask(ada, bob);
  await answer(bob, 'decline');
  await withdraw(ada, bob);
  await world.advance(6 * DAY);
  expect(await ask(ada, bob)).toEqual({ state: 'pending' });
  await world.advance();
  expect(await inbox(bob)).toEqual([]);
  expect(world.outbox.sent.push.filter(({ to }) => to === bob.pushToken)).toHaveLength(1);
  await withdraw(ada, bob);
  await world.advance(2 * DAY);
  await expect(ask(ada, bob)).rejects.toMatchObject({ code: 'unlock_too_soon' });
});

test('an Invisible member sends no request, since nobody could see or block them', async () => {
  const [ada, bob] = await crossedPair();
  await ada.call('PUT /me/visibility', { body: { mode: 'invisible' } });
  await expect(ask(ada, bob)).rejects.toMatchObject({ code: 'invisible_sender' });
});

test('asking to join shows a member to the host only until the Moment is cancelled', async () => {
  const [host, bob] = [await world.member(), await world.member()];
  const moment = await hostMoment(world, host, { acceptance: 'manual' });
  await bob.call('POST /moments/:id/join', moment);
  expect(await see(host, bob)).toMatchObject({ tier: 3 });
  await host.call('POST /moments/:id/cancel', moment);
  await expect(see(host, bob)).rejects.toMatchObject({ status: 404 });
});

test('removing a Connection closes its thread and leaves the tier that crossings earned', async () => {
  const [ada, bob] = await crossedPair();
  await world.connect(ada, bob);
  expect((await bob.call('GET /threads')).items).toMatchObject([{ closed: false }]);
  await ada.call('DELETE /people/:id/connection', { params: { id: bob.id } });
  expect(await see(bob, ada)).toMatchObject({ connected: false, tier: 1 });
  expect((await bob.call('GET /threads')).items).toMatchObject([{ closed: true }]);
});

test('a block hides both ways, and undoing it restores neither the Connection nor a request', async () => {
  const [ada, bob] = await crossedPair();
  const params = { id: bob.id };
  await world.connect(ada, bob);
  const block = await ada.call('PUT /people/:id/block', { params });
  expect(await ada.call('PUT /people/:id/block', { params })).toEqual(block);
  expect((await ada.call('GET /blocks')).items).toEqual([{ ...block, label: 'Bob' }]);
  for (const [viewer, other] of [
    [ada, bob],
    [bob, ada],
  ]) {
    await expect(see(viewer, other)).rejects.toMatchObject({ status: 404 });
    expect((await viewer.call('GET /crossings')).items).toEqual([]);
  }

  await bob.call('DELETE /blocks/:id', { params: block });
  await expect(see(bob, ada)).rejects.toMatchObject({ status: 404 });
  await ada.call('DELETE /blocks/:id', { params: block });
  expect(await ask(bob, ada)).toEqual({ state: 'pending' });
  await ada.call('PUT /people/:id/block', { params });
  await ada.call('DELETE /people/:id/block', { params });
  expect(await see(ada, bob)).toMatchObject({ connected: false, unlock: 'none' });
});

test('a member sends fifty requests a day, and their Connections come in pages', async () => {
  const [ada, ...others] = await Promise.all(Array.from({ length: 52 }, () => world.member()));
  await Promise.all(others.map((other) => other.ping()));
  await world.cross(ada, others[0]);
  for (const other of others.slice(1)) await ask(ada, other);
  await expect(ask(ada, others[0])).rejects.toMatchObject({
    status: 429,
    body: { limit: 'unlockRequests' },
  });

  for (const other of others.slice(1)) await ask(other, ada);
  const first = await ada.call('GET /connections');
  const second = await ada.call('GET /connections', { query: { cursor: first.next } });
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(50);
  expect(second.next).toBeNull();
});
