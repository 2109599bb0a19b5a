import { LIMITS } from '#core/limits.ts';
import { MINUTE, SECOND } from '#core/time.ts';
import { keepSocket } from './socket.ts';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function kept() {
  const sockets = [];
  const connect = () => {
    sockets.push({ at: Date.now(), close: jest.fn() });
    return sockets.at(-1);
  };
  const events = { onOpen: jest.fn(), onFrame: jest.fn(), onDrop: jest.fn() };
  return { sockets, ...keepSocket(connect, events) };
}

function failAndWait(sockets) {
  const failedAt = Date.now();
  const failed = sockets.at(-1);
  failed.onclose();
  while (sockets.at(-1) === failed && Date.now() < failedAt + MINUTE) jest.advanceTimersByTime(50);
  return sockets.at(-1).at - failedAt;
}

const heartbeat = { data: '{"type":"heartbeat"}' };

test('waits between tries grow to 15 s at most, and start again after a success', () => {
  const { sockets } = kept();
  const waits = Array.from({ length: 10 }, () => failAndWait(sockets));
  expect(waits[0]).toBeLessThanOrEqual(250);
  expect(waits[9]).toBeGreaterThanOrEqual(7 * SECOND);
  expect(Math.max(...waits)).toBeLessThanOrEqual(15 * SECOND);

  sockets.at(-1).onmessage(heartbeat);
  expect(failAndWait(sockets)).toBeLessThanOrEqual(250);
});

test('a socket that dies silently is replaced, and one with a heartbeat is not', () => {
  const { sockets } = kept();
  for (let beats = 0; beats < 5; beats++) {
    sockets[0].onmessage(heartbeat);
    jest.advanceTimersByTime(LIMITS.socket.heartbeatMs);
  }
  expect(sockets).toHaveLength(1);
  jest.advanceTimersByTime(11 * SECOND);
  expect(sockets).toHaveLength(2);
  expect(sockets[0].close).toHaveBeenCalled();
});

test('a socket closed while it waits is not reopened', () => {
  const { sockets, close } = kept();
  sockets[0].onclose();
  close();
  jest.advanceTimersByTime(MINUTE);
  expect(sockets).toHaveLength(1);
});
