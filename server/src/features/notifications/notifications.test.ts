import { KIND_NAMES } from '#core/notifications/kinds.ts';
import { DAY } from '#core/time.ts';
import { say } from '#dev/testing/acts.ts';
import { PARIS, useWorld } from '#dev/testing/world.ts';
import { transact } from '#server/events/change.ts';
import { deliverNotices } from './fan-out.ts';
import { notify } from './notify.ts';

const world = useWorld();

const pushesTo = ({ pushToken }) => world.outbox.sent.push.filter(({ to }) => to === pushToken);
const inboxOf = (member) => member.call('GET /notifications');
const write = (notice) => transact(world.ctx, (change) => notify(change, notice));
const host = (member, more = {}) =>
  member.call('POST /moments', {
    body: {
      ...PARIS,
      activity: 'coffee',
      title: 'Canal coffee',
      placeName: 'Chez Prune',
      startsAt: '2027-03-10T18:00:00Z',
      spots: 5,
      acceptance: 'auto',
      audience: 'public',
      ...more,
    },
  });
const keyOf = async ({ id }) =>
  (await world.ctx.db.read.selectFrom('moments').select('key').where('id', '=', id).execute())[0]
    .key;

async function friends() {
  const [ada, bob] = [await world.member({ firstName: 'Ada' }), await world.member()];
  const { threadId } = await world.connect(ada, bob);
  await world.advance();
  await bob.call('PUT /notifications/read', { body: {} });
  world.outbox.sent.push.length = 0;
  return { ada, bob, threadId };
}

test('a notification names and shows its sender only as far as the reader may see them', async () => {
  const [ada, bob] = [await world.member({ firstName: 'Ada' }), await world.member()];
  await world.cross(ada, bob);
  await ada.call('POST /people/:id/unlock', { params: { id: bob.id } });
  await world.advance();
  expect(pushesTo(bob)).toEqual([
    {
      to: bob.pushToken,
      title: 'New request',
      body: 'A. crossed your path and would like to connect.',
      data: { kind: 'unlock_request', id: ada.id },
    },
  ]);
  const photo = async () =>
    (await bob.call('GET /people/:id', { params: { id: ada.id } })).photos[0];
  expect(await photo()).toEqual({ url: (await inboxOf(bob)).items[0].photoUrl, blurred: true });

  await world.cross(ada, bob, 2);
  const [{ body, photoUrl }] = (await inboxOf(bob)).items;
  expect(body).toMatch(/^Ada crossed/);
  expect(await photo()).toEqual({ url: photoUrl, blurred: false });
  expect(pushesTo(bob)).toHaveLength(1);
});

test('a guest who left keeps no blurred photo, which would match them with a crossing', async () => {
  const [ada, bob] = [await world.member({ firstName: 'Ada' }), await world.member()];
  const params = { id: (await host(bob)).id };
  await ada.call('POST /moments/:id/join', { params });
  await world.cross(ada, bob);
  expect((await inboxOf(bob)).items[0]).toHaveProperty('photoUrl');
  await ada.call('POST /moments/:id/leave', { params });
  const [{ body, photoUrl }] = (await inboxOf(bob)).items;
  expect([body, photoUrl]).toEqual(['A. is coming.', undefined]);
});

test("every kind has its words in each reader's language, with the time at the place", async () => {
  const { ada, bob } = await friends();
  const zoe = await world.member({ language: 'fr' });
  const momentKey = await keyOf(await host(ada));
  const detail = { activity: 'walk', action: 'photo_removed', reason: 'Not you' };
  const kinds = KIND_NAMES.filter((kind) => kind !== 'message');
  for (const kind of kinds)
    await write({ to: [bob.key, zoe.key], kind, actorKey: ada.key, momentKey, detail });
  await world.advance();
  const [english, french] = [bob, zoe].map((member) => pushesTo(member).map(({ body }) => body));
  expect(pushesTo(bob).map(({ data }) => data.kind)).toEqual(kinds);
  expect(new Set([...english, ...french]).size).toBe(2 * kinds.length);
  expect(english).toContain('Still coming? Wed 10 Mar, 19:00 · Chez Prune');
  expect(french).toContain('Motif\u00a0: Not you');
});

test('a Moment that the reader may not see lends no title, place or id', async () => {
  const { ada, bob } = await friends();
  for (const audience of ['public', 'invite']) {
    const momentKey = await keyOf(await host(ada, { audience }));
    await write({ to: [bob.key], kind: 'moment_nearby', momentKey });
  }
  await world.advance();
  expect(pushesTo(bob)).toMatchObject([
    { title: 'Canal coffee' },
    { title: 'A Moment', body: 'Happening near you.', data: { id: '' } },
  ]);
});

test('a change that fails tells nobody, and two runs at once tell each reader once', async () => {
  const bob = await world.member();
  const notice = { to: [bob.key, bob.key], kind: 'moment_cancelled' };
  const failing = transact(world.ctx, async (change) => {
    await notify(change, notice);
    throw new Error('undone');
  });
  await expect(failing).rejects.toThrow('undone');
  await write(notice);
  await Promise.all([deliverNotices(world.ctx), deliverNotices(world.ctx)]);
  await world.advance();
  expect(pushesTo(bob)).toHaveLength(1);
  expect(await inboxOf(bob)).toMatchObject({ unread: 1, items: [{ read: false }] });
});

test("each message is pushed, and the inbox keeps a chat's latest until it is read there", async () => {
  const { ada, bob, threadId } = await friends();
  await say(ada, threadId, 'Hello');
  const { sentAt } = await say(ada, threadId, '<b>Coffee?</b>');
  await world.advance();
  expect(pushesTo(bob).map(({ body }) => body)).toEqual(['Hello', '<b>Coffee?</b>']);
  expect(pushesTo(ada)).toEqual([]);
  const ofChat = async () => (await inboxOf(bob)).items.filter(({ data }) => data.id === threadId);
  expect(await ofChat()).toMatchObject([{ title: 'Ada', body: '<b>Coffee?</b>', read: false }]);
  await bob.call('PUT /threads/:id/read', { params: { id: threadId }, body: { upTo: sentAt } });
  expect(await ofChat()).toMatchObject([{ read: true }]);
});

test('the longest message fits in a push, cut between characters', async () => {
  const { ada, bob, threadId } = await friends();
  await say(ada, threadId, '👩‍👩‍👧‍👦'.repeat(1000));
  await say(ada, threadId, `a${'\u0001'.repeat(999)}`);
  await world.advance();
  const [emoji, escaped] = pushesTo(bob);
  expect(emoji.body.replaceAll('👩‍👩‍👧‍👦', '')).toBe('…');
  expect(Buffer.byteLength(JSON.stringify(escaped))).toBeLessThan(3500);
});

test('a block takes its notifications out of the inbox and the count', async () => {
  const { ada, bob } = await friends();
  const notice = { to: [bob.key], kind: 'friend_free', actorKey: ada.key };
  await write(notice);
  await world.advance();
  expect((await inboxOf(bob)).unread).toBe(1);
  await ada.call('PUT /people/:id/block', { params: { id: bob.id } });
  await write(notice);
  await world.advance();
  expect(await inboxOf(bob)).toMatchObject({ items: [], unread: 0 });
  expect(pushesTo(bob)).toHaveLength(1);
});

test('a topic that is switched off reaches the inbox and sends no push', async () => {
  const { ada, bob, threadId } = await friends();
  const turn = (on) =>
    bob.call('PUT /me/notification-settings', { body: { topic: 'messages', on } });
  expect((await turn(false)).muted).toEqual(['messages']);
  await say(ada, threadId, 'Quiet');
  await world.advance();
  expect((await inboxOf(bob)).items[0].body).toBe('Quiet');
  await turn(true);
  await say(ada, threadId, 'Loud');
  await world.advance();
  expect(pushesTo(bob)).toMatchObject([{ body: 'Loud' }]);
});

test('a token has one owner, and ends with its sign-in', async () => {
  const [first, next] = [await world.member(), await world.member()];
  const tell = async (member, kind) => {
    await write({ to: [member.key], kind });
    await world.advance();
  };
  await tell(first, 'reminder');
  await next.call('PUT /me/push-token', { body: { token: first.pushToken, platform: 'ios' } });
  await tell(first, 'moment_changed');
  await tell(next, 'moment_cancelled');
  await next.call('DELETE /auth/session');
  await tell(next, 'join_accepted');
  expect(pushesTo(first).map(({ data }) => data.kind)).toEqual(['reminder', 'moment_cancelled']);
  expect(pushesTo(next)).toEqual([]);
});

test('a device that gives up its token gets no more pushes', async () => {
  const bob = await world.member();
  for (const _ of [1, 2]) {
    await write({ to: [bob.key], kind: 'reminder' });
    await world.advance();
    await bob.call('DELETE /me/push-token');
  }
  expect(pushesTo(bob)).toHaveLength(1);
});

test('the inbox comes in pages, is marked read by its owner alone, and keeps 30 days', async () => {
  const [bob, other] = [await world.member(), await world.member()];
  await Promise.all(Array.from({ length: 35 }, () => write({ to: [bob.key], kind: 'reminder' })));
  await world.advance();
  const first = await inboxOf(bob);
  const second = await bob.call('GET /notifications', { query: { cursor: first.next } });
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(35);
  await other.call('PUT /notifications/read', { body: { ids: [first.items[0].id] } });
  await bob.call('PUT /notifications/read', { body: { ids: [first.items[1].id] } });
  expect((await inboxOf(bob)).unread).toBe(34);
  await world.advance(31 * DAY);
  expect(await inboxOf(bob)).toMatchObject({ items: [], unread: 0 });
});
