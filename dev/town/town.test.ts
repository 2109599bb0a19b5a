import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE, toInstant } from '#core/time.ts';
import { eventually } from '#dev/testing/eventually.ts';
import { hostMoment } from '#dev/testing/moments.ts';
import { startWorld } from '#dev/testing/world.ts';
import { addPlaces } from '#server/features/places/import/store.ts';
import { startTown } from './index.ts';

/** Far from any bundled place. It is three in the morning there when the clock starts. */
const MADISON = { lat: 43.0731, lng: -89.4012 };
const faults = [];
let world, town, ana;

const open = () =>
  startTown({
    url: world.url,
    dataDir: world.ctx.settings.DATA_DIR,
    now: world.clock.now,
    codeSentTo: world.outbox.codeSentTo,
    addPlaces: (places) => addPlaces(world.ctx.db, places, 'simulation'),
    onError: (error) => faults.push(error),
  });

async function skip(ms) {
  await town.skip(() => world.clock.advance(ms));
  await ana.ping(MADISON);
  await world.advance(5 * MINUTE);
}

const map = () => ana.call('GET /map', { query: MADISON });
const momentOf = async (activity) => ({
  params: { id: (await map()).moments.find((moment) => moment.activity === activity).id },
});
const saidIn = async (id) =>
  (await ana.call('GET /threads/:id/messages', { params: { id } })).items
    .map(({ body }) => body)
    .join('\n');

beforeAll(async () => {
  world = await startWorld({ lifted: { simulatedPings: true } });
  ana = await world.member({ firstName: 'Ana' });
  town = open();
  town.visitorAt(MADISON, { id: ana.id, language: 'fr' });
  await skip(0);
});
afterEach(() => expect(faults).toEqual([]));
afterAll(async () => {
  await town.close();
  await world.close();
});

test('a newcomer finds dots, a Moment of each activity, cafés and crossings', async () => {
  const { people, moments } = await map();
  expect(people.length).toBeGreaterThanOrEqual(20);
  expect(new Set(moments.map(({ activity }) => activity)).size).toBe(11);
  const { items } = await ana.call('GET /places', { query: { q: 'cafe', ...MADISON } });
  expect(items[0]).toMatchObject({ name: 'Café Bonjour', address: 'Simulation' });
  expect((await ana.call('GET /crossings')).items).toMatchObject(
    Array(3).fill({ count: 1, placeCategory: 'cafe' }),
  );
});

test('a free resident accepts "Meet now"', async () => {
  await ana.call('PUT /me/free', { body: { activity: 'coffee', minutes: 30 } });
  await ana.ping(MADISON);
  const [{ person }] = (await ana.call('GET /free')).items;
  const { threadId } = await ana.call('POST /free/:id/meet', {
    params: { id: person.id },
    body: {},
  });
  await eventually(async () => expect(await saidIn(threadId)).toContain('j’en suis'));
});

test('a host accepts a request to join and welcomes the guest in their language', async () => {
  const games = await momentOf('games');
  expect((await ana.call('POST /moments/:id/join', games)).myState).toBe('requested');
  await eventually(async () => {
    const { threadId } = await ana.call('GET /moments/:id', games);
    expect(await saidIn(threadId)).toContain('Bienvenue, Ana');
  });
});

test('a resident joins a visitor’s Moment only when asked', async () => {
  const mine = await hostMoment(world, ana, MADISON);
  await town.skip(() => {});
  expect((await ana.call('GET /moments/:id', mine)).spotsLeft).toBe(3);
  await town.sendResident(mine.params.id);
  await town.sendResident(mine.params.id);
  expect((await ana.call('GET /moments/:id', mine)).spotsLeft).toBe(1);
});

test('after a Moment, its residents wish to stay in touch, and it is hosted again', async () => {
  const walk = await momentOf('walk');
  const { host } = await ana.call('POST /moments/:id/join', walk);
  await skip(5 * HOUR);
  await ana.call('PUT /moments/:id/stay-in-touch', { ...walk, body: { personIds: [host.id] } });
  await eventually(async () =>
    expect(await ana.call('GET /people/:id', { params: { id: host.id } })).toMatchObject({
      connected: true,
    }),
  );
  expect(await momentOf('walk')).not.toEqual(walk);
});

test('after a restart the same regulars come clear, unlock and answer, with no new sign-in', async () => {
  await town.close();
  const codesSent = world.outbox.sent.mail.length;
  town = open();
  await skip(3 * HOUR);

  const { person } = (await ana.call('GET /crossings')).items.find(({ count }) => count === 3);
  expect(person.firstName).toMatch(/ \(sim\)$/);
  const regular = { params: { id: person.id } };
  await ana.call('POST /people/:id/unlock', regular);
  const id = await eventually(async () => {
    const { threadId } = await ana.call('GET /people/:id', regular);
    expect(await saidIn(threadId)).toContain('Bonjour');
    return threadId;
  });
  await ana.call('PUT /threads/:id/messages/:messageId', {
    params: { id, messageId: randomUUID() },
    body: { body: 'Un café ?' },
  });
  await eventually(async () => expect(await saidIn(id)).toContain('invitez-moi'));
  expect(world.outbox.sent.mail).toHaveLength(codesSent);
});

test('a resident tells a friend where they are going', async () => {
  const soon = {
    ...MADISON,
    placeName: 'The boathouse',
    startsAt: toInstant(world.clock.now() + 10 * MINUTE),
  };
  const { params } = await hostMoment(world, await world.member(), soon);
  for (let regular = 0; regular < 3; regular++) await town.sendResident(params.id);
  await eventually(async () =>
    expect(JSON.stringify(await ana.call('GET /threads'))).toContain('(The boathouse)'),
  );
});

test('residents on a full Moment give their spots back, so its waitlist moves', async () => {
  const dinner = await momentOf('dinner');
  const { waitlistPosition, startsAt } = await ana.call('POST /moments/:id/waitlist', dinner);
  expect(waitlistPosition).toBe(2);
  await skip(Date.parse(startsAt) - HOUR - world.clock.now());
  await eventually(async () =>
    expect((await ana.call('GET /moments/:id', dinner)).myState).toBe('accepted'),
  );
});

test('a skip while the town is being founded plans no Moment in the past', async () => {
  const query = { lat: 44.98, lng: -93.27 };
  const planned = async () => (await ana.call('GET /map', { query })).moments.length;
  void town.settle(query);
  await eventually(async () => expect(await planned()).toBeGreaterThan(0));
  await skip(12 * HOUR);
  expect(faults).toEqual([]);
  expect(await planned()).toBeGreaterThanOrEqual(11);
});
