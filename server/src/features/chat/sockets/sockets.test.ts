import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mock } from 'node:test';
import { LIMITS } from '#core/limits.ts';
import { directChat } from '#dev/testing/chats.ts';
import { eventually } from '#dev/testing/eventually.ts';
import { openSocket } from '#dev/testing/socket.ts';
import { startWorld, useWorld } from '#dev/testing/world.ts';
import { transact } from '#server/events/change.ts';

const world = useWorld();

const closesAs = async (reason, { closed }) => expect((await closed).reason).toBe(reason);

describe('channels', () => {
  test('a thread carries its messages once each, in order, and the member hears a hint', async () => {
    const { ann, bob, threadId } = await directChat(world);
    const socket = await bob.listen();
    const sent = await Promise.all(
      Array.from({ length: 30 }, (_, n) => (n % 2 ? ann : bob).say(`${n}`)),
    );
    sent.sort((a, b) => a.sentAt.localeCompare(b.sentAt));
    await eventually(() => expect(socket.messages()).toEqual(sent));
    expect(socket.hints()).toContainEqual({ kind: 'thread', id: threadId });
  });

  test('a sender hears that their message was read', async () => {
    const { ann, bob, threadId } = await directChat(world);
    const { sentAt } = await ann.say('Seen?');
    const socket = await ann.listen();
    await bob.read(sentAt);
    await eventually(() => expect(socket.hints()).toContainEqual({ kind: 'thread', id: threadId }));
  });

  test('nothing comes on a channel after unsubscribing', async () => {
    const { ann, bob, threadId } = await directChat(world);
    const [left, kept] = [await bob.listen(), await bob.listen()];
    left.send({ type: 'unsubscribe', channel: `thread:${threadId}` });
    left.send({ type: 'unsubscribe', channel: `user:${bob.id}` });
    await left.subscribe('');
    left.frames.length = 0;
    await ann.say('Hello');
    await eventually(() => expect(kept.messages()).toHaveLength(1));
    await left.subscribe('');
    expect(left.frames).toEqual([{ type: 'refused', channel: '' }]);
  });

  test("other members' channels are refused, like those that do not exist", async () => {
    const { ann, threadId } = await directChat(world);
    const { subscribe } = await openSocket(world.url, await world.member());
    const channels = [
      `thread:${threadId}`,
      `user:${ann.id}`,
      `thread:${randomUUID()}`,
      'thread:\0',
    ];
    for (const channel of channels) expect(await subscribe(channel)).toBe('refused');
  });
});

describe('access', () => {
  test('a socket must first say hello, with a valid token', async () => {
    await closesAs('signed_out', await openSocket(world.url, { token: 'forged' }));
    await closesAs('signed_out', await openSocket(world.url, {}));
    const silent = await openSocket(world.url, null);
    silent.send({ type: 'subscribe', channel: 'user:me' });
    await closesAs('no_hello', silent);
  });

  test("the cookie counts only from the server's own pages", async () => {
    const { id, token } = await world.member();
    const from = (origin) =>
      openSocket(world.url, {}, { origin, headers: { cookie: `proximity=${token}` } });
    expect(await (await from(world.url)).subscribe(`user:${id}`)).toBe('subscribed');
    await closesAs('signed_out', await from('https://other.example'));
    await closesAs('signed_out', await from(undefined));
  });

  test("Android's Origin and its empty binary ping are accepted", async () => {
    const member = await world.member();
    const { socket, subscribe } = await openSocket(world.url, member, { origin: world.url });
    socket.send(Buffer.alloc(0));
    expect(await subscribe(`user:${member.id}`)).toBe('subscribed');
  });

  test.each(['DELETE /auth/session', 'DELETE /me'])('%s closes the socket', async (route) => {
    const { ann } = await directChat(world);
    const socket = await ann.listen();
    await ann.call(route);
    await closesAs('signed_out', socket);
  });

  test("a suspension closes the member's socket, and the thread for their partner", async () => {
    const { ann, bob } = await directChat(world);
    const socket = await ann.listen();
    await transact(world.ctx, async ({ sql, now, emit }) => {
      await sql
        .updateTable('members')
        .set({ suspendedAt: now })
        .where('key', '=', ann.key)
        .execute();
      emit({ type: 'access', members: [ann.key] });
    });
    await closesAs('signed_out', socket);
    expect(await bob.thread()).toMatchObject({ closedReason: 'disconnected', others: [] });
    await expect(bob.say('Hello?')).rejects.toMatchObject({ code: 'thread_closed' });
  });
});

describe('limits', () => {
  test("a member's eleventh socket is closed, until one of the ten has gone", async () => {
    const { ann } = await directChat(world);
    const [first] = await Promise.all(Array.from({ length: LIMITS.socket.perMember }, ann.listen));
    await closesAs('too_many_sockets', await openSocket(world.url, ann));
    first.socket.close();
    await first.closed;
    await ann.listen();
  });

  test('a frame over 16 KiB closes the socket', async () => {
    const { socket, closed } = await openSocket(world.url, await world.member());
    socket.send(' '.repeat(LIMITS.socket.frameBytes + 1));
    expect((await closed).code).toBe(1009);
  });

  test.each(['{', 'null', '{"type":"subscribe"}', '{"type":"hello"}'])(
    'the frame %s closes the socket',
    async (text) => {
      const opened = await openSocket(world.url, await world.member());
      opened.socket.send(text);
      await closesAs('invalid', opened);
    },
  );

  test('a flood of frames closes the socket', async () => {
    const opened = await openSocket(world.url, await world.member());
    for (let n = 0; n < 2000; n++)
      opened.send({ type: 'subscribe', channel: `thread:${randomUUID()}` });
    await closesAs('too_many_frames', opened);
  });

  test('a socket that does not read is cut off instead of filling the memory', async () => {
    const { ann } = await directChat(world);
    const { socket, closed, hints } = await ann.listen();
    socket.pause();
    const hint = { kind: 'me', id: 'x'.repeat(100_000) };
    for (let n = 0; n < 400; n++) world.ctx.events.publish({ type: 'hint', to: [ann.key], hint });
    await ann.call('GET /me');
    socket.resume();
    expect((await closed).code).toBe(1006);
    expect(hints().length).toBeLessThan(400);
  });

  test('each heartbeat is a frame, and drops the sockets that are silent', async () => {
    const { ann } = await directChat(world);
    using timers = mock.timers;
    timers.enable({ apis: ['setInterval'] });
    const nameless = await openSocket(world.url, null);
    const dead = await openSocket(world.url, ann, { autoPong: false });
    await dead.subscribe(`user:${ann.id}`);
    const alive = await ann.listen();

    async function beat() {
      timers.tick(LIMITS.socket.heartbeatMs);
      await once(alive.socket, 'ping');
      await alive.subscribe(`user:${ann.id}`);
    }
    await beat();
    await closesAs('no_hello', nameless);
    await beat();
    expect((await dead.closed).code).toBe(1006);
    expect(alive.frames.filter(({ type }) => type === 'heartbeat')).toHaveLength(2);
  });
});

test('sockets are told to reconnect when events may have been lost', async () => {
  const socket = await (await directChat(world)).ann.listen();
  world.ctx.events.publish({ type: 'gap' });
  await closesAs('events_missed', socket);
});

test('a stopping server says goodbye to its sockets', async () => {
  const stopping = await startWorld();
  const socket = await (await directChat(stopping)).ann.listen();
  await stopping.close();
  expect(await socket.closed).toEqual({ code: 1001, reason: 'stopping' });
});
