import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { ApiError } from '#core/api-error.ts';
import { SECOND } from '#core/time.ts';
import { createOutbox } from './outbox.ts';
import { memoryStore } from './storage.ts';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

const OFFLINE = new ApiError(0, { code: 'offline', message: '' });

async function pass(seconds) {
  for (let step = 0; step <= seconds * 4; step++) {
    if (step > 0) jest.advanceTimersByTime(SECOND / 4);
    await nextTurn();
  }
}

function device() {
  const storage = memoryStore();
  const server = { got: [], failure: (_body) => OFFLINE };
  function call(_route, { params, body: { body } }) {
    const failure = server.failure(body);
    if (failure) return Promise.reject(failure);
    server.got.push(body);
    return Promise.resolve({ id: params.messageId });
  }
  function launch() {
    const { outbox, close } = createOutbox({ call, storage, newId: randomUUID, onSent: jest.fn() });
    const states = () => outbox.get().map(({ localState }) => localState);
    return { ...outbox, close, states, say: (body) => outbox.send('thread', { body }) };
  }
  return { server, launch, reconnect: () => (server.failure = () => undefined) };
}

test('a message fails after 30 s without an answer, and then waits for a retry', async () => {
  const { server, launch, reconnect } = device();
  const { say, states, retry } = launch();
  await say('Hello');
  await pass(29.75);
  expect(states()).toEqual(['sending']);
  await pass(0.25);
  expect(states()).toEqual(['failed']);

  reconnect();
  await pass(10);
  expect(server.got).toEqual([]);
  await retry('thread');
  await pass(0);
  expect([server.got, states()]).toEqual([['Hello'], []]);
});

test('the call under way is given up when its message fails', async () => {
  const call = jest.fn((_route, _input) => new Promise(() => undefined));
  const { outbox } = createOutbox({
    call,
    storage: memoryStore(),
    newId: randomUUID,
    onSent: jest.fn(),
  });
  await outbox.send('thread', { body: 'Hello' });
  const [[, { signal }]] = call.mock.calls;
  await pass(29.75);
  expect(signal.aborted).toBe(false);
  await pass(0.25);
  expect(signal.aborted).toBe(true);
});

test('no message overtakes one that failed before it', async () => {
  const { server, launch, reconnect } = device();
  const { say, states } = launch();
  await say('First');
  await pass(20);
  await say('Second');
  await pass(10);
  expect(states()).toEqual(['failed', 'sending']);
  reconnect();
  await pass(5);
  expect(server.got).toEqual(['First', 'Second']);
});

test('after a restart, a recent message is sent and an old one asks first', async () => {
  const { server, launch, reconnect } = device();
  const first = launch();
  await first.send('other thread', { body: 'Old' });
  await pass(20);
  await first.say('Recent');
  first.close();
  await pass(15);

  reconnect();
  const second = launch();
  await pass(0);
  expect(server.got).toEqual(['Recent']);
  expect(second.get()).toMatchObject([{ body: 'Old', localState: 'failed' }]);
});

test('a refused message says why, and holds no other back', async () => {
  const { server, launch } = device();
  server.failure = (body) => body === 'Bad' && new ApiError(400, { code: 'invalid', message: '' });
  const { say, get, discard } = launch();
  await Promise.all([say('Bad'), say('Good')]);
  await pass(0);
  expect(server.got).toEqual(['Good']);
  expect(get()).toMatchObject([{ body: 'Bad', localState: 'failed', refusal: 'invalid' }]);
  await discard(get()[0].id);
  expect(get()).toEqual([]);
});

test('a queue that the rate limit slows down does not fail', async () => {
  const { server, launch, reconnect } = device();
  server.failure = () =>
    new ApiError(429, { code: 'rate_limited', message: '', retryAfterSeconds: 1 });
  await launch().say('Patient');
  await pass(40);
  reconnect();
  await pass(1);
  expect(server.got).toEqual(['Patient']);
});

test("tabs that share their storage keep each other's unsent messages", async () => {
  const { launch } = device();
  const [one, two] = [launch(), launch()];
  await one.say('From one');
  await two.say('From two');
  const reloaded = launch();
  await pass(0);
  expect(reloaded.get().map(({ body }) => body)).toEqual(['From one', 'From two']);
});
