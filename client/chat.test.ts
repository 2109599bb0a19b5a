import * as fc from 'fast-check';
import { MINUTE, SECOND } from '#core/time.ts';
import { directChat } from '#dev/testing/chats.ts';
import { eventually } from '#dev/testing/eventually.ts';
import { flakyLink } from '#dev/testing/flaky-link.ts';
import { useWorld } from '#dev/testing/world.ts';
import { createClients } from './index.ts';
import { memoryStore } from './storage.ts';

const world = useWorld();

/** A member's app with one thread open. */
function openApp({ token }, threadId, link = flakyLink(), storage = memoryStore()) {
  const { auth, data, close } = createClients({ baseUrl: world.url, token, storage, ...link });
  const conversation = data.conversation(threadId);
  conversation.subscribe(() => undefined);
  return {
    auth,
    data,
    conversation,
    bodies: () => conversation.get().messages?.map(({ body }) => body),
    say: (body) => data.outbox.send(threadId, { body }),
    [Symbol.dispose]: close,
  };
}

const shows = (app, bodies) => eventually(() => expect(app.bodies()).toEqual(bodies));
const numbered = (name, count) => Array.from({ length: count }, (_, n) => `${name} ${n}`);

async function sayAll(member, bodies) {
  for (const body of bodies) {
    world.clock.advance(SECOND);
    await member.say(body);
  }
}

test('the socket is open only while something subscribes, with the token in no URL', async () => {
  const { id, token } = await world.member();
  const link = flakyLink();
  const { data } = createClients({ baseUrl: world.url, token, ...link });
  await data.call('GET /me');
  expect(link.sockets.size).toBe(0);

  const heard = jest.fn();
  const unsubscribe = data.subscribe(`user:${id}`, heard);
  await eventually(() => expect(heard.mock.calls).toMatchObject([[{ type: 'subscribed' }]]));
  expect([...link.sockets].map(({ url }) => url)).toEqual([expect.stringMatching(/\/api\/ws$/)]);
  unsubscribe();
  await eventually(() => expect(link.sockets.size).toBe(0));
});

test('the background closes the socket, and coming back catches up over several pages', async () => {
  const { ann, bob, threadId } = await directChat(world);
  const link = flakyLink();
  using app = openApp(bob, threadId, link);
  await ann.say('Live');
  await shows(app, ['Live']);

  app.data.setActive(false);
  await eventually(() => expect(link.sockets.size).toBe(0));
  const missed = numbered('Missed', 110);
  await sayAll(ann, missed);
  await app.say('Sent past the gap');
  await shows(app, ['Live', 'Sent past the gap']);

  app.data.setActive(true);
  await shows(app, ['Live', ...missed, 'Sent past the gap']);

  using fresh = openApp(ann, threadId);
  await shows(fresh, app.bodies().slice(-100));
  await fresh.conversation.loadEarlier();
  expect([fresh.bodies(), fresh.conversation.get().hasEarlier]).toEqual([app.bodies(), false]);
});

test('a restart with no network shows the history, until the member signs out', async () => {
  const { ann, bob, threadId } = await directChat(world);
  const [link, storage] = [flakyLink(), memoryStore()];
  await ann.say('Kept');
  {
    using before = openApp(bob, threadId, link, storage);
    await shows(before, ['Kept']);
    link.down = true;
    await before.say('Unsent');
  }
  using after = openApp(bob, threadId, link, storage);
  await shows(after, ['Kept']);
  expect(after.data.outbox.get()).toMatchObject([{ body: 'Unsent' }]);

  await after.auth.signOut();
  using nextUser = openApp(ann, threadId, link, storage);
  await eventually(() => expect(nextUser.conversation.get().error).toBeDefined());
  expect([nextUser.bodies(), nextUser.data.outbox.get()]).toEqual([undefined, []]);
});

test('1,000 messages over a flaky link arrive once each, in order', async () => {
  const { ann, bob, threadId } = await directChat(world);
  const faults = { 'request lost': 0, 'reply lost': 0, 'socket dropped': 0, restart: 0 };
  async function dice(seed, kinds) {
    const rolls = await fc.sample(fc.noBias(fc.nat(39)), { seed, numRuns: 2000 });
    return () => {
      const fault = kinds[rolls.pop()];
      if (fault) faults[fault] += 1;
      return fault ?? 'delivered';
    };
  }
  const annLink = flakyLink(await dice(1, ['request lost', 'reply lost']));
  const bobLink = flakyLink(await dice(2, ['request lost', 'reply lost']));
  const mishap = await dice(3, ['socket dropped', 'socket dropped', 'restart']);
  const [fromAnn, fromBob] = [numbered('Ann', 500), numbered('Bob', 500)];
  const annStorage = memoryStore();
  using apps = new DisposableStack();
  let annApp = apps.use(openApp(ann, threadId, annLink, annStorage));
  const bobApp = apps.use(openApp(bob, threadId, bobLink));
  await shows(bobApp, []);

  for (const [n, body] of fromAnn.entries()) {
    world.clock.advance(MINUTE / 10);
    await Promise.all([annApp.say(body), bobApp.say(fromBob[n])]);
    const fault = mishap();
    if (fault === 'socket dropped') (n % 2 ? annLink : bobLink).dropSockets();
    if (fault === 'restart') {
      annApp[Symbol.dispose]();
      annApp = apps.use(openApp(ann, threadId, annLink, annStorage));
    }
    const waiting = () => annApp.data.outbox.get().length + bobApp.data.outbox.get().length;
    await eventually(() => expect(waiting()).toBeLessThan(40));
  }

  await eventually(() => expect(bobApp.bodies().length).toBe(1000));
  expect(bobApp.bodies().filter((body) => body.startsWith('Ann'))).toEqual(fromAnn);
  expect(bobApp.bodies().filter((body) => body.startsWith('Bob'))).toEqual(fromBob);
  await eventually(async () => {
    await annApp.conversation.loadEarlier();
    expect(annApp.bodies().length).toBe(1000);
  });
  expect(annApp.bodies()).toEqual(bobApp.bodies());
  expect([await ann.unread(), await bob.unread()]).toEqual([500, 500]);
  expect(Math.min(...Object.values(faults))).toBeGreaterThan(5);
});
