import type { ClientFrame } from '#core/chat/contract.ts';
import type { ServerFrame } from '#core/chat/socket.ts';
import { LIMITS } from '#core/limits.ts';
import { SECOND } from '#core/time.ts';

const CONNECT_MS = 10 * SECOND;
const SILENCE_MS = LIMITS.socket.heartbeatMs + CONNECT_MS;

/** Doubles from a quarter of a second. Chance keeps a restarted server from a stampede. */
export const backoffMs = (failures: number, mostMs: number) =>
  Math.min(250 * 2 ** failures, mostMs) * (0.5 + Math.random() / 2);

interface SocketEvents {
  onOpen(): void;
  onFrame(frame: ServerFrame): void;
  onDrop(): void;
}

/** A socket that reopens itself until closed, also when it has died without a word. */
export function keepSocket(connect: () => WebSocket, events: SocketEvents) {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function after(ms: number, action: () => void) {
    clearTimeout(timer);
    timer = setTimeout(action, ms);
  }

  function close() {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = undefined;
  }

  function drop() {
    close();
    after(backoffMs(failures++, 15 * SECOND), open);
    events.onDrop();
  }

  function open() {
    after(CONNECT_MS, drop);
    socket = connect();
    socket.onopen = () => events.onOpen();
    socket.onclose = drop;
    socket.onmessage = ({ data }) => {
      failures = 0;
      after(SILENCE_MS, drop);
      events.onFrame(JSON.parse(data as string) as ServerFrame);
    };
  }

  open();
  return {
    close,
    /** Skips what is left of the wait before the next try. */
    hurry() {
      if (!socket) open();
    },
    /** A frame sent while the socket is down is dropped: `onOpen` says everything afresh. */
    send(frame: ClientFrame) {
      if (socket && socket.readyState === socket.OPEN) socket.send(JSON.stringify(frame));
    },
  };
}
