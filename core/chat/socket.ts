import type { Hint } from '../hints.ts';
import type { Message } from './contract.ts';

export const SOCKET_PATH = '/api/ws';

export type Channel = `user:${string}` | `thread:${string}`;

/** `subscribed` comes again after each reconnection: whatever came in between was missed. */
export type ChannelEvent =
  | { type: 'subscribed' | 'refused'; channel: string }
  | { type: 'message'; channel: string; data: Message }
  | { type: 'hint'; channel: string; data: Hint };

/** Scripts cannot see the protocol's own pings, so the heartbeat is a frame too. */
export type ServerFrame = ChannelEvent | { type: 'heartbeat' };

/** Why the server closes a socket. The name is sent as the reason. */
export const CLOSE_CODES = {
  stopping: 1001,
  events_missed: 1012,
  unavailable: 1013,
  invalid: 4400,
  signed_out: 4401,
  no_hello: 4408,
  too_many_sockets: 4429,
  too_many_frames: 4430,
} as const;
