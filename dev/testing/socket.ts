import assert from 'node:assert';
import { once } from 'node:events';
import { WebSocket, type ClientOptions } from 'ws';
import { SOCKET_PATH, type ServerFrame } from '#core/chat/socket.ts';
import { eventually } from './eventually.ts';

/** A bare socket that keeps every frame it gets. It says hello unless `hello` is `null`. */
export async function openSocket(
  url: string,
  hello: { token?: string } | null,
  options?: ClientOptions,
) {
  const socket = new WebSocket(url.replace('http', 'ws') + SOCKET_PATH, options);
  const frames: ServerFrame[] = [];
  const send = (frame: object) => socket.send(JSON.stringify(frame));
  const closed = new Promise<{ code: number; reason: string }>((resolve) => {
    socket.on('close', (code, reason) => resolve({ code, reason: reason.toString() }));
  });
  socket.on('message', (bytes: Buffer) => frames.push(JSON.parse(bytes.toString()) as ServerFrame));
  await once(socket, 'open');
  socket.on('error', () => undefined);
  if (hello) send({ type: 'hello', token: hello.token });

  /** Resolves to `subscribed` or `refused`. */
  function subscribe(channel: string) {
    const from = frames.length;
    send({ type: 'subscribe', channel });
    return eventually(() => {
      const answer = frames
        .slice(from)
        .find((frame) => 'channel' in frame && frame.channel === channel && !('data' in frame));
      assert(answer, `No answer for ${channel}`);
      return answer.type;
    });
  }

  return {
    socket,
    frames,
    send,
    subscribe,
    closed,
    messages: () => frames.flatMap((frame) => (frame.type === 'message' ? frame.data : [])),
    hints: () => frames.flatMap((frame) => (frame.type === 'hint' ? frame.data : [])),
  };
}
