import { randomUUID } from 'node:crypto';
import { SECOND, toInstant } from '#core/time.ts';
import { directChat } from '#dev/testing/chats.ts';
import { refused } from '#dev/testing/refused.ts';
import { useWorld } from '#dev/testing/world.ts';

const world = useWorld();

const times = (count, make) => Promise.all(Array.from({ length: count }, (_, n) => make(n)));

test('a message is unread for its reader alone, until they mark it', async () => {
  const { ann, bob, threadId } = await directChat(world);
  const first = await ann.say('Coffee?');
  const second = await ann.say('Or tea');

  expect((await bob.call('GET /threads')).items).toMatchObject([
    { id: threadId, kind: 'direct', unread: 2, closed: false, person: { firstName: 'Ann' } },
  ]);
  expect([await ann.unread(), await bob.unread()]).toEqual([0, 2]);

  await bob.read(first.sentAt);
  expect(await bob.thread()).toMatchObject({ unread: 1, lastMessage: second });
  expect((await ann.thread()).others).toMatchObject([{ readUpTo: first.sentAt }]);
});

test('a read mark never moves back, nor ahead of the last message', async () => {
  const { ann, bob } = await directChat(world);
  const first = await ann.say('One');
  await ann.say('Two');
  await bob.read('2099-01-01T00:00:00Z');
  await bob.read(first.sentAt);
  await ann.say('Three');
  expect(await bob.unread()).toBe(1);
});

test('sentAt strictly increases, also for messages sent in the same millisecond', async () => {
  const { ann, bob } = await directChat(world);
  const sent = await times(40, (n) => (n % 2 ? ann : bob).say(`${n}`));
  expect(new Set(sent.map(({ sentAt }) => sentAt)).size).toBe(40);
  const inOrder = sent.toSorted((a, b) => a.sentAt.localeCompare(b.sentAt));
  expect(await ann.bodies()).toEqual(inOrder.map(({ body }) => body));
});

test('a message sent again is stored and notified once, even after the thread closed', async () => {
  const { ann, bob } = await directChat(world);
  const id = randomUUID();
  const answers = await times(5, () => ann.say('Only once', id));
  await world.advance();
  await bob.call('DELETE /people/:id/connection', { params: { id: ann.id } });
  answers.push(await ann.say('Other words', id));

  expect(answers).toEqual(Array(6).fill(answers[0]));
  expect(await bob.bodies()).toEqual(['Only once']);
  const pushes = world.outbox.sent.push.filter(({ data }) => data.id === answers[0].threadId);
  expect(pushes).toMatchObject([{ to: bob.pushToken, data: { kind: 'message' } }]);
});

test("another member's message id is refused, and gives nothing of that message", async () => {
  const { ann, bob } = await directChat(world);
  const { id } = await ann.say('Mine');
  await refused(bob.say('Yours', id), 'message_id_taken');
  await refused((await directChat(world)).ann.say('Theirs', id), 'message_id_taken');
});

test('history pages forwards and backwards with no gap or repeat', async () => {
  const { ann, bob, threadId } = await directChat(world);
  const sent = await times(110, (n) => (n % 2 ? ann : bob).say(`${n}`));
  const all = sent.map(({ sentAt }) => sentAt).sort();

  async function walk(query, cursor?) {
    const input = { params: { id: threadId }, query: { ...query, cursor } };
    const { items, next } = await ann.call('GET /threads/:id/messages', input);
    return [...items.map(({ sentAt }) => sentAt), ...(next ? await walk(query, next) : [])];
  }
  expect(await walk({})).toEqual(all);
  expect(await walk({ after: all[4] })).toEqual(all.slice(5));
  expect(await walk({ order: 'desc', before: all[105] })).toEqual(all.slice(0, 105).reverse());
});

test('the list puts the most recently active thread first, across pages', async () => {
  const { ann, threadId } = await directChat(world);
  for (const other of await times(30, () => world.member())) await world.connect(ann, other);
  world.clock.advance(SECOND);
  await ann.say('Back on top');

  const first = await ann.call('GET /threads');
  const second = await ann.call('GET /threads', { query: { cursor: first.next } });
  expect(first.items[0].id).toBe(threadId);
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(31);
  expect(second.next).toBeNull();
});

test('after a burst of 60, one message a second is taken and the rest are not stored', async () => {
  const { ann, bob } = await directChat(world);
  await times(60, (n) => ann.say(`${n}`));
  await expect(ann.say('Too fast')).rejects.toMatchObject({
    status: 429,
    body: { limit: 'messages', retryAfterSeconds: 1 },
  });
  world.clock.advance(SECOND);
  await ann.say('In time');
  await refused(ann.say('Too fast'), 'rate_limited');
  expect(await bob.unread()).toBe(61);
});

test('a message is text of 1 to 1,000 characters as people count them', async () => {
  const { ann, bob } = await directChat(world);
  const kept = ['👨‍👩‍👧‍👦'.repeat(1000), '<b>"bold"</b>\n\u202bשלום\u202c\'; drop table messages; --'];
  for (const body of kept) await ann.say(body);
  for (const [body, code] of [
    ['x'.repeat(1001), 'too_long'],
    [' \n', 'required'],
    ['a\0', 'invalid'],
  ]) {
    await expect(ann.say(body)).rejects.toMatchObject({ body: { fields: { body: code } } });
  }
  expect(await bob.bodies()).toEqual(kept);
});

test('a thread does not exist for anyone outside it', async () => {
  const { ann, threadId: id } = await directChat(world);
  await ann.say('Private');
  const { call } = await world.member();
  const upTo = toInstant(world.clock.now());
  await refused(call('GET /threads/:id', { params: { id } }), 'not_found');
  await refused(call('GET /threads/:id/messages', { params: { id } }), 'not_found');
  await refused(call('PUT /threads/:id/read', { params: { id }, body: { upTo } }), 'not_found');
  const intrusion = { params: { id, messageId: randomUUID() }, body: { body: 'Hi' } };
  await refused(call('PUT /threads/:id/messages/:messageId', intrusion), 'not_found');
});

test('after a block both keep the thread, closed and with no profile', async () => {
  const { ann, bob } = await directChat(world);
  await bob.say('Before');
  expect((await bob.thread()).person).toMatchObject({ firstName: 'Ann' });
  await ann.call('PUT /people/:id/block', { params: { id: bob.id } });

  for (const member of [ann, bob]) {
    const thread = await member.thread();
    expect(thread).toMatchObject({ closed: true, closedReason: 'disconnected', others: [] });
    expect(thread.person).toBeUndefined();
    await refused(member.say('After'), 'thread_closed');
    expect(await member.bodies()).toEqual(['Before']);
  }
  await ann.call('DELETE /people/:id/block', { params: { id: bob.id } });
  await refused(ann.say('Unblocked'), 'thread_closed');
});

test('a removed Connection closes the thread, and a new one reopens it', async () => {
  const { ann, bob, threadId } = await directChat(world);
  await ann.say('Before');
  await ann.call('DELETE /people/:id/connection', { params: { id: bob.id } });
  await refused(bob.say('Between'), 'thread_closed');

  expect(await world.connect(ann, bob)).toEqual({ threadId });
  await bob.say('Again');
  expect(await ann.bodies()).toEqual(['Before', 'Again']);
});

test("a deleted member's messages stay with no sender, until nobody is left to read them", async () => {
  const { ann, bob } = await directChat(world);
  const { id } = await ann.say('Goodbye');
  await ann.call('DELETE /me');

  expect(await bob.thread()).toMatchObject({
    closedReason: 'deleted',
    lastMessage: { body: 'Goodbye', senderId: null },
  });
  await refused(bob.say('Wait'), 'thread_closed');

  await bob.call('DELETE /me');
  const left = world.ctx.db.read.selectFrom('messages').select('id').where('id', '=', id);
  expect(await left.execute()).toEqual([]);
});
