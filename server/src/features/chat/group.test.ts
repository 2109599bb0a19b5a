import { HOUR, SECOND } from '#core/time.ts';
import { groupChat } from '#dev/testing/chats.ts';
import { eventually } from '#dev/testing/eventually.ts';
import { refused } from '#dev/testing/refused.ts';
import { useWorld } from '#dev/testing/world.ts';

const world = useWorld();

test("a Moment's thread names its place, its time and the other participants", async () => {
  const { host, ann, momentId } = await groupChat(world);
  await host.say('Welcome');
  const thread = await ann.thread();
  expect(thread).toMatchObject({
    kind: 'moment',
    momentId,
    unread: 1,
    moment: { title: 'Coffee by the river', placeName: 'Corner Café', timeZone: 'Europe/Paris' },
  });
  expect(thread.others.map(({ person }) => person.firstName).sort()).toEqual(['Bob', 'Hana']);
});

test('each message notifies every other participant once', async () => {
  const { host, ann, bob, threadId } = await groupChat(world);
  await ann.say('Hello all');
  await world.advance();
  const pushes = world.outbox.sent.push.filter(({ data }) => data.id === threadId);
  expect(pushes.map(({ to }) => to).sort()).toEqual([host.pushToken, bob.pushToken].sort());
});

test('leaving a Moment clears its unread badge and ends access to its chat', async () => {
  const { host, ann, bob, momentId, threadId } = await groupChat(world);
  const [leaver, stayer] = [await ann.listen(), await bob.listen()];
  await host.say('Before');
  await eventually(() => expect(leaver.messages()).toHaveLength(1));
  expect(await ann.unread()).toBe(1);

  await ann.call('POST /moments/:id/leave', { params: { id: momentId } });
  await host.say('After');

  expect(await ann.unread()).toBe(0);
  expect((await ann.call('GET /threads')).items).toEqual([]);
  await refused(ann.bodies(), 'not_found');
  await refused(ann.say('Still here?'), 'not_found');
  await eventually(() => expect(stayer.messages()).toHaveLength(2));
  const refusal = { type: 'refused', channel: `thread:${threadId}` };
  await eventually(() => expect(leaver.frames).toContainEqual(refusal));
  expect(await leaver.subscribe(refusal.channel)).toBe('refused');
  expect(leaver.messages()).toHaveLength(1);
});

test('a cancellation locks the chat and keeps it readable', async () => {
  const { host, ann, momentId } = await groupChat(world);
  await ann.say('See you');
  await host.call('POST /moments/:id/cancel', { params: { id: momentId } });

  expect(await ann.thread()).toMatchObject({ closed: true, closedReason: 'cancelled' });
  await refused(host.say('Sorry'), 'thread_closed');
  expect(await host.bodies()).toEqual(['See you']);
});

test('the chat becomes read-only 48 hours after the end, with no job', async () => {
  const { ann } = await groupChat(world);
  world.clock.advance((1 + 2 + 48) * HOUR - 1);
  await ann.say('Just in time');
  world.clock.advance(1);
  await refused(ann.say('Too late'), 'thread_closed');
  expect(await ann.thread()).toMatchObject({ closed: true, closedReason: 'ended' });
});

describe('fellow guests of whom one blocked the other', () => {
  async function blockedGuests() {
    const chat = await groupChat(world);
    const { host, ann, bob } = chat;
    await host.say('From the host');
    await bob.say('From Bob');
    expect(await ann.bodies()).toEqual(['From the host', 'From Bob']);
    await ann.call('PUT /people/:id/block', { params: { id: bob.id } });
    return chat;
  }

  test('can still be reported for what they wrote before blocking', async () => {
    const { ann, bob } = await groupChat(world);
    const outsider = await world.member();
    const params = { id: (await ann.say('Something nasty')).id };
    await ann.call('PUT /people/:id/block', { params: { id: bob.id } });
    expect(await bob.bodies()).toEqual([]);

    await refused(outsider.call('PUT /messages/:id/block', { params }), 'not_found');
    await bob.call('POST /messages/:id/report', { params, body: { reason: 'harassment' } });
    expect(await bob.call('PUT /messages/:id/block', { params })).toHaveProperty('id');
  });

  test('are hidden from each other with their messages, and from nobody else', async () => {
    const { host, ann, bob } = await blockedGuests();
    const hidden = await ann.say('From Ann');
    await host.read(hidden.sentAt);

    expect(await ann.bodies()).toEqual(['From the host', 'From Ann']);
    expect(await bob.bodies()).toEqual(['From the host', 'From Bob']);
    expect(await host.bodies()).toHaveLength(3);
    const { unread, lastMessage, others } = await bob.thread();
    expect([unread, await bob.unread(), lastMessage.body]).toEqual([1, 1, 'From Bob']);
    expect(others).toMatchObject([{ person: { id: host.id }, readUpTo: lastMessage.sentAt }]);
  });

  test("get no frame of each other's messages, and see no thread move", async () => {
    const { host, ann, bob } = await blockedGuests();
    world.clock.advance(SECOND);
    const direct = await world.connect(ann, host);
    const socket = await ann.listen();
    world.clock.advance(SECOND);
    await bob.say('Unheard');
    expect((await ann.call('GET /threads')).items[0].id).toBe(direct.threadId);

    await host.say('Heard');
    await eventually(() => expect(socket.messages()).toMatchObject([{ body: 'Heard' }]));
    await socket.subscribe(`user:${ann.id}`);
    expect(socket.hints().filter(({ kind }) => kind === 'thread')).toHaveLength(1);
  });

  test("stay hidden once the blocked one's account is deleted", async () => {
    const { host, ann, bob } = await blockedGuests();
    await bob.call('DELETE /me');
    expect(await ann.bodies()).toEqual(['From the host']);
    expect((await host.thread()).lastMessage).toMatchObject({ body: 'From Bob', senderId: null });
  });
});
