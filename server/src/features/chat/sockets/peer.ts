import type { WebSocket } from '@fastify/websocket';
import { CLOSE_CODES, type ServerFrame } from '#core/chat/socket.ts';
import { inTurn } from '#core/in-turn.ts';
import { LIMITS } from '#core/limits.ts';

export const encode = (frame: ServerFrame) => JSON.stringify(frame);

const HEARTBEAT = encode({ type: 'heartbeat' });

/** One open socket, and who is behind it. */
export class Peer {
  /** Frames and access checks take turns, so that no check is overtaken by what it should stop. */
  readonly inTurn = inTurn();
  /** Set by `hello`. */
  member?: { key: number; id: string };
  /** The cookie's, until `hello` gives another. */
  token: string | undefined;
  wantsHints = false;
  /** The keys of the subscribed threads, by id. */
  readonly threads = new Map<string, number>();
  /** Whether the last ping got its pong. */
  answered = true;
  readonly #socket: WebSocket;

  constructor(socket: WebSocket, token: string | undefined) {
    this.#socket = socket;
    this.token = token;
  }

  get open() {
    return this.#socket.readyState === this.#socket.OPEN;
  }

  /** A reader who has fallen too far behind is cut off: a closing frame would wait behind the rest. */
  send(text: string) {
    if (!this.open) return;
    this.#socket.send(text);
    if (this.#socket.bufferedAmount > LIMITS.socket.backlogBytes) this.#socket.terminate();
  }

  beat() {
    if (!this.member) return this.close('no_hello');
    if (!this.answered) return this.#socket.terminate();
    this.answered = false;
    this.#socket.ping();
    this.send(HEARTBEAT);
  }

  close(reason: keyof typeof CLOSE_CODES) {
    this.#socket.close(CLOSE_CODES[reason], reason);
  }
}
